import { expect } from '@playwright/test';
import { button } from './planSteps';

/** On the Paywall, which then closes. */
export async function makeTestPurchase(page) {
  await button(page, 'Make a test purchase').click();
  await expect(page.getByRole('heading', { name: 'Room for every trip' })).toHaveCount(0);
}

/** Opens the app on Plans, with Premium. */
export async function startWithPremium(page) {
  await page.goto('/premium');
  await makeTestPurchase(page);
}
