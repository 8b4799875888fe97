import { onTestFinished, vi } from 'vitest';

export const inDays = (days: number): number => Date.now() + days * 86_400_000;

/** Moves the clock on until the test ends. Timers stay real. */
export function skipDays(days: number): void {
  vi.useFakeTimers({ toFake: ['Date'], now: inDays(days) });
  onTestFinished(() => void vi.useRealTimers());
}
