import { askWorker } from './askWorker.web';
import type { EncodeJob } from './encodeWorker.web';
import type { PictureFormat } from './Picture';

const workers: Partial<Record<PictureFormat, Worker>> = {};

function startWorker(format: PictureFormat): Worker {
  const worker = new Worker(new URL('./encodeWorker.web.ts', import.meta.url), { type: 'module' });
  worker.addEventListener('error', () => {
    worker.terminate();
    delete workers[format];
  });
  return worker;
}

/** Encoding blocks its thread, so each format has one of its own, and a photo's files are made side by side. */
export async function encodeBitmap(source: ImageBitmapSource, format: PictureFormat): Promise<Uint8Array> {
  // A bitmap that is sent rather than handed over leaves a copy until the next garbage collection.
  const bitmap = await createImageBitmap(source);
  return askWorker((workers[format] ??= startWorker(format)), { bitmap, format } satisfies EncodeJob, [bitmap]);
}
