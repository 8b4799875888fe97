export const GRAMS_IN = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 } as const;
export type WeightUnit = keyof typeof GRAMS_IN;

/** The unit for single things, where bags are weighed in the other. */
export const SMALL_UNIT = { kg: 'g', lb: 'oz' } as const;

const WEIGHT = /^(\d*)(?:[.,](\d*))?(?:(g|kg|oz|lb)s?)?$/;

/** Whole grams from "2,1", "2.1" or "900 g". A unit in the text wins over `unit`. Null when it is no weight. */
export function parseWeight(text: string, unit: WeightUnit): number | null {
  const [, whole = '', fraction = '', named = unit] =
    WEIGHT.exec(text.toLowerCase().replace(/(\d)['’\s](?=\d{3})|\s+(?=\D|$)|^\s+/g, '$1')) ?? [];
  if (whole + fraction === '') return null;
  // Nobody weighs thousandths of a gram: "1,200" and "1.200" are both 1200 g.
  const isGrouped = named === 'g' && fraction.length === 3 && Number(whole) > 0;
  return Math.round(Number(isGrouped ? whole + fraction : `${whole}.${fraction}`) * GRAMS_IN[named as WeightUnit]);
}
