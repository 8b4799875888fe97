import type { Api } from '../http/Api.ts';
import type { Settings } from '../settings.ts';
import { describeError } from './describeError.ts';

export async function addReporting(app: Api, { sentryDsn, production }: Settings): Promise<void> {
  const sentry = sentryDsn ? (await import('./startSentry.ts')).startSentry(sentryDsn, production) : undefined;
  app.decorate('reportError', (error: unknown) => {
    app.log.error({ err: error }, 'fault');
    sentry?.send(describeError(error));
  });
  app.addHook('onClose', async () => sentry?.close());
}
