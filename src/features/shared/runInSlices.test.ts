import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runInSlices } from './runInSlices';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function* fiveMsSteps(count) {
  for (let step = 1; step <= count; step++) {
    vi.setSystemTime(Date.now() + 5);
    yield step;
  }
  return 'done';
}

test('work is done a slice at a time, to its end', async () => {
  const steps = [];
  const result = runInSlices(fiveMsSteps(10), new AbortController().signal, step => steps.push(step));
  vi.advanceTimersToNextTimer();
  expect(steps).toEqual([1, 2, 3]);
  vi.runAllTimers();
  expect([steps.length, await result]).toEqual([10, 'done']);
});

test('once aborted it does no more', () => {
  const [steps, control] = [[], new AbortController()];
  void runInSlices(fiveMsSteps(10), control.signal, step => steps.push(step));
  vi.advanceTimersToNextTimer();
  control.abort();
  vi.runAllTimers();
  expect(steps).toEqual([1, 2, 3]);
});
