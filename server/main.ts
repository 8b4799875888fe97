import { createApp } from './createApp.ts';
import { listen } from './listen.ts';
import { readSettings } from './settings.ts';
import { SettingsError } from './SettingsError.ts';
import { stopCleanly } from './stopCleanly.ts';

try {
  const settings = readSettings(process.env);
  const app = await createApp(settings);
  const address = await listen(app, settings);
  stopCleanly(app);
  // In production the output is JSON lines only, and Fastify has logged the address.
  if (!settings.production) console.log(`Trip Outfit Planner is ready at ${address}`);
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exit(1);
}
