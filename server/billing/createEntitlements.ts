import type { EntitlementResponse, StoreName } from '../../contract/billing.ts';
import { HttpError } from '../http/HttpError.ts';
import type { Ledger, SubscriptionRow } from './createLedger.ts';
import type { Store } from './Store.ts';

export type Stores = Partial<Record<StoreName, Store>>;

const HOUR_MS = 3_600_000;

const hasAccess = (row: SubscriptionRow, now: number) => row.access_until !== null && row.access_until > now;

/** It ran out after the store was last asked, so it may have renewed. */
const isInDoubt = (row: SubscriptionRow, now: number) => hasAccess(row, row.read_at) && !hasAccess(row, now);

/** Makes up for notifications that never came. */
function isDue(row: SubscriptionRow, now: number): boolean {
  const age = now - row.read_at;
  return isInDoubt(row, now) || (hasAccess(row, now) ? age > 24 * HOUR_MS : Boolean(row.renews) && age > HOUR_MS);
}

export function createEntitlements(ledger: Ledger, stores: Stores, report: (error: Error) => void) {
  const unavailable = () =>
    new HttpError(503, 'store_unavailable', "The store can't be reached. Nothing is lost: try again.");

  async function ask<T>(name: StoreName, question: (store: Store) => Promise<T>): Promise<T> {
    const store = stores[name];
    if (!store) throw new HttpError(422, 'store_not_offered', 'This server takes no purchases from that store.');
    try {
      return await question(store);
    } catch (error) {
      const { status, httpStatusCode } = error as { status?: number; httpStatusCode?: number };
      report(Object.assign(new Error(), { code: `${name}_store_${httpStatusCode ?? status ?? 'unreachable'}` }));
      throw unavailable();
    }
  }

  async function refresh(name: StoreName, key: string, proverId: string | null = null): Promise<boolean> {
    const readAt = Date.now();
    const subscription = await ask(name, store => store.read(key));
    if (!subscription) {
      await ledger.close(name, key, readAt);
      return false;
    }
    await ledger.record(name, subscription, readAt, proverId);
    if (subscription.acknowledge) await ask(name, subscription.acknowledge);
    return true;
  }

  /** Whether the proof is genuine. That adds the install to the subscription's holders and removes none. */
  async function claim(installId: string, name: StoreName, proof: string): Promise<boolean> {
    const key = await ask(name, store => store.identify(proof));
    return key !== null && refresh(name, key, installId);
  }

  async function of(installId: string): Promise<EntitlementResponse> {
    const now = Date.now();
    const held = async () => (await ledger.heldBy(installId)).filter(row => row.store !== 'test' || stores.test);
    let rows = await held();
    const due = rows.filter(row => isDue(row, now));
    if (due.length > 0) {
      await Promise.allSettled(due.map(row => refresh(row.store, row.key)));
      rows = await held();
    }

    const [best] = rows.filter(row => hasAccess(row, now)).sort((a, b) => b.access_until! - a.access_until!);
    // Without the store's word there is no "no" to give: the app keeps what it knew.
    if (!best && rows.some(row => isInDoubt(row, now) && row.renews)) throw unavailable();
    const premium = best && {
      expirationDate: new Date(best.access_until!).toISOString(),
      productId: best.product_id,
      store: best.store,
      renews: Boolean(best.renews),
    };
    return { entitlements: { active: { premium } } };
  }

  async function notify(name: StoreName, ...notification: Parameters<Store['openNotification']>) {
    const opened = await ask(name, store => store.openNotification(...notification));
    if (opened === 'forged')
      throw new HttpError(401, 'not_from_store', 'The notification is not signed by the store for this app.');
    if (opened.key) await refresh(name, opened.key);
  }

  return { claim, of, notify };
}
