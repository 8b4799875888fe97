import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { buildWeb } from './buildWeb.js';

// Each does nothing when its result is up to date.
await Promise.all([promisify(execFile)(process.execPath, ['server/places/buildIndex.ts']), buildWeb()]);
await import('../server/main.ts');
