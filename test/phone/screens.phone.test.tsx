import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { device } from './device';
import { app, launch } from './launch';
import { dressedTrip, eventually, find, findText, launchWith, tap } from './steps';

const toasted = title => eventually(() => expect(device().toasts).toContain(title));

test('every screen loads with only what a phone has', async () => {
  await launch();
  const { SCREENS, TABS } = require('../../src/shell/screens');

  const loads = await Promise.allSettled(Object.values({ ...TABS, ...SCREENS }).map(screen => screen.preload()));

  expect(loads.length).toBeGreaterThan(15);
  expect(loads.flatMap(load => load.reason ?? [])).toEqual([]);
});

const selectedTab = name => app().screen.findByRole('tab', { name, selected: true });

test('an app that was ended comes back on its tab, and Android’s Back closes the search and then leads to Plans', async () => {
  await launchWith(dressedTrip());
  await tap('Wardrobe', 'tab');
  await find('button', 'Search');
  await eventually(() =>
    expect(require('../../src/shell/lastPlace').lastPlace().routes[0].params).toEqual({ screen: 'wardrobe' }),
  );
  await app().act(() => require('../../src/data/library').whenWritten());
  await launch();
  await selectedTab('Wardrobe');

  const { DeviceEventEmitter, Platform } = require('react-native');
  if (Platform.OS !== 'android') return;
  const pressBack = () => app().act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await tap('Search');
  await find('button', 'Close search');
  await pressBack();
  await find('button', 'Search');
  await selectedTab('Wardrobe');
  await pressBack();
  await selectedTab('Plans');
});

test('the planner dresses the sample trip', async () => {
  await launch();
  await tap('Try a sample trip');
  await find('button', 'Day 4: Add look');
  await tap('Plan for me');
  await tap('Use these looks');

  await find('button', /^Day 4: (?!Add look)/);
});

test('a backup saved to a file brings everything back after "Delete all data"', async () => {
  const trip = dressedTrip();
  trip.pieces[0].photo = { name: 'jeans', fingerprint: 'f'.repeat(64), aspect: 1, cutout: null };
  const photos = join(device().folders.documents, 'photos');
  mkdirSync(photos);
  const bytes = Buffer.from(Array.from({ length: 300_000 }, (_, index) => index % 251));
  await launchWith(trip);
  for (const name of ['jeans.jpg', 'jeans.thumb.jpg']) writeFileSync(join(photos, name), bytes);

  await tap('Settings', 'tab');
  await tap(/^Backup and export/);
  await tap('Save a backup');
  await toasted('Backup saved');
  await tap('Back');
  await tap('Delete all data');
  await findText('Delete all data?');
  await app().fireEvent.press(app().screen.getAllByRole('button', { name: 'Delete all data' }).at(-1));
  await toasted('All data deleted');
  expect(readdirSync(photos)).toEqual([]);

  await launch();
  await findText('No plans yet');
  await tap('Settings', 'tab');
  await tap(/^Backup and export/);
  await tap(/^Restore from a backup/);
  await tap('Restore');
  await toasted('Backup restored');

  await tap('Back');
  await tap('Plans', 'tab');
  await tap(/Spring break/);
  await find('button', 'Day 1: Striped tee, Jeans, Sneakers');
  expect(readFileSync(join(photos, 'jeans.jpg')).equals(bytes)).toBe(true);
});
