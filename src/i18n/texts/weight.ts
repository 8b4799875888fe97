import { defineText } from '../defineText';

export const weightText = defineText({
  en: { invalid: (most: string) => `Enter a weight of up to ${most}.` },
  de: { invalid: most => `Gib ein Gewicht bis ${most} ein.` },
  fr: { invalid: most => `Saisissez un poids de ${most} au maximum.` },
  it: { invalid: most => `Inserisci un peso fino a ${most}.` },
});
