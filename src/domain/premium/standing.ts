import type { Instant } from '../model';

/** The backend's last answer. */
export interface Entitlement {
  premium: boolean;
  productId: string | null;
  period: 'yearly' | 'monthly' | null;
  /** Null means no end. */
  expiresAt: Instant | null;
  store: 'apple' | 'google' | 'test' | null;
  renews: boolean;
  checkedAt: Instant;
}

/** `unconfirmed` has the free limits, but is asked to reconnect and not to buy. */
export type Standing = 'premium' | 'unconfirmed' | 'free';

export const TRUSTED_DAYS = 7;

/** A "yes" holds for seven days, even past its expiry, since it may have renewed. Only the backend says "no". */
export function standingOf(entitlement: Entitlement | null, now: number): Standing {
  if (!entitlement?.premium) return 'free';
  const age = now - Date.parse(entitlement.checkedAt);
  return age >= 0 && age <= TRUSTED_DAYS * 86_400_000 ? 'premium' : 'unconfirmed';
}
