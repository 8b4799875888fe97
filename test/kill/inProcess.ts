import { existsSync, writeSync } from 'node:fs';
import { DATABASE_NAME } from '../../src/data/database/database';
import { sqliteControl } from '../data/sqlite';
import { work } from './workload';

sqliteControl.folder = '.';

function tell(message) {
  const bytes = Buffer.from(`${JSON.stringify(message)}\t\n`);
  for (let sent = 0; sent < bytes.length;) sent += writeSync(1, bytes, sent);
}
await work(Number(process.argv[2]), existsSync(`${DATABASE_NAME}-journal`), tell);
