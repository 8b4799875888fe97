import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { button } from './planSteps';

/** Waits for the heading, then has axe check the page. A violation fails the test at its end, so all are listed. */
export async function expectAccessible(page: Page, heading: string | RegExp): Promise<void> {
  await expect(page.getByRole('heading', { name: heading }).last()).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  expect.soft(violations.map(({ id, nodes }) => `${heading}: ${id} at ${nodes[0]?.html}`)).toEqual([]);
}

export async function visitScreen(page: Page, opened: Promise<unknown>, heading: string | RegExp): Promise<void> {
  await opened;
  await expectAccessible(page, heading);
  await button(page, /^(Back|Close)$/).click();
}

export async function visitSheet(page: Page, opened: Promise<unknown>, heading: string | RegExp): Promise<void> {
  await opened;
  await expectAccessible(page, heading);
  await page.keyboard.press('Escape');
}
