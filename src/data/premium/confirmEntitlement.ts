import { deviceStore } from '../../platform/store';
import { askEntitlement } from './askEntitlement';
import { premiumReceipts, presentReceipts } from './presentReceipts';
import { testTill } from './testTill';

/** Delivers what an earlier run left undelivered, and brings a subscription along to a new phone without being asked. */
async function presentAll(isPremium: boolean): Promise<void> {
  const tills = deviceStore ? [deviceStore, testTill] : [testTill];
  await Promise.allSettled(
    tills.map(async till => {
      const receipts = await premiumReceipts(till);
      await presentReceipts(till.name, isPremium ? receipts.filter(receipt => receipt.finish) : receipts);
    }),
  );
}

/** Brings the kept entitlement up to date. False if the backend gave no answer, in which case the kept one stays in use. */
export async function confirmEntitlement(): Promise<boolean> {
  try {
    await presentAll(await askEntitlement('/entitlement'));
    return true;
  } catch {
    return false;
  }
}
