import { deviceStore } from '../../platform/store';
import type { Till } from '../../platform/Till';
import { askEntitlement } from './askEntitlement';
import { isRefusal } from './callBilling';
import { premiumReceipts, presentReceipts } from './presentReceipts';
import { testTill } from './testTill';

/** Delivers what an earlier run left undelivered, and brings a subscription along to a new phone without being asked. */
async function catchUp(till: Till, isPremium: boolean): Promise<void> {
  // A phone may have no store, or nobody signed in to it.
  const receipts = await premiumReceipts(till).catch(() => []);
  try {
    await presentReceipts(till.name, isPremium ? receipts.filter(receipt => receipt.finish) : receipts);
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
}

/** Brings the kept entitlement up to date. False if the backend left a question open; what was kept then stays in use. */
export async function confirmEntitlement(): Promise<boolean> {
  try {
    const isPremium = await askEntitlement('/entitlement');
    await catchUp(testTill, isPremium);
    if (deviceStore) await catchUp(deviceStore, isPremium);
    return true;
  } catch {
    return false;
  }
}
