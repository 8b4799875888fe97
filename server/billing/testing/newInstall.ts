import type { InjectOptions } from 'fastify';
import { randomBytes } from 'node:crypto';
import type { Api } from '../../http/Api.ts';

/** A phone that has registered with the backend. */
export async function newInstall(app: Api) {
  const secret = randomBytes(32).toString('hex');
  const headers = { authorization: `Bearer ${secret}` };

  async function call(url: string, payload?: InjectOptions['payload']) {
    const response = await app.inject({ method: payload ? 'POST' : 'GET', url, headers, payload });
    const body = response.json();
    return { status: response.statusCode, body, premium: body.entitlements?.active.premium };
  }

  return {
    id: (await call('/installs', {})).body.installId as string,
    secret,
    call,
    premium: async () => (await call('/entitlement')).premium,
    purchase: (store: string, proof: string, productId = 'premium_yearly') =>
      call('/purchase', { store, productId, proof }),
    restore: (store: string, ...proofs: string[]) => call('/restore', { store, proofs }),
  };
}
