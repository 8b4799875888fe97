import { expectAccessible } from './support/accessibilitySteps';
import { button, openSampleTrip, sheet } from './support/planSteps';
import { expect, test } from './support/test';

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('Check 10: language', async ({ page }) => {
    await page.clock.setFixedTime('2027-05-05T10:00:00Z');
    await page.goto('/');
    await expect(page.getByRole('tab')).toHaveText(['Pläne', 'Garderobe', 'Einstellungen']);
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
    await button(page, 'Beispielreise ansehen').click();
    await expect(page.getByText(/12\.–15\. Mai · 3 Looks aus \d+ Teilen/)).toBeVisible();
    await button(page, /^Tag 4: /).click();
    await expect(page.getByRole('heading', { name: /^Sa\.?\s15\. · Porto/ })).toBeVisible();
    await button(page, 'Schließen').click();
    await button(page, /^Packliste/).click();
    await expect(page.getByRole('heading', { name: 'Oberteile' })).toBeVisible();

    await page.goto('/settings');
    await page.getByRole('radio', { name: 'Français' }).click();
    await expect(page.getByRole('tab')).toHaveText(['Projets', 'Garde-robe', 'Réglages']);
  });
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('Fahrenheit is the default, and another choice sticks', async ({ page }) => {
    await page.goto('/settings');
    await expect(page.getByRole('radio', { name: '°F' })).toBeChecked();
    await page.getByRole('radio', { name: '°C' }).click();
    await page.getByRole('tab', { name: 'Plans' }).click();
    await openSampleTrip(page);
    await page.goto('/settings');
    await expect(page.getByRole('radio', { name: '°C' })).toBeChecked();
  });
});

test('Delete all data says what goes, and it stays gone', async ({ page }) => {
  await page.goto('/');
  await openSampleTrip(page);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Delete all data').click();
  await expect(sheet(page)).toContainText('1 plan, 30 pieces and 3 looks');
  await button(sheet(page), 'Delete all data').click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('a second tab says what is going on, and takes over when the first closes', async ({ page, context }) => {
  await page.goto('/');
  await openSampleTrip(page);
  await button(page, 'Back').click();
  const second = await context.newPage();
  await second.goto('/');
  await expectAccessible(second, 'Open in another tab');
  await page.close();
  await expect(button(second, /Lisbon & Porto/)).toBeVisible();
});

test('a screen that fails shows a way back, as does an address that leads nowhere', async ({ page }) => {
  await page.route(/ArrangeScreen/, route => route.abort());
  await page.goto('/plans/unknown/arrange');
  await expect(page.getByText('A stitch came loose')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Go to Plans').click();
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('a tab keeps its filter and scroll position while another is in front', async ({ page }) => {
  const tab = name => page.getByRole('tab', { name });
  const lastPiece = page.getByRole('button', { name: /Sample$/ }).last();
  await page.setViewportSize({ width: 390, height: 480 });
  await page.goto('/');
  await button(page, 'Try a sample trip').click();
  await button(page, 'Back').click();
  await tab('Wardrobe').click();
  await page.getByRole('radio', { name: 'Tops' }).click();
  await lastPiece.scrollIntoViewIfNeeded();
  const place = await lastPiece.boundingBox();

  await tab('Plans').click();
  await expect(page).toHaveURL(/\/$/);
  await tab('Wardrobe').click();
  await expect(page.getByRole('radio', { name: 'Tops' })).toBeChecked();
  expect(await lastPiece.boundingBox()).toEqual(place);
});

test('the browser’s Back and Forward stay inside the app', async ({ page }) => {
  const selected = page.getByRole('tab', { selected: true });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Wardrobe' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Privacy').click();
  await expect(page).toHaveURL(/privacy$/);
  await page.goBack();
  await expect(selected).toHaveText('Settings');
  await page.goBack();
  await expect(selected).toHaveText('Plans');
  await page.goForward();
  await expect(selected).toHaveText('Settings');
});
