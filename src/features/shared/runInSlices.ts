/** Under a frame, so that a tap never waits noticeably. */
const SLICE_MS = 12;

/** Runs a generator to its end between frames, and hands on what it yields. Once aborted it stops and never settles. */
export function runInSlices<Step, Result>(
  steps: Generator<Step, Result>,
  signal: AbortSignal,
  onStep: (step: Step) => void = () => {},
): Promise<Result> {
  return new Promise((resolve, reject) => {
    function slice() {
      try {
        const end = Date.now() + SLICE_MS;
        while (!signal.aborted) {
          const step = steps.next();
          if (step.done) return resolve(step.value);
          onStep(step.value);
          if (Date.now() >= end) return void setTimeout(slice, 0);
        }
      } catch (error) {
        reject(error as Error);
      }
    }
    setTimeout(slice, 0);
  });
}
