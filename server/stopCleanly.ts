import pTimeout from 'p-timeout';
import type { Api } from './http/Api.ts';

/** Longer than the slowest answer. */
const LONGEST_WAIT_MS = 10_000;

/** On a signal or a crash, finishes the answers under way, sends what Sentry has queued, and exits. */
export function stopCleanly(app: Api): void {
  let stopping = false;
  async function stop(exitCode: number) {
    // Under npm one Ctrl+C arrives several times, so a second signal is no reason to hurry.
    if (stopping) return;
    stopping = true;
    app.log.info('shutting down');
    await pTimeout(app.close(), { milliseconds: LONGEST_WAIT_MS }).catch(() => (exitCode = 1));
    process.exit(exitCode);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(0));
  process.on('uncaughtException', error => {
    app.reportError(error);
    void stop(1);
  });
}
