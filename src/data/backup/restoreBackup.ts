import { restoreChange, type RestoreMode } from '../../domain/backup/restoreChange';
import { applyChange, changeBetween } from '../../domain/change';
import { photoFiles } from '../../platform/photoFiles';
import { stopImport } from '../importPhotos';
import { commit, currentLibrary, whenWritten } from '../library';
import { sweepPhotos, withoutSweeping } from '../photos/sweepPhotos';
import { saveSettings } from '../settings';
import { offerUndo } from '../undoOffer';
import { type Progress, reportProgress } from './BackupError';
import type { Backup } from './openBackup';
import { readAhead } from './readAhead';
import { keepRestoreUndo, restoreUndo } from './restoreUndo';
import { photoFilesOf } from './writeBackup';
import type { ZipEntry } from './zipDirectory';

async function stagePhotos(backup: Backup, mode: RestoreMode, progress: Progress): Promise<void> {
  const { pieces } = applyChange(currentLibrary(), restoreChange(currentLibrary(), backup.library, mode));
  const needed = photoFilesOf(pieces);
  const entries = [...backup.photos].filter(([name]) => needed.has(name));
  const present = new Set(await photoFiles.list());

  async function stage([name, entry]: [string, ZipEntry]): Promise<void> {
    // A name is never used for two pictures, so a file that is here already is the right one unless it was cut short.
    if (present.has(name) && ((await photoFiles.stat(name))?.size ?? 0) >= entry.size) return;
    await photoFiles.write(name, await entry.read());
  }
  await readAhead(entries, stage, (_, __, index) => reportProgress(progress, index, entries.length));
}

async function swapIn(backup: Backup, mode: RestoreMode): Promise<boolean> {
  await whenWritten();
  const before = currentLibrary();
  const change = restoreChange(before, backup.library, mode);
  if ([change.put, change.remove].every(kinds => Object.values(kinds).every(list => list.length === 0))) return false;

  // The way back is stored first: it is also what keeps the replaced photos on disk.
  const earlier = restoreUndo();
  const inverse = changeBetween(applyChange(before, change), before);
  const outcome = (await keepRestoreUndo({ at: new Date().toISOString(), inverse }))
    ? await commit(() => change)
    : null;
  if (!outcome?.ok) {
    await keepRestoreUndo(earlier);
    throw outcome?.error ?? new Error('The way back could not be stored');
  }
  offerUndo(null);
  if (before.pieces.size + before.plans.size === 0) await saveSettings(backup.settings);
  return true;
}

/** Photos first, then every row in one transaction. Resolves with whether anything changed; on failure nothing has. */
export async function restoreBackup(backup: Backup, mode: RestoreMode, progress: Progress = {}): Promise<boolean> {
  await stopImport();
  try {
    return await withoutSweeping(async () => {
      await stagePhotos(backup, mode, progress);
      return swapIn(backup, mode);
    });
  } finally {
    await sweepPhotos().catch(() => null);
  }
}
