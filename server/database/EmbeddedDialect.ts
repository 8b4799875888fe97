import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { SqliteAdapter, SqliteDialect } from 'kysely';

/** SQLite can roll back a schema change, though Kysely assumes otherwise; so a migration is all or nothing. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** Kysely over Node's own SQLite. */
export class EmbeddedDialect extends SqliteDialect {
  constructor(file: string) {
    const sqlite = new DatabaseSync(file, { timeout: 5_000 });
    sqlite.exec('pragma journal_mode = wal; pragma synchronous = full');
    super({
      database: {
        get inTransaction() {
          return sqlite.isTransaction;
        },
        close: () => sqlite.close(),
        prepare(sql) {
          const statement = sqlite.prepare(sql);
          return {
            reader: statement.columns().length > 0,
            all: values => statement.all(...(values as SQLInputValue[])),
            run: values => statement.run(...(values as SQLInputValue[])),
            iterate: values => statement.iterate(...(values as SQLInputValue[])),
          };
        },
      },
    });
  }

  override createAdapter() {
    return new TransactionalAdapter();
  }
}
