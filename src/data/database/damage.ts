import { create } from 'zustand';

/** The file itself is wrong, so trying again will not help. A full disk, a lock or an I/O error is not that. */
const SQLITE_SAYS = /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;
/** A file that SQLite accepts can still hold garbled tables or values. */
const READING_SAYS = /no such (table|column)|already exists|malformed JSON|cannot hold BLOB|^SyntaxError/;

/** The first sign of damage since the database was opened. */
export const useDamage = create<{ error?: unknown }>(() => ({}));

export function noteDamage(error: unknown, during: 'opening' | 'use'): void {
  if (useDamage.getState().error) return;
  const words = String(error);
  if (SQLITE_SAYS.test(words) || (during === 'opening' && READING_SAYS.test(words))) useDamage.setState({ error });
}
