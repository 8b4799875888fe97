import { openAsync, type Scalar } from '@op-engineering/op-sqlite';

export interface Sqlite {
  /** Runs one statement and returns its rows. */
  execute(sql: string, parameters?: readonly unknown[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** op-sqlite has its own web build, so one file serves both. */
export async function openSqlite(name: string): Promise<Sqlite> {
  const db = await openAsync({ name });
  return {
    execute: async (sql, parameters) =>
      (await db.execute(sql, parameters?.length ? (parameters as Scalar[]) : undefined)).rows,
    close: () => db.closeAsync(),
  };
}
