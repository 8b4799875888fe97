import { test as base, expect } from '@playwright/test';
import { startOpenMeteo } from '../../server/testing/startOpenMeteo.ts';
import { startServer } from './startServer';

type Shared = { openMeteo: Awaited<ReturnType<typeof startOpenMeteo>>; server: { url: string } };

const isOutside = (url: URL) => /^https?:$/.test(url.protocol) && !['127.0.0.1', 'localhost'].includes(url.hostname);

/** With `E2E_PORT`, each worker takes two ports from there on. Otherwise the system picks free ones. */
const port = (worker: number, offset: number) =>
  process.env.E2E_PORT && Number(process.env.E2E_PORT) + worker * 2 + offset;

/** Each test is a fresh install of the built app, against the real server and a stand-in for Open-Meteo. */
export const test = base.extend<{ pageErrors: string[] }, Shared>({
  openMeteo: [
    async ({}, use, { parallelIndex }) => {
      const openMeteo = await startOpenMeteo(port(parallelIndex, 1) || 0);
      await use(openMeteo);
      await openMeteo.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ openMeteo }, use, { parallelIndex }) => {
      const server = await startServer({ OPEN_METEO_URL: openMeteo.url, PORT: String(port(parallelIndex, 0) ?? '') });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 60_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** Like a person who heeds the browser's "Leave site?", a test leaves a page only once its changes are written. */
  page: async ({ page }, use) => {
    const mayLeave = () => dispatchEvent(new Event('beforeunload', { cancelable: true }));
    for (const name of ['goto', 'reload'] as const) {
      const leave = page[name].bind(page);
      page[name] = async (...parameters) => {
        await page.waitForFunction(mayLeave, null, { polling: 20 });
        return leave(...parameters);
      };
    }
    await use(page);
  },

  /** Uncaught errors and requests that would leave the machine. A test that expects one removes it. */
  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', failure => errors.push(failure.error().stack || failure.error().message));
      context.on('request', request => {
        if (isOutside(new URL(request.url()))) errors.push(`Request to ${request.url()}`);
      });
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) errors.push(message.text());
      });
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
