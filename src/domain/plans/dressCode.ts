import type { DressCode, Occasion, Plan, Slot } from '../model';
import type { Level } from '../wardrobe/garments';

const BY_OCCASION: Record<Occasion, DressCode> = {
  getaway: 'casual',
  vacation: 'casual',
  business: 'business',
  wedding: 'cocktail',
  date: 'smart',
  concert: 'casual',
  party: 'smart',
  other: 'casual',
};

/** The formality that a look as a whole should reach. */
export const FORMALITY: Record<DressCode, Level> = {
  relaxed: 1,
  casual: 2,
  smart: 3,
  business: 4,
  cocktail: 4,
  formal: 5,
};

export function dressCodeOf(plan: Pick<Plan, 'occasion'>, slot: Pick<Slot, 'kind' | 'dressCode'>): DressCode {
  // The days around a wedding, date or party are ordinary days; only its moments dress up.
  const followsOccasion = slot.kind === 'moment' || plan.occasion === 'business';
  return slot.dressCode ?? (followsOccasion ? BY_OCCASION[plan.occasion] : 'casual');
}
