import type { Piece } from '../../model';
import type { Colour, GarmentType } from '../../wardrobe/garments';
import { BEND_COSTS } from './bends';
import { formalities } from './dressCodeFit';
import { roleOf } from './roleOf';

const CLASH = BEND_COSTS.mismatch;

type PairCosts<Key extends string> = Partial<Record<Key, Partial<Record<Key, number>>>>;

/** Each pair once. Pairs that are not listed go together. */
// prettier-ignore
const COLOUR_PAIRS: PairCosts<Colour> = {
  black:  { navy: 350, brown: 300 },
  grey:   { beige: 100, brown: 100 },
  brown:  { purple: 300 },
  blue:   { green: 350, purple: 500, orange: 350, red: 250, yellow: 200, pink: 100, multi: 200 },
  green:  { red: CLASH, orange: CLASH, purple: CLASH, pink: 900, yellow: 900, multi: 900 },
  yellow: { red: CLASH, orange: CLASH, purple: CLASH, pink: CLASH, multi: 900 },
  orange: { red: CLASH, purple: CLASH, pink: CLASH, multi: CLASH },
  red:    { purple: CLASH, pink: CLASH, multi: 600 },
  pink:   { purple: 900, multi: 900 },
  purple: { multi: CLASH },
  multi:  { multi: CLASH },
};

/** The cost of one colour from head to toe, where it is not 900. */
const ALL_OVER: Partial<Record<Colour, number>> = {
  black: 120,
  navy: 300,
  grey: 350,
  beige: 350,
  white: 450,
  blue: 500,
};

// prettier-ignore
const TYPE_PAIRS: PairCosts<GarmentType> = {
  shorts: { boots: CLASH, dressShoes: CLASH, heels: CLASH, blazer: CLASH, coat: CLASH, puffer: CLASH, sweater: 900, jacket: 200 },
  joggers: { loafers: CLASH, dressShoes: CLASH, heels: CLASH, flats: CLASH, boots: 900, sandals: 500, blazer: CLASH, coat: 700, shirt: CLASH, blouse: CLASH, polo: 900 },
  leggings: { loafers: 900, dressShoes: CLASH, heels: CLASH, blazer: CLASH, shirt: 700, blouse: CLASH, polo: CLASH },
  hoodie: { skirt: 900, suitTrousers: CLASH, blazer: CLASH, cardigan: CLASH, dressShoes: CLASH, heels: CLASH, loafers: 900, flats: 700, coat: 400 },
  suitTrousers: { sneakers: 900, sandals: CLASH, tank: CLASH, tshirt: 700, jacket: 400 },
  sweater: { cardigan: CLASH, sandals: 900, blazer: 200 },
  sandals: { coat: CLASH, puffer: CLASH, blazer: 700, raincoat: 700 },
  dressShoes: { sundress: CLASH, eveningDress: 900, dress: 700, skirt: 700, tshirt: 700, tank: CLASH, jeans: 300 },
  sundress: { boots: 700, blazer: 500, puffer: CLASH, coat: 900, loafers: 200 },
  eveningDress: { sneakers: CLASH, boots: 900, loafers: 1200, cardigan: 700, raincoat: 700 },
  polo: { skirt: 400 },
};

const either = <Key extends string>(costs: PairCosts<Key>, a: Key, b: Key) => costs[a]?.[b] ?? costs[b]?.[a] ?? 0;

/** Blue jeans go with any colour. */
const isDenim = ({ type, colour }: Piece) =>
  (type === 'jeans' && (colour === 'blue' || colour === 'navy')) ||
  (colour === 'blue' && (type === 'shorts' || type === 'jacket'));

function isSuit(jacket: Piece, trousers: Piece): boolean {
  return jacket.type === 'blazer' && trousers.category === 'bottom' && trousers.formality >= 4;
}

function colourFit(a: Piece, b: Piece): number {
  if (a.colour === null || b.colour === null) return 0;
  if (isSuit(a, b) || isSuit(b, a))
    return a.colour === b.colour ? 0 : 300 + 2 * either(COLOUR_PAIRS, a.colour, b.colour);
  const [roleA, roleB] = [roleOf(a), roleOf(b)];
  const isSmall = roleA === 'shoes' || roleB === 'shoes' || roleA === 'extra' || roleB === 'extra';
  if (a.colour === b.colour && a.colour !== 'multi') {
    if (isSmall || roleA === roleB) return 0;
    const cost = isDenim(a) && isDenim(b) ? 900 : (ALL_OVER[a.colour] ?? 900);
    return (roleA === 'layer' || roleB === 'layer') && !isDenim(a) && !isDenim(b) ? cost >> 1 : cost;
  }
  if (isDenim(a) || isDenim(b)) return 0;
  const cost = either(COLOUR_PAIRS, a.colour, b.colour);
  // Black shoes under navy pass; brown shoes under black do not.
  return isSmall && cost < 900 && a.colour !== 'brown' && b.colour !== 'brown' ? cost >> 2 : cost;
}

function formalityFit(a: Piece, b: Piece): number {
  const [[leastA, mostA], [leastB, mostB]] = [formalities(a), formalities(b)];
  const gap = Math.max(leastA - mostB, leastB - mostA);
  if (gap < 2 || roleOf(a) === 'extra' || roleOf(b) === 'extra') return 0;
  const isCoat = (each: Piece) => roleOf(each) === 'layer' && (each.warmth >= 4 || each.type === 'raincoat');
  if (isCoat(a) || isCoat(b)) return 100 * gap;
  return gap === 2 ? 350 : gap === 3 ? 1500 : CLASH;
}

/** How ill two pieces go together, in colour and in cut. */
export function pairFit(a: Piece, b: Piece): number {
  return Math.min(CLASH, colourFit(a, b) + formalityFit(a, b) + either(TYPE_PAIRS, a.type, b.type));
}
