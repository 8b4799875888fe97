import { LRUCache } from 'lru-cache';

const FIRST_PAUSE_MS = 2_000;
const LONGEST_PAUSE_MS = 60_000;
/** This many different requests failing in a row means that the service is down, not one place. */
const OUTAGE_AFTER = 5;

const pauseMs = (step: number) => (step < 0 ? 0 : Math.min(FIRST_PAUSE_MS * 2 ** step, LONGEST_PAUSE_MS));

/** Decides when a failing service may be asked again. One failure may be retried at once; after that, pauses double. */
export class Backoff {
  #failures = new LRUCache<string, { count: number; until: number }>({ max: 1_000 });
  #failingInARow = new Set<string>();
  #outagePauses = 0;
  #pausedUntil = 0;

  isPaused(request: string): boolean {
    return Date.now() < Math.max(this.#pausedUntil, this.#failures.get(request)?.until ?? 0);
  }

  pauseAll(ms: number): void {
    this.#pausedUntil = Math.max(this.#pausedUntil, Date.now() + ms);
  }

  failed(request: string): void {
    const count = (this.#failures.get(request)?.count ?? 0) + 1;
    this.#failures.set(request, { count, until: Date.now() + pauseMs(count - 2) });
    if (this.#failingInARow.size < OUTAGE_AFTER) this.#failingInARow.add(request);
    if (this.#failingInARow.size === OUTAGE_AFTER && Date.now() >= this.#pausedUntil) {
      this.pauseAll(pauseMs(this.#outagePauses++));
    }
  }

  succeeded(request: string): void {
    this.#failures.delete(request);
    this.#failingInARow.clear();
    this.#outagePauses = 0;
  }
}
