import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../freePort.ts';
import { isRoot, obtainPostgres } from './obtainPostgres.ts';

const NOBODY = 65_534;

/** A throwaway PostgreSQL on loopback. It refuses to run as root, so root runs it as nobody. */
export async function startPostgres() {
  const programs = obtainPostgres();
  const folder = mkdtempSync(join(tmpdir(), 'outfit-postgres-'));
  if (isRoot) chownSync(folder, NOBODY, NOBODY);
  const options = {
    cwd: folder,
    env: { ...process.env, PGDATA: join(folder, 'data'), LC_ALL: 'C' },
    ...(isRoot && { uid: NOBODY, gid: NOBODY }),
  };
  const run = (program: string, ...words: string[]) => promisify(execFile)(join(programs, program), words, options);

  const [port, password] = [await freePort(), randomUUID()];
  writeFileSync(join(folder, 'password'), password);
  const start = () =>
    run('pg_ctl', 'start', '--wait', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k '' -c fsync=off`);
  /** No checkpoint and no goodbye, as in a crash. */
  const crash = () => run('pg_ctl', 'stop', '--wait', '--mode=immediate');

  await run('initdb', '--no-sync', '--encoding=UTF8', '--username=test', '--auth=scram-sha-256', '--pwfile=password');
  await start();
  return {
    url: `postgres://test:${password}@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rmSync(folder, { recursive: true })),
  };
}
