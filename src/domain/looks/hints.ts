import type { DressCode, Piece, Plan, Slot } from '../model';
import { dressCodeOf, FORMALITY } from '../plans/dressCode';
import { type DayWeather, isWet, slotTemperature } from '../weather/dayWeather';

/** Raw °C: 11.6 shows as 12° and still asks for a layer. */
export const LAYER_BELOW = 12;
export const HOT_FROM = 27;

export type Hint =
  | { kind: 'layer' }
  | { kind: 'umbrella' }
  | { kind: 'tooWarm' | 'rainShoes'; piece: Piece }
  | { kind: 'underdressed'; piece: Piece; dressCode: DressCode };

const isClothing = (piece: Piece) => ['top', 'bottom', 'dress', 'outerwear', 'shoes'].includes(piece.category);

export const needsLayer = (temperature: number | null): boolean => temperature !== null && temperature < LAYER_BELOW;

export const isTooWarm = (piece: Piece, temperature: number | null): boolean =>
  temperature !== null && temperature >= HOT_FROM && isClothing(piece) && piece.warmth >= 4;

export const isUnfitForRain = (piece: Piece): boolean =>
  piece.category === 'shoes' && (piece.type === 'sandals' || piece.type === 'flats' || piece.warmth === 1);

/** One step below the dress code passes, and a warm coat comes off indoors. */
export function isUnderdressed(piece: Piece, dressCode: DressCode): boolean {
  const comesOff = piece.category === 'outerwear' && (piece.warmth >= 4 || piece.type === 'raincoat');
  return isClothing(piece) && !comesOff && piece.formality < FORMALITY[dressCode] - 1;
}

export function lookHints(
  pieces: readonly Piece[],
  plan: Pick<Plan, 'occasion'>,
  slot: Slot,
  weather: DayWeather | undefined,
): Hint[] {
  const temperature = slotTemperature(slot, weather);
  const dressCode = dressCodeOf(plan, slot);
  const warm = pieces.find(piece => isTooWarm(piece, temperature));
  const shoes = isWet(weather) ? pieces.find(isUnfitForRain) : undefined;
  const casual = pieces.find(piece => isUnderdressed(piece, dressCode));

  const hints: Hint[] = [];
  if (needsLayer(temperature) && !pieces.some(piece => piece.isLayer)) hints.push({ kind: 'layer' });
  if (warm) hints.push({ kind: 'tooWarm', piece: warm });
  if (shoes) hints.push({ kind: 'rainShoes', piece: shoes });
  if (casual) hints.push({ kind: 'underdressed', piece: casual, dressCode });
  if (isWet(weather)) hints.push({ kind: 'umbrella' });
  return hints;
}
