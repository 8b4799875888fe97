import type { Photo } from '../model';

export interface PhotoFileNames {
  /** The uncut JPEG, at most 1200 px long. */
  full: string;
  thumbnail: string;
  /** A PNG trimmed to the garment's outline. It exists only if `photo.cutout` is set. */
  cutout: string;
  cutoutThumbnail: string;
}

/** Long edges in pixels. Smaller pictures are never enlarged. */
export const PHOTO_EDGES = { full: 1200, cutout: 768, thumbnail: 384 } as const;

export function photoFileNames({ name }: Pick<Photo, 'name'>): PhotoFileNames {
  return {
    full: `${name}.jpg`,
    thumbnail: `${name}.thumb.jpg`,
    cutout: `${name}.cutout.png`,
    cutoutThumbnail: `${name}.cutout.thumb.png`,
  };
}

/** The files that this photo has on disk. */
export function filesOfPhoto(photo: Photo): string[] {
  const { full, thumbnail, cutout, cutoutThumbnail } = photoFileNames(photo);
  return photo.cutout ? [full, thumbnail, cutout, cutoutThumbnail] : [full, thumbnail];
}

export function photoNameOf(fileName: string): string {
  return fileName.replace(/\..*/, '');
}
