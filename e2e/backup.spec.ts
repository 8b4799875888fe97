import { readFile } from 'node:fs/promises';
import { button, openSampleTrip, sheet } from './support/planSteps';
import { expect, test } from './support/test';
import { addPiece, photoFile, pickWith, pieceTile } from './support/wardrobeSteps';

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), mimeType: 'application/zip', buffer: await readFile(await file.path()) };
}

test('a backup moves everything to another browser, and the restore can be undone', async ({
  page,
  browser,
  baseURL,
}) => {
  await page.goto('/');
  await openSampleTrip(page);
  await button(page, 'Back').click();
  await addPiece(page, { name: '=1+1', photo: await photoFile('shirt.jpg') });
  await page.goto('/backup');
  const zip = await download(page, 'Save a backup');
  expect(zip.name).toMatch(/^trip-outfit-planner-\d{4}-\d\d-\d\d\.zip$/);
  expect(String((await download(page, /^Export the wardrobe/)).buffer)).toContain(`"'=1+1",Tops`);

  const other = await browser.newPage({ baseURL });
  await other.goto('/backup');
  await pickWith(other, /^Restore from a backup/, { ...zip, buffer: zip.buffer.subarray(0, 2000) });
  await expect(other.getByText(/This file is incomplete.*Nothing was changed/)).toBeVisible();
  await pickWith(other, /^Restore from a backup/, zip);
  await expect(sheet(other)).toContainText('1 plan, 31 pieces, 3 looks and 1 photo');
  await button(other, 'Restore').click();
  await expect(other.getByText('Backup restored')).toBeVisible();

  await other.goto('/wardrobe');
  await expect(pieceTile(other, '=1+1').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await other.goto('/backup');
  await button(other, /^Undo the last restore/).click();
  await button(sheet(other), 'Undo the last restore').click();
  await expect(other.getByText('Nothing here yet')).toBeVisible();
  await other.close();
});
