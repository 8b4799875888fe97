import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { device } from './device';
import { app, launch, quit } from './launch';
import { dressedTrip, eventually, find, findText, launchWith, tap } from './steps';

const toasted = text => eventually(() => expect(device().toasts).toContain(text));

test('a damaged database is set aside for a backup, and goes with "Delete all data"', async () => {
  const { databases, documents, caches } = device().folders;
  await launchWith(dressedTrip());
  await tap('Settings', 'tab');
  await tap(/^Backup and export/);
  await tap('Save a backup');
  await toasted('Backup saved');
  await quit();
  const garbled = readFileSync(join(databases, 'planner.sqlite')).fill('x', 0, 100);
  writeFileSync(join(databases, 'planner.sqlite'), garbled);

  await launch();
  await findText('Your data is damaged');
  await tap('Restore from a backup');
  await find('button', 'Save a backup');
  await tap(/^Restore from a backup/);
  await tap('Restore');
  await toasted('Backup restored');
  await findText('1 plan, 6 pieces and 2 looks');
  const [kept] = readdirSync(join(documents, 'set-aside'));
  expect(readFileSync(join(documents, 'set-aside', kept)).equals(garbled)).toBe(true);
  expect([readdirSync(databases), readdirSync(caches)]).toEqual([['planner.sqlite'], []]);

  await tap('Back');
  await tap('Delete all data');
  await findText('Delete all data?');
  await app().fireEvent.press(app().screen.getAllByRole('button', { name: 'Delete all data' }).at(-1));
  await toasted('All data deleted');
  expect(readdirSync(documents)).not.toContain('set-aside');
});

test('a mended database that had not yet taken the old one’s place does so at the next start', async () => {
  const { databases } = device().folders;
  await launchWith(dressedTrip());
  await quit();
  renameSync(join(databases, 'planner.sqlite'), join(databases, 'successor.sqlite'));

  await launch();
  await find('button', /Spring break/);
  expect(readdirSync(databases)).toEqual(['planner.sqlite']);
});
