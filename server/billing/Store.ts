import type { IncomingHttpHeaders } from 'node:http';

/** What a store says of one subscription at this moment. */
export interface Subscription {
  key: string;
  productId: string;
  /** Epoch milliseconds. Null while it gives no access: unpaid, expired, paused or refunded. */
  accessUntil: number | null;
  renews: boolean;
  /** The install that bought it, as the app told the store. */
  buyerId: string | null;
  /** The key of the subscription that this one took over from. */
  replaces: string | null;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

/**
 * Proofs and notifications only name a subscription. Its state is always read from the store,
 * so old, repeated and reordered input can't set a wrong one. Each method throws when the store can't be reached.
 */
export interface Store {
  /** Null if the proof is forged or belongs to another app. */
  identify(proof: string): Promise<string | null>;
  /** Null if the store knows of no Premium subscription under this key. */
  read(key: string): Promise<Subscription | null>;
  /** `key` is null where a genuine notification concerns no subscription. */
  openNotification(body: unknown, headers: IncomingHttpHeaders): Promise<{ key: string | null } | 'forged'>;
}

/** Leaves time to answer within the ten seconds that the app waits. */
export const STORE_TIMEOUT_MS = 6000;
