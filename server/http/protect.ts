import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { Settings } from '../settings.ts';
import type { Api } from './Api.ts';
import { HttpError } from './HttpError.ts';

const ADDRESSES_REMEMBERED = 20_000;

export async function addSecurityHeaders(app: Api, { production, sentryDsn }: Settings): Promise<void> {
  const self = "'self'";
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        scriptSrc: [self, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [self, 'blob:', 'data:'],
        fontSrc: [self, 'data:'],
        workerSrc: [self, 'blob:'],
        connectSrc: [self, 'blob:', 'data:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: [self],
        formAction: [self],
        frameAncestors: ["'none'"],
      },
    },
    frameguard: { action: 'deny' },
    hsts: production && { includeSubDomains: false },
  });
}

export async function limitRate(app: Api, { requestsPerMinute }: Settings): Promise<void> {
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: 60_000,
    cache: ADDRESSES_REMEMBERED,
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(429, 'too_many_requests', `More than ${max} requests a minute. Try again in ${after}.`),
  });
}
