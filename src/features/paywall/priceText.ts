import type { Offer } from '../../data/premium/useOffers';
import { currentFormat } from '../../i18n/locale';

export function priceText({ text, amount, currency }: Offer): string {
  return text ?? new Intl.NumberFormat(currentFormat().locale, { style: 'currency', currency }).format(amount);
}
