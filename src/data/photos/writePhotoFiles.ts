import type { Photo } from '../../domain/model';
import { cutOut } from '../../domain/vision/cutOut';
import { drawnFrame } from '../../domain/vision/drawnFrame';
import { type Frame, inPixels, shrunk, type Size, WHOLE } from '../../domain/vision/frames';
import { INPUT_SIDE } from '../../domain/vision/modelInput';
import { PHOTO_EDGES, photoFileNames } from '../../domain/vision/photoFileNames';
import { images } from '../../platform/images';
import { photoFiles } from '../../platform/photoFiles';
import type { Picture } from '../../platform/Picture';
import { inspectPhoto } from './inspectPhoto';
import { type PhotoJob, refused, type StoredPhoto } from './photoOutcomes';
import { studyPhoto } from './studyPhoto';

/** In the words of browsers, Unix, iOS (code 640) and Android, which only fails to compress. */
const DISK_FULL = /quota|ENOSPC|No space|Code=640|compress .* to file/i;

/** Pictures are large and live outside the JavaScript heap, so each is freed as soon as it has served. */
async function withPicture<T>(coming: Promise<Picture>, work: (picture: Picture) => Promise<T>): Promise<T> {
  const picture = await coming;
  return work(picture).finally(() => picture.release());
}

function part(picture: Picture, frame: Frame, edge: number): Promise<Picture> {
  const pixels = inPixels(frame, picture);
  return picture.redraw(pixels, shrunk(pixels, edge));
}

const aspectOf = ({ width, height }: Size) => width / height;

async function saveWithThumbnail(
  picture: Picture,
  format: 'jpeg' | 'png',
  name: string,
  thumbnailName: string,
): Promise<number> {
  await picture.save(name, format);
  await withPicture(part(picture, WHOLE, PHOTO_EDGES.thumbnail), thumbnail => thumbnail.save(thumbnailName, format));
  return aspectOf(picture);
}

async function saveAll(whole: Picture, name: string, fingerprint: string): Promise<StoredPhoto> {
  const files = photoFileNames({ name });
  const saveCutout = (picture: Picture) => saveWithThumbnail(picture, 'png', files.cutout, files.cutoutThumbnail);
  const aspect = await saveWithThumbnail(whole, 'jpeg', files.full, files.thumbnail);

  const stretched = whole.redraw(inPixels(WHOLE, whole), { width: INPUT_SIDE, height: INPUT_SIDE });
  const square = await withPicture(stretched, picture => picture.pixels());
  const study = await studyPhoto(square);
  const ownFrame = drawnFrame(square, study?.outline);

  let cutout: Photo['cutout'] = null;
  if (ownFrame) {
    cutout = { shown: true, aspect: await withPicture(part(whole, ownFrame, PHOTO_EDGES.cutout), saveCutout) };
  } else if (study?.outline) {
    const pixels = await withPicture(part(whole, study.outline.frame, PHOTO_EDGES.cutout), picture => picture.pixels());
    cutOut(pixels, study.outline);
    cutout = { shown: study.outline.clean, aspect: await withPicture(images.fromPixels(pixels), saveCutout) };
  }
  return { ok: true, photo: { name, fingerprint, aspect, cutout }, guess: study?.guess ?? null };
}

/** Turns a picked file into a photo's files. It leaves all of them or none. */
export async function writePhotoFiles({ uri, name }: PhotoJob): Promise<StoredPhoto> {
  const inspected = await inspectPhoto(uri);
  if (!inspected.ok) return inspected;
  const decoded = inspected.file.decode(inspected.header);
  const whole = await withPicture(decoded, picture => part(picture, WHOLE, PHOTO_EDGES.full)).catch(() => null);
  if (!whole) return refused('unreadable');
  try {
    return await saveAll(whole, name, inspected.fingerprint);
  } catch (error) {
    await Promise.allSettled(Object.values(photoFileNames({ name })).map(file => photoFiles.remove(file)));
    return refused(DISK_FULL.test(String(error)) ? 'diskFull' : 'failed');
  } finally {
    whole.release();
  }
}
