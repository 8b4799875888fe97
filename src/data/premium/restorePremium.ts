import { deviceStore } from '../../platform/store';
import type { Till } from '../../platform/Till';
import { askEntitlement } from './askEntitlement';
import { premiumReceipts, presentReceipts } from './presentReceipts';

export type RestoreOutcome = 'premium' | 'nothingToRestore' | 'cancelled' | 'unreachable';

export async function restorePremium(till: Till): Promise<RestoreOutcome> {
  try {
    if (till === deviceStore && !(await deviceStore.fetchPurchases())) return 'cancelled';
    const isPremium =
      (await presentReceipts(till.name, await premiumReceipts(till))) || (await askEntitlement('/entitlement'));
    return isPremium ? 'premium' : 'nothingToRestore';
  } catch {
    return 'unreachable';
  }
}
