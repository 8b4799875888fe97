import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { freshStorage } from './testing/freshStorage.ts';
import { spawnServer } from './testing/spawnServer.ts';
import { startOpenMeteo } from './testing/startOpenMeteo.ts';

test('a second server says that the port is taken, and the first finishes its answers when told to stop', async () => {
  const openMeteo = await startOpenMeteo();
  onTestFinished(() => openMeteo.close());
  const env = { ...(await freshStorage()), OPEN_METEO_URL: openMeteo.url, LOG_LEVEL: 'info' };
  const server = spawnServer(env);
  onTestFinished(() => void server.child.kill('SIGKILL'));
  const url = await server.url;
  const { port } = new URL(url);

  const second = spawnServer({ ...env, PORT: port });
  expect(await second.exitCode).toBe(1);
  expect(second.output()).toMatch(`Port ${port} is already in use`);

  await once(connect(Number(port), '127.0.0.1'), 'connect');
  await openMeteo.answer('everywhere', { delayMs: 500 });
  const underWay = fetch(`${url}/weather/forecast?latitude=1&longitude=1`);
  await expect.poll(() => openMeteo.calls()).toHaveLength(1);
  server.child.kill('SIGINT');
  server.child.kill('SIGTERM');
  expect((await (await underWay).json()).daily.time).toHaveLength(16);
  expect(await server.exitCode).toBe(0);
  expect(server.output()).toMatch('"route":"/weather/forecast"');
});
