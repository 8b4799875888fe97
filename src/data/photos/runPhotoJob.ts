import type { PhotoJob, StoredPhoto } from './photoOutcomes';

/** On phones the image library and the model already work on threads of their own. */
export async function runPhotoJob(job: PhotoJob): Promise<StoredPhoto> {
  const { writePhotoFiles } = await import('./writePhotoFiles');
  return writePhotoFiles(job);
}

/** Nothing loads ahead on phones: the more memory the app holds, the sooner Android ends it for the camera. */
export function expectPhotos(): void {}
