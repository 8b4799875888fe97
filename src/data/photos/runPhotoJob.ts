import type { PhotoJob, StoredPhoto } from './photoOutcomes';

/** On phones the image library and the model already work on threads of their own. */
export async function runPhotoJob(job: PhotoJob): Promise<StoredPhoto> {
  const { writePhotoFiles } = await import('./writePhotoFiles');
  return writePhotoFiles(job);
}
