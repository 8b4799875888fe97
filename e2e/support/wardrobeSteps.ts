import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { tshirtOnFloor } from '../../test/photos/drawnPhotos';
import { button } from './planSteps';

export const pieceTile = button;

export const expectPieces = (page: Page, count: number) =>
  expect(page.getByRole('status').filter({ hasText: /^\d+ pieces?$/ })).toHaveText(new RegExp(`^${count} `));

/** A T-shirt on a floor, for `pickWith`. */
export async function photoFile(name: string, colour?: string) {
  return {
    name,
    mimeType: 'image/jpeg',
    buffer: await sharp(Buffer.from(tshirtOnFloor(colour)))
      .jpeg()
      .toBuffer(),
  };
}

export async function openWardrobe(page: Page) {
  await page.getByRole('tab', { name: 'Wardrobe' }).click();
}

export async function choose(page: Page, group: string, name: string) {
  await page.getByRole('radiogroup', { name: group, exact: true }).getByRole('radio', { name, exact: true }).click();
}

/** Presses a button that opens the camera or the library, and answers with these files. */
export async function pickWith(page: Page, name: string | RegExp, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, name).last().click()]);
  await chooser.setFiles(files);
}

/** From any tab; ends on the Wardrobe. The category, type and colour are as shown: 'Bottoms', 'Jeans', 'Blue'. */
export async function addPiece(page: Page, { name, category = '', type = '', colour = '', photo = null as any }) {
  await openWardrobe(page);
  await button(page, 'Add a piece').click();
  if (photo) {
    await pickWith(page, 'Take photo', photo);
    await expect(button(page, 'Remove photo')).toBeVisible();
  }
  if (category) await choose(page, 'Category', category);
  if (type) await choose(page, 'Type', type);
  if (colour) await choose(page, 'Colour', colour);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await button(page, 'Save').click();
  await expect(pieceTile(page, name)).toBeVisible();
}

/** The quick way to many drawn pieces: `{ Blue: ['Jeans'], White: ['T-shirt'] }` gives "Blue jeans" and "White T-shirt". */
export async function addBasics(page: Page, typesByColour: Record<string, string[]>) {
  await openWardrobe(page);
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add basics' }).click();
  for (const [colour, types] of Object.entries(typesByColour)) {
    await choose(page, 'Colour', colour);
    for (const type of types)
      await page
        .getByRole('checkbox', { name: new RegExp(`^${type}\\b`) })
        .first()
        .click();
  }
  await page.getByRole('button', { name: /^Add \d+ pieces?$/ }).click();
  await expect(button(page, 'Add a piece')).toBeVisible();
}
