import * as z from 'zod/mini';

export const PERIODS = ['yearly', 'monthly'] as const;
export type Period = (typeof PERIODS)[number];

/** The same two ids are set up in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<Period, string> = { yearly: 'premium_yearly', monthly: 'premium_monthly' };

export function periodOf(productId: string | null | undefined): Period | undefined {
  return PERIODS.find(period => PRODUCT_IDS[period] === productId);
}

const storeName = z.enum(['apple', 'google', 'test']);
export type StoreName = z.infer<typeof storeName>;

/** The app makes up the secret. The server keeps only the install id, which is a hash of it. */
export const INSTALL_AUTHORIZATION = /^Bearer ([0-9a-f]{64})$/;

export const installResponse = z.object({ installId: z.uuid() });

export const offersResponse = z.object({
  /** The stores whose purchases this server can verify. */
  stores: z.array(storeName),
  offers: z.array(
    z.object({
      productId: z.string(),
      period: z.enum(PERIODS),
      /** Only the test store has its prices here. The real stores tell the phone theirs. */
      testPrice: z.optional(z.object({ amount: z.number(), currency: z.string() })),
    }),
  ),
});

/** Apple's signed transaction, Google's purchase token, or the test store's idempotency key. */
const proof = z.string().check(z.regex(/^[\w-][\w.:-]*$/), z.maxLength(12_000));

export const purchaseRequest = z.object({ store: storeName, productId: z.string().check(z.maxLength(100)), proof });
export type PurchaseRequest = z.infer<typeof purchaseRequest>;

export const MAX_RESTORE_PROOFS = 4;
export const restoreRequest = z.object({
  store: storeName,
  proofs: z.array(proof).check(z.maxLength(MAX_RESTORE_PROOFS)),
});
export type RestoreRequest = z.infer<typeof restoreRequest>;

export const entitlementResponse = z.object({
  entitlements: z.object({
    active: z.object({
      premium: z.optional(
        z.object({
          /** Null means no end. */
          expirationDate: z.nullable(z.iso.datetime({ offset: true })),
          productId: z.optional(z.string()),
          store: z.optional(storeName),
          renews: z.optional(z.boolean()),
        }),
      ),
    }),
  }),
});
export type EntitlementResponse = z.infer<typeof entitlementResponse>;

export const appleNotification = z.object({ signedPayload: z.string() });

/** A Pub/Sub push. `data` is base64 JSON. */
export const googleNotification = z.object({ message: z.object({ data: z.string() }) });
