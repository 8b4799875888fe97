import { vi } from 'vitest';

/**
 * The server gives a query a second and the geocoder two and a half, which a busy machine can overrun. So in tests its
 * deadlines are this many times as long, unless a test is about them.
 */
export const deadlines = { stretch: 30 };

vi.mock('p-timeout', async importOriginal => {
  const real = await importOriginal<typeof import('p-timeout')>();
  const stretched = (promise: Promise<unknown>, options: { milliseconds: number }) =>
    real.default(promise, { ...options, milliseconds: options.milliseconds * deadlines.stretch });
  return { ...real, default: stretched };
});

const timeout = AbortSignal.timeout.bind(AbortSignal);
AbortSignal.timeout = ms => timeout(ms * deadlines.stretch);
