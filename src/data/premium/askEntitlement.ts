import { entitlementResponse, type EntitlementResponse, periodOf } from '../../../contract/billing';
import type { Entitlement } from '../../domain/premium/standing';
import { callBilling } from './callBilling';
import { currentEntitlement, saveEntitlement } from './usePremium';

function toEntitlement({
  entitlements: {
    active: { premium },
  },
}: EntitlementResponse): Entitlement {
  return {
    premium: Boolean(premium),
    productId: premium?.productId ?? null,
    period: periodOf(premium?.productId) ?? null,
    expiresAt: premium?.expirationDate ?? null,
    store: premium?.store ?? null,
    renews: premium?.renews ?? false,
    checkedAt: new Date().toISOString(),
  };
}

/** Makes a call that answers with the entitlement, keeps the answer, and says whether there is Premium now. */
export async function askEntitlement(
  path: '/entitlement' | '/purchase' | '/restore' | '/test-store/end',
  body?: object,
): Promise<boolean> {
  const before = currentEntitlement();
  const answer = toEntitlement(await callBilling(path, entitlementResponse, body));
  const meanwhile = currentEntitlement();
  // A check that was slow must not undo a purchase that overtook it.
  if (path !== '/test-store/end' && !answer.premium && meanwhile !== before && meanwhile?.premium) return true;
  await saveEntitlement(answer);
  return answer.premium;
}
