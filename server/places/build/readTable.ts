import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The rows of one of the tab-separated tables in `data/`, by the names in its first line. */
export function readTable<Column extends string>(file: string): Record<Column, string>[] {
  const text = readFileSync(join(import.meta.dirname, '../data', file), 'utf8');
  const [columns = [], ...rows] = text
    .split(/\r?\n/)
    .filter(Boolean)
    .map(line => line.split('\t'));
  return rows.map(
    row => Object.fromEntries(columns.map((column, at) => [column, row[at] ?? ''])) as Record<Column, string>,
  );
}
