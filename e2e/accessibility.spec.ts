import AxeBuilder from '@axe-core/playwright';
import { packingMenu } from './support/packingSteps';
import { button, openSampleTrip, planMenu, sheet, slotTile } from './support/planSteps';
import { expect, test } from './support/test';
import { openWardrobe, photoFile, pickWith } from './support/wardrobeSteps';

test.use({ reducedMotion: 'reduce' });

test('axe finds no violation on any screen or main sheet', async ({ page }) => {
  const violations: string[] = [];
  const escape = () => page.keyboard.press('Escape');
  const back = () => button(page, /^(Back|Close)$/).click();
  const menu = async item => {
    await button(page, 'More').click();
    await button(sheet(page), item).click();
  };
  async function check(heading: string | RegExp) {
    await expect(page.getByRole('heading', { name: heading }).last()).toBeVisible();
    const results = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    for (const { id, nodes } of results.violations) violations.push(`${heading}: ${id} at ${nodes[0].html}`);
  }
  async function visit(open: Promise<unknown>, heading: string | RegExp, leave = back) {
    await open;
    await check(heading);
    await leave();
  }

  await page.goto('/');
  await check('No plans yet');
  await button(page, 'New plan').click();
  await check('New plan');
  await visit(button(page, /^Dates: /).click(), 'Dates', escape);
  await visit(button(page, /^Destination: /).click(), 'Destination', escape);
  await back();

  await openSampleTrip(page);
  await check('Lisbon & Porto');
  await visit(button(page, 'Add a moment').click(), 'Add a moment', escape);
  await visit(button(page, /^Trip check/).click(), 'Trip check', escape);
  await visit(planMenu(page, 'Delete plan'), /^Delete/, escape);
  await visit(slotTile(page, 'Day 1').click(), /Lisbon$/);
  await visit(button(page, 'Plan for me').click(), /looks from/);
  await visit(planMenu(page, 'Reorder'), 'Reorder');
  await visit(planMenu(page, 'Lighten my bag'), 'Lighten my bag');
  await visit(button(page, 'Share').click(), 'Share card');
  await button(page, /^Packing list/).click();
  await check('Packing list');
  await visit(packingMenu(page, 'Bag weight'), 'Bag weight', escape);
  await visit(packingMenu(page, 'Edit items'), 'Packing list', () => button(page, 'Done').click());
  await back();
  await back();

  await page.emulateMedia({ colorScheme: 'dark' });
  await check('Plans');
  await openWardrobe(page);
  await check('Wardrobe');
  await visit(button(page, 'Saved looks').click(), 'Saved looks');
  await visit(menu('Add basics'), 'Add basics');
  await button(page, 'Add a piece').click();
  await check('New piece');
  await pickWith(page, 'Choose photos', [await photoFile('red.jpg'), await photoFile('blue.jpg', '#2244aa')]);
  await visit(button(page, 'Review').click(), 'Check new pieces');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await check('Settings');
  await visit(button(page, 'Get Premium').click(), 'Room for every trip');
  await visit(button(page, /^Backup and export/).click(), 'Backup and export');
  await visit(button(page, 'Privacy').click(), 'Privacy');
  await visit(button(page, 'Terms of use').click(), 'Terms of use');
  await visit(button(page, 'Delete all data').click(), 'Delete all data?', escape);

  expect(violations).toEqual([]);
});

test('a day is dressed and packed by keyboard, and the focus is never lost', async ({ page }) => {
  async function press(control, key = 'Enter', move = 'Tab') {
    for (let tabs = 0; !(await control.evaluate(element => element === document.activeElement)); tabs++) {
      expect(tabs).toBeLessThan(30);
      await page.keyboard.press(move);
    }
    await expect(control).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press(key);
  }
  const expectOn = heading => expect(page.getByRole('heading', { name: heading, level: 1 })).toBeFocused();

  await page.goto('/');
  await press(button(page, 'Try a sample trip'));
  await expectOn('Lisbon & Porto');

  await press(button(page, 'More'));
  await expect(button(sheet(page), 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'More')).toBeFocused();

  await press(slotTile(page, 'Day 4'));
  await expectOn(/Porto$/);
  await press(page.getByRole('checkbox').first(), 'Space');
  await press(button(page, 'Save'), 'Enter', 'Shift+Tab');
  await expect(slotTile(page, 'Day 4')).toBeFocused();
  await expect(slotTile(page, 'Day 4')).not.toHaveAccessibleName(/Add look/);

  await press(button(page, /^Packing list/));
  await expectOn('Packing list');
  await press(page.getByRole('checkbox').first(), 'Space');
  await expect(page.getByRole('progressbar', { name: /^1\/\d+ packed/ })).toBeVisible();
  await page.goBack();
  await expect(button(page, /^Packing list/)).toBeFocused();

  // A question does not outlive the screen that asked it.
  await press(button(page, 'More'), 'Enter', 'Shift+Tab');
  await press(button(sheet(page), 'Delete plan'));
  await expect(page.getByRole('heading', { name: /^Delete/ })).toBeVisible();
  await page.goBack();
  await expectOn('Plans');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
