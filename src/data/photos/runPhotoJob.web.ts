import { type PhotoJob, refused, type StoredPhoto } from './photoOutcomes';

/** WebAssembly never gives memory back, so the worker ends when photos stop coming. */
const IDLE_MS = 60_000;

let worker: Worker | undefined;
let idle: ReturnType<typeof setTimeout> | undefined;

function endWorker(): void {
  worker?.terminate();
  worker = undefined;
}

/** Takes one job at a time. */
export function runPhotoJob(job: PhotoJob): Promise<StoredPhoto> {
  clearTimeout(idle);
  const running = (worker ??= new Worker(new URL('./photoWorker.web.ts', import.meta.url), { type: 'module' }));
  return new Promise(resolve => {
    running.onmessage = ({ data }: MessageEvent<StoredPhoto>) => {
      idle = setTimeout(endWorker, IDLE_MS);
      resolve(data);
    };
    running.onerror = () => {
      endWorker();
      resolve(refused('failed'));
    };
    running.postMessage(job);
  });
}
