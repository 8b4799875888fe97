import type { Change } from '../../domain/change';
import type { Instant } from '../../domain/model';
import { readDocument, useDocument, writeDocument } from '../documents';

/** What takes the last restore back. As a draft, it keeps the photos that it names from being swept. */
export interface RestoreUndo {
  at: Instant;
  inverse: Change;
}

const KEY = 'restore';
export const UNDO_DAYS = 7;

export const restoreUndo = (): RestoreUndo | null => readDocument('draft', KEY);
export const useRestoreUndo = (): RestoreUndo | null => useDocument('draft', KEY);
export const keepRestoreUndo = (undo: RestoreUndo | null): Promise<boolean> => writeDocument('draft', KEY, undo);

export async function forgetOldRestore(): Promise<void> {
  const undo = restoreUndo();
  if (undo && Date.now() - Date.parse(undo.at) > UNDO_DAYS * 86_400_000) await keepRestoreUndo(null);
}
