import { NodeClient, defaultStackParser, makeNodeTransport } from '@sentry/node';
import { LRUCache } from 'lru-cache';
import manifest from '../../package.json' with { type: 'json' };
import type { ErrorDescription } from './describeError.ts';

const FLUSH_MS = 2_000;
/** An outage fails thousands of requests in the same way. One event a minute says as much. */
const REPEAT_AFTER_MS = 60_000;

/** A bare client rather than `Sentry.init`, whose integrations attach requests, breadcrumbs and the host's name. */
export function startSentry(dsn: string, production: boolean) {
  const client = new NodeClient({
    dsn,
    release: `${manifest.name}@${manifest.version}`,
    environment: production ? 'production' : 'development',
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [],
    includeServerName: false,
    sendClientReports: false,
  });
  const sentLately = new LRUCache<string, true>({ max: 100, ttl: REPEAT_AFTER_MS });
  return {
    send({ type, message, stack }: ErrorDescription): void {
      const fault = type + message + stack;
      if (sentLately.has(fault)) return;
      sentLately.set(fault, true);
      client.captureEvent({
        level: 'error',
        fingerprint: ['{{ default }}', message],
        exception: { values: [{ type, value: message, stacktrace: { frames: defaultStackParser(stack) } }] },
      });
    },
    close: () => client.close(FLUSH_MS),
  };
}
