import closeWithGrace from 'close-with-grace';
import { createApp } from './createApp.ts';
import { listen } from './listen.ts';
import { readSettings } from './settings.ts';
import { SettingsError } from './SettingsError.ts';

/** Longer than the slowest answer. */
const SHUTDOWN_MS = 10_000;

try {
  const settings = readSettings(process.env);
  const app = await createApp(settings);
  const address = await listen(app, settings);
  closeWithGrace({ delay: SHUTDOWN_MS, logger: false }, async ({ err, signal }) => {
    if (err) app.reportError(err);
    app.log.info({ signal }, 'shutting down');
    await app.close();
  });
  // In production the output is JSON lines only, and Fastify has logged the address.
  if (!settings.production) console.log(`Trip Outfit Planner is ready at ${address}`);
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exit(1);
}
