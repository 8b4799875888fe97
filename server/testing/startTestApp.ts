// First, so that the app is loaded with it.
import './stretchDeadlines.ts';
import { onTestFinished } from 'vitest';
import { createApp } from '../createApp.ts';
import { readSettings, type Environment } from '../settings.ts';
import { freshStorage } from './freshStorage.ts';
import { startOpenMeteo } from './startOpenMeteo.ts';

/**
 * The real app on an empty database and an Open-Meteo stand-in, closed when the test ends.
 * For a second replica or a restart, pass on the `env` that the first one returned.
 */
export async function startTestApp({ env: given = {} }: { env?: Environment } = {}) {
  const openMeteo = await startOpenMeteo();
  onTestFinished(() => openMeteo.close());
  const storage = given.DATA_DIR ? {} : await freshStorage();
  const env: Environment = { OPEN_METEO_URL: openMeteo.url, LOG_LEVEL: 'info', ...storage, ...given };
  const logs: string[] = [];
  const app = await createApp(readSettings(env), { write: line => logs.push(line) });
  onTestFinished(() => app.close());
  return { app, env, logs, openMeteo };
}
