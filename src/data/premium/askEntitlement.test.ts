import { beforeEach, expect, test, vi } from 'vitest';
import { openData } from '../openData';
import { askEntitlement } from './askEntitlement';
import { callBilling } from './callBilling';
import { roomFor } from './roomFor';
import { currentEntitlement } from './usePremium';

vi.mock('./callBilling', () => ({ callBilling: vi.fn() }));

const YES = { entitlements: { active: { premium: { expirationDate: null } } } };
const NO = { entitlements: { active: {} } };

beforeEach(() => openData());

test('a bare "yes" lifts the limits with no end; an outage keeps it and a "no" ends it', async () => {
  expect(roomFor('pieces')).toBe(40);
  callBilling.mockResolvedValueOnce(YES).mockRejectedValueOnce(new Error('offline')).mockResolvedValueOnce(NO);
  await askEntitlement('/entitlement');
  expect(currentEntitlement()).toMatchObject({ premium: true, productId: null, expiresAt: null });
  await expect(askEntitlement('/entitlement')).rejects.toThrow();
  expect(roomFor('pieces')).toBe(Infinity);
  await askEntitlement('/entitlement');
  expect(roomFor('pieces')).toBe(40);
});

test('a slow "no" from before a purchase does not undo it', async () => {
  const slow = Promise.withResolvers();
  callBilling.mockReturnValueOnce(slow.promise).mockResolvedValueOnce(YES);
  const check = askEntitlement('/entitlement');
  await askEntitlement('/purchase', {});
  slow.resolve(NO);
  await check;
  expect(roomFor('plans')).toBe(Infinity);
});
