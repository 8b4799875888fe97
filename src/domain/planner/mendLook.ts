import type { Plan, Slot } from '../model';
import type { WeatherByDate } from '../weather/dayWeather';
import { alternativesFor } from './alternativesFor';
import { tripOf, type Wardrobe } from './Trip';

/** A slot's look with one piece swapped for the best that suits or, for null, with a layer added. Null if none does. */
export function mendLook(
  wardrobe: Wardrobe,
  plan: Plan,
  slot: Slot,
  weather: WeatherByDate,
  withoutPieceId: string | null,
): string[] | null {
  const trip = tripOf(wardrobe, plan, weather);
  const outing = trip.outings.find(each => each.slot.id === slot.id);
  const old = outing?.pieces.find(piece => piece.id === withoutPieceId) ?? null;
  if (!outing || (withoutPieceId !== null && !old)) return null;
  const alternatives = alternativesFor(trip, outing, old);
  // In the cold, a jacket that is too thin or no good match is better than none.
  const best =
    alternatives.find(each => each.bend === null) ??
    alternatives.find(each => !old && (each.bend === 'weather' || each.bend === 'mismatch'));
  return best?.pieces.map(piece => piece.id) ?? null;
}
