import pLimit, { type LimitFunction } from 'p-limit';
import type * as z from 'zod/mini';
import type { Api } from '../http/Api.ts';
import { Backoff } from './Backoff.ts';
import type { OpenMeteoSettings, ServiceName } from './readOpenMeteoSettings.ts';
import { UpstreamError, type UpstreamFault } from './UpstreamError.ts';

const MINUTE_MS = 60_000;
const WAITING_PER_SLOT = 10;

export interface CallLimits {
  timeoutMs: number;
  concurrency: number;
}

/** One of Open-Meteo's services, asked politely: few calls at a time, and none while it fails or limits us. */
export class OpenMeteoService {
  #app: Api;
  #name: ServiceName;
  #settings: OpenMeteoSettings;
  #timeoutMs: number;
  #slots: LimitFunction;
  #backoff = new Backoff();

  constructor(app: Api, name: ServiceName, settings: OpenMeteoSettings, { timeoutMs, concurrency }: CallLimits) {
    this.#app = app;
    this.#name = name;
    this.#settings = settings;
    this.#timeoutMs = timeoutMs;
    this.#slots = pLimit(concurrency);
  }

  /** Rejects with an `UpstreamError`, which is already reported. */
  async get<Answer>(parameters: Record<string, string>, schema: z.ZodMiniType<Answer>): Promise<Answer> {
    if (this.#slots.pendingCount >= this.#slots.concurrency * WAITING_PER_SLOT) {
      throw new UpstreamError(this.#name, 'busy');
    }
    const { key, urls } = this.#settings;
    const url = `${urls[this.#name]}?${new URLSearchParams(key ? { ...parameters, apikey: key } : parameters)}`;
    return this.#slots(() => this.#call(url, schema));
  }

  async #call<Answer>(url: string, schema: z.ZodMiniType<Answer>): Promise<Answer> {
    if (this.#backoff.isPaused(url)) throw new UpstreamError(this.#name, 'paused');
    let fault: UpstreamFault = 'unreachable';
    const timeout = AbortSignal.timeout(this.#timeoutMs);
    try {
      const response = await fetch(url, { signal: timeout });
      const body = await response.text();
      fault = response.ok ? 'rubbish' : `status_${response.status}`;
      if (response.ok) {
        const answer = schema.parse(JSON.parse(body));
        this.#backoff.succeeded(url);
        return answer;
      }
      this.#backoff.pauseAll(pauseAfter(response.status, body));
    } catch {
      if (timeout.aborted) fault = 'timeout';
    }
    this.#backoff.failed(url);
    const error = new UpstreamError(this.#name, fault);
    this.#app.reportError(error);
    throw error;
  }
}

/** Refusals that concern every place. Open-Meteo names the limit in its reason and sends no `Retry-After`. */
function pauseAfter(status: number, body: string): number {
  if (status === 401 || status === 403) return 5 * MINUTE_MS;
  if (status !== 429) return 0;
  if (body.includes('Daily')) return 60 * MINUTE_MS;
  if (body.includes('Hourly')) return 10 * MINUTE_MS;
  return body.includes('concurrent') ? 1_000 : MINUTE_MS;
}
