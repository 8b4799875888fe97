import { askEntitlement } from './askEntitlement';
import { forgetTestPurchase } from './testTill';

/** False if the backend can't be reached. */
export function endTestSubscription(): Promise<boolean> {
  return askEntitlement('/test-store/end', {}).then(forgetTestPurchase, () => false);
}
