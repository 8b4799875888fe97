import { startServer } from './support/startServer';
import { expectPacked, openPackingList, tick } from './support/packingSteps';
import { button, createPlan, dress, slotTile } from './support/planSteps';
import { expect, test } from './support/test';
import { addPiece, photoFile } from './support/wardrobeSteps';

test('from a photo and a trip to a packed bag, all there after a restart', async ({
  playwright,
  launchOptions,
  openMeteo,
}, info) => {
  let port = '';
  async function visit(use) {
    const server = await startServer({ OPEN_METEO_URL: openMeteo.url, PORT: port });
    port = new URL(server.url).port;
    const options = { ...launchOptions, baseURL: server.url };
    const context = await playwright.chromium.launchPersistentContext(info.outputPath('profile'), options);
    try {
      const page = await context.newPage();
      await page.goto('/');
      await use(page);
    } finally {
      await context.close();
      await server.stop();
    }
  }

  await visit(async page => {
    await addPiece(page, { name: 'Red tee', photo: await photoFile('tee.jpg') });
    await addPiece(page, { name: 'Jeans', category: 'Bottoms', type: 'Jeans' });
    await page.getByRole('tab', { name: 'Plans' }).click();
    await createPlan(page, { title: 'Seville', days: 2, places: ['Seville'] });
    await dress(page, 'Day 1', ['Red tee', 'Jeans']);
    await openPackingList(page);
    await tick(page, 'Red tee', 'Jeans');
    await expectPacked(page, 2, 2);
    await page.waitForFunction(() => dispatchEvent(new Event('beforeunload', { cancelable: true })));
  });

  await visit(async page => {
    await button(page, /Seville.*2\/2 packed/).click();
    await expect(page.getByRole('group', { name: 'Weather' }).getByRole('img')).toHaveCount(2);
    await expect(slotTile(page, 'Day 1')).toHaveAccessibleName('Day 1: Red tee, Jeans');
    await expect(slotTile(page, 'Day 1').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  });
});
