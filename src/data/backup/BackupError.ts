export type BackupProblem =
  'foreign' | 'truncated' | 'damaged' | 'newer' | 'tooLarge' | 'unsafe' | 'encrypted' | 'stopped';

/** Why a backup was not read or written. Nothing has changed. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(problem);
    this.problem = problem;
  }
}

/** The first two are what a zip can hold without its 64-bit extension. */
export const BACKUP_LIMITS = { bytes: 4e9, files: 65_000, manifestBytes: 50e6, photoBytes: 20e6 } as const;

export interface Progress {
  onProgress?: (done: number, total: number) => void;
  signal?: AbortSignal;
}

export function reportProgress({ onProgress, signal }: Progress, done: number, total: number): void {
  if (signal?.aborted) throw new BackupError('stopped');
  onProgress?.(done, total);
}
