import { backend } from './backend';
import { device } from './device';
import { launch } from './launch';
import { eventually, find, findText, tap } from './steps';

const isApple = require('react-native').Platform.OS === 'ios';

async function openPaywall() {
  await launch();
  await tap('Settings', 'tab');
  await tap('Get Premium');
  await find('button', 'Subscribe');
}

async function subscribe(paymentSheet) {
  device().paymentSheet = paymentSheet;
  await eventually(async () => expect(await find('button', 'Subscribe')).toBeEnabled());
  await tap('Subscribe');
}

const toast = text => eventually(() => expect(device().toasts).toContain(text));

test('the Paywall shows the store’s prices and terms, and a purchase that fails changes nothing', async () => {
  await openPaywall();
  await findText('€4.99 a month');
  await findText(
    new RegExp(
      `^Premium costs €29.99 a year, charged to your ${isApple ? 'App Store' : 'Google Play'} account. It renews`,
    ),
  );
  await tap('Restore purchases');
  await toast('No subscription to restore.');
  await subscribe(() => 'user-cancelled');
  await toast('Cancelled. Nothing was charged.');
  await subscribe(() => 'billing-unavailable');
  await toast('The purchase didn’t go through.');
  await subscribe(() => (isApple ? 'silence' : 'service-timeout'));
  await findText(/^Your purchase isn’t confirmed yet/);
  expect(backend.bought).toBeNull();

  // A payment that needs approval grants nothing until the store reports it paid.
  await subscribe(() => (isApple ? 'deferred-payment' : 'pending'));
  await findText(/^The store is waiting for payment or approval/);
  expect(backend.bought).toBeNull();
  if (isApple) await subscribe(() => 'purchased');
  else require('react-native-iap').announce(Object.assign(device().purchases[0], { purchaseState: 'purchased' }));
  await find('button', 'Manage');
});

test('a purchase paid as the connection drops is not bought twice, and is finished only once the backend has it', async () => {
  await openPaywall();
  await subscribe(() => void (device().isOnline = false));
  await findText(/^Your purchase isn’t confirmed yet/);
  await subscribe(() => 'purchased');
  await eventually(async () => expect(await find('button', 'Subscribe')).toBeEnabled());
  const buyerId = expect.stringMatching(/^[\da-f-]{36}$/);
  expect(device().purchases).toMatchObject([{ isFinished: false, buyerId, offerToken: isApple ? undefined : 'base' }]);
  const [secret] = device().keychain.values();

  device().isOnline = true;
  await launch();
  await eventually(() => expect(device().purchases).toMatchObject([{ isFinished: true }]));
  expect(backend.bought.productId).toBe('premium_yearly');
  expect([...device().keychain.values()]).toEqual([secret]);
});
