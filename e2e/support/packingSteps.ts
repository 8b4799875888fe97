import { expect } from '@playwright/test';
import { button, sheet } from './planSteps';

const nextFrames = page =>
  page.evaluate(() => new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn))));

/** From Plan Detail. */
export async function openPackingList(page) {
  await button(page, /^Packing list/).click();
  await expect(page.getByRole('heading', { name: 'Packing list' })).toBeVisible();
}

/** A row by its name, with or without a quantity before it. */
export const packItem = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^(\\d+ × )?${name}`) });

export const expectPacked = (page, packed, total) =>
  expect(page.getByRole('progressbar', { name: `${packed}/${total} packed`, exact: true })).toBeVisible();

/** The list draws only what is near the screen, so this scrolls from the top until `target` is drawn. */
export async function reach(page, target) {
  const list = page.getByTestId('packing-list');
  for (let top = 0; (await target.count()) === 0; top += 500) {
    const hasMore = await list.evaluate((element, y) => ((element.scrollTop = y), y < element.scrollHeight), top);
    await nextFrames(page);
    if (!hasMore) break;
  }
  return target;
}

export async function tick(page, ...names) {
  for (const name of names) await (await reach(page, packItem(page, name))).click();
}

export async function tickEverything(page) {
  const open = page.getByRole('checkbox', { checked: false });
  while (await (await reach(page, open)).count()) await open.first().click();
}

/** Several lines arrive as one paste. */
export async function addItems(page, text) {
  await page.getByRole('textbox', { name: 'Add an item' }).focus();
  await page.keyboard.insertText(text);
  if (!text.includes('\n')) await page.keyboard.press('Enter');
}

export async function acceptKit(page, name) {
  await (await reach(page, button(page, `Add: ${name}`))).click();
}

export async function packingMenu(page, item) {
  await button(page, 'More').click();
  await button(sheet(page), new RegExp(`^${item}`)).click();
}

/** Leaves the bag's sheet open. */
export async function setBag(page, { empty = null, limit = null }) {
  await packingMenu(page, 'Bag weight');
  if (empty) await page.getByRole('textbox', { name: /^Empty bag/ }).fill(empty);
  if (limit) await page.getByRole('textbox', { name: /^Limit/ }).fill(limit);
}

/** `days` counts from 1. */
export async function setWashDays(page, ...days) {
  await packingMenu(page, 'Wash days');
  for (const day of days)
    await sheet(page)
      .getByRole('checkbox')
      .nth(day - 1)
      .click();
  await button(page, 'Done').click();
}
