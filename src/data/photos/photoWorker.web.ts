import type { PhotoJob } from './photoOutcomes';
import { writePhotoFiles } from './writePhotoFiles';

addEventListener('message', ({ data }: MessageEvent<PhotoJob>) => {
  writePhotoFiles(data).then(stored => postMessage(stored), reportError);
});
