import { startSentryStandIn } from '../server/testing/startSentryStandIn.ts';
import { unlistedFieldsOf } from '../test/unlistedFieldsOf';
import { addItems, openPackingList } from './support/packingSteps';
import { button, createPlan, dress } from './support/planSteps';
import { startWithPremium } from './support/premiumSteps';
import { startServer } from './support/startServer';
import { expect, test as base } from './support/test';
import { addPiece } from './support/wardrobeSteps';

const test = base.extend({
  sentry: async ({}, use) => {
    const sentry = await startSentryStandIn();
    await use(sentry);
    sentry.close();
  },
  baseURL: async ({ sentry, openMeteo }, use) => {
    const server = await startServer({ OPEN_METEO_URL: openMeteo.url, SENTRY_DSN: sentry.dsn });
    await use(server.url);
    await server.stop();
  },
});

const TYPED = { title: 'Secret honeymoon', piece: 'Grandpa cardigan', look: 'Proposal night', item: 'Insulin pen' };

test('after a full run, only what the privacy page names has left the device', async ({
  page,
  context,
  sentry,
  baseURL,
  pageErrors,
}) => {
  const requests = [];
  context.on('request', request => requests.push(request));
  await page.route('**/weather/forecast?*', route =>
    route.fulfill({ status: 502, json: { message: route.request().url() } }),
  );
  await page.route(/ArrangeScreen/, route => route.abort());

  await startWithPremium(page);
  await addPiece(page, { name: TYPED.piece });
  await page.getByRole('tab', { name: 'Plans' }).click();
  await createPlan(page, { title: TYPED.title, places: ['Zermatt'] });
  const planAddress = page.url();
  await expect(page.getByText('Weather unavailable')).toBeVisible();
  await dress(page, 'Day 1', [TYPED.piece], TYPED.look);
  await openPackingList(page);
  await addItems(page, TYPED.item);
  await button(page, 'Back').click();
  await button(page, 'Share').click();
  await Promise.all([page.waitForEvent('download'), button(page, /^Save/).click()]);

  await page.evaluate(({ title, piece }) => {
    console.error(title);
    setTimeout(() => {
      throw new TypeError(`No row for ${title}\n    at ${piece} (${location.href}:1:1)`);
    });
    void Promise.reject({ title, piece });
  }, TYPED);
  const reports = () => sentry.received.map(request => JSON.parse(request.split('\n').at(-1)));
  await expect.poll(() => reports().filter(report => report.tags.code === 'uncaught').length).toBe(2);
  await page.goto(`${planAddress}/arrange`);
  await expect.poll(() => reports().map(report => report.tags.code)).toContain('screen-crashed');
  expect(pageErrors.splice(0)).toHaveLength(2);

  expect(reports()[0].tags).toEqual({ code: 'forecast-failed', system: 'web', status: 502 });
  expect(reports()[0].exception.values[0].stacktrace.frames).not.toHaveLength(0);
  for (const report of reports()) {
    expect(unlistedFieldsOf(report)).toEqual([]);
    expect(report.sdk.settings.infer_ip).toBe('never');
  }

  const secret = await page.evaluate(() => localStorage.getItem('install-secret'));
  const { installId } = await (
    await context.request.post('/installs', { headers: { authorization: `Bearer ${secret}` } })
  ).json();
  const latitude = new URL(requests.find(request => request.url().includes('forecast')).url()).searchParams.get(
    'latitude',
  );
  const planId = planAddress.split('/').at(-1);
  for (const leak of [...Object.values(TYPED), 'Zermatt', `latitude=${latitude}`, secret, installId, planId, baseURL]) {
    expect(sentry.received.join().replaceAll(`"origin":"${baseURL}"`, '')).not.toContain(leak);
  }

  const calls = requests.filter(request => request.resourceType() === 'fetch' && request.url().startsWith(baseURL));
  for (const call of calls) {
    const { authorization, referer } = await call.allHeaders();
    const sent = decodeURIComponent(call.url()) + call.postData() + referer;
    for (const leak of [...Object.values(TYPED), planId]) expect(sent).not.toContain(leak);
    if (/\/(geo|weather)\//.test(call.url())) expect(authorization).toBeUndefined();
  }

  // With Sentry gone, a failure is shown as before and nothing else goes wrong.
  sentry.close();
  await Promise.all([page.waitForEvent('requestfailed', request => request.url().includes('envelope')), page.reload()]);
  await button(page, 'Back').click();
  await expect(page.getByText('Weather unavailable')).toBeVisible();
});
