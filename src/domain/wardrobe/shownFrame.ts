import type { Photo } from '../model';
import { type Frame, WHOLE } from '../vision/frames';

export const MIDDLE = 0.5;

/** The part of an uncut photo that shows, in fractions of it. The file stays whole, so a crop can be taken back. */
export function shownFrame({ aspect, crop = MIDDLE }: Pick<Photo, 'aspect' | 'crop'>): Frame {
  if (crop === 'whole') return WHOLE;
  const width = Math.min(1, 1 / aspect);
  const height = Math.min(1, aspect);
  return { x: (1 - width) * crop, y: (1 - height) * crop, width, height };
}
