import { NodeClient, defaultStackParser, makeNodeTransport } from '@sentry/node';
import manifest from '../../package.json' with { type: 'json' };
import type { ErrorDescription } from './describeError.ts';

const FLUSH_MS = 2_000;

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
  return {
    send({ type, message, stack }: ErrorDescription): void {
      client.captureEvent({
        level: 'error',
        fingerprint: ['{{ default }}', message],
        exception: { values: [{ type, value: message, stacktrace: { frames: defaultStackParser(stack) } }] },
      });
    },
    close: () => client.close(FLUSH_MS),
  };
}
