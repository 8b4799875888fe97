// react-native-iap's own JavaScript runs over this stand-in for StoreKit and Play Billing.
// `device().paymentSheet` may return what happens there: 'purchased', 'pending', 'silence' or one of the library's error codes.
import { Platform } from 'react-native';
import { device } from '../device';

const isApple = Platform.OS === 'ios';
const PRICES = { premium_yearly: 29.99, premium_monthly: 4.99 };
const listeners = { update: [], error: [] };

const phase = price => ({
  formattedPrice: `€${price}`,
  priceAmountMicros: String(price * 1e6),
  priceCurrencyCode: 'EUR',
});
const playOffer = (offerTokenAndroid, ...prices) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList: prices.map(phase) },
});

function product(id) {
  const common = { id, title: id, description: '', type: 'subs', platform: Platform.OS, currency: 'EUR' };
  if (isApple) return { ...common, displayPrice: `€${PRICES[id]}`, price: PRICES[id] };
  // Play puts a promotion first, and shows its price as the product's.
  const offers = [playOffer('promotion', 0, PRICES[id]), playOffer('base', PRICES[id])];
  return { ...common, displayPrice: 'Free', price: 0, subscriptionOffers: JSON.stringify(offers) };
}

const reported = ({ isFinished, ...purchase }) => ({
  ...purchase,
  isAcknowledgedAndroid: isApple ? undefined : isFinished,
});

function announce(purchase) {
  for (const listener of listeners.update) listener(reported(purchase));
}

async function requestPurchase({ apple, google }) {
  const outcome = device().paymentSheet?.() ?? 'purchased';
  if (outcome === 'silence') return;
  if (outcome !== 'purchased' && outcome !== 'pending')
    return listeners.error.forEach(listener => listener({ code: outcome, message: '' }));
  const id = String(device().purchases.length + 1);
  const purchase = {
    ...{ id, transactionId: id, transactionDate: Date.now(), quantity: 1, isAutoRenewing: true },
    store: isApple ? 'apple' : 'google',
    productId: apple?.sku ?? google.skus[0],
    purchaseToken: `signed.by.the.store.${id}`,
    purchaseState: outcome,
    buyerId: apple?.appAccountToken ?? google.obfuscatedAccountId,
    offerToken: google?.subscriptionOffers[0].offerToken,
    isFinished: false,
  };
  device().purchases.push(purchase);
  announce(purchase);
}

const mockStore = {
  initConnection: async () => true,
  syncIOS: async () => true,
  fetchProducts: async skus => skus.map(product),
  addPurchaseUpdatedListener: listener => listeners.update.push(listener),
  removePurchaseUpdatedListener: () => (listeners.update = []),
  addPurchaseErrorListener: listener => listeners.error.push(listener),
  removePurchaseErrorListener: () => (listeners.error = []),
  requestPurchase,
  getAvailablePurchases: async ({ android }) => (android?.type === 'in-app' ? [] : device().purchases.map(reported)),
  getPendingTransactionsIOS: async () =>
    device()
      .purchases.filter(purchase => !purchase.isFinished)
      .map(reported),
  async finishTransaction({ ios, android }) {
    const purchase = device().purchases.find(
      each => each.id === ios?.transactionId || each.purchaseToken === android?.purchaseToken,
    );
    return (purchase.isFinished = true);
  },
};

jest.mock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject: () => mockStore } }));

module.exports = { ...jest.requireActual('react-native-iap'), announce };
