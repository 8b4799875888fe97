import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { writeIndex } from './build/writeIndex.ts';
import { INDEX_FILE, isIndexCurrent, sourcesVersion } from './indexFile.ts';

if (!isIndexCurrent()) {
  console.error('Building the place index (once).');
  mkdirSync(dirname(INDEX_FILE), { recursive: true });
  // Renamed when complete, so that an interrupted or simultaneous build leaves no half index.
  const unfinished = `${INDEX_FILE}.${process.pid}`;
  rmSync(unfinished, { force: true });
  writeIndex(unfinished, sourcesVersion());
  renameSync(unfinished, INDEX_FILE);
}
