import type { Photo } from '../../domain/model';
import type { Guess } from '../../domain/vision/readGuess';

export const PHOTO_LIMITS = { megabytes: 50, megapixels: 65 } as const;

export type PhotoRefusal = 'tooLarge' | 'unreadable' | 'diskFull' | 'failed';

export interface Refused {
  ok: false;
  reason: PhotoRefusal;
}

/** `guess` is null if the model could not run. */
export type StoredPhoto = { ok: true; photo: Photo; guess: Guess | null } | Refused;

export interface PhotoJob {
  uri: string;
  name: string;
}

export const refused = (reason: PhotoRefusal): Refused => ({ ok: false, reason });
