import { planPieces } from '../looks/lookPieces';
import type { Library, Plan } from '../model';
import { placeNames } from '../plans/stops';

/** A sample trip that is given another title or a new place is the user's own from then on. */
export function staysSample(plan: Plan, revised: Pick<Plan, 'title' | 'stops'>): boolean {
  const places = placeNames(plan);
  return plan.isSample && revised.title === plan.title && placeNames(revised).every(name => places.includes(name));
}

/** Whether the user has typed into a sample trip or put their own clothes in it, which trying it out does not take. */
export function holdsOwnWork(wardrobe: Pick<Library, 'pieces' | 'looks'>, plan: Plan): boolean {
  return (
    plan.note !== '' ||
    plan.slots.some(slot => slot.label !== null) ||
    plan.items.some(item => item.text !== null || wardrobe.pieces.get(item.pieceId ?? '')?.isSample === false) ||
    planPieces(wardrobe, plan).some(piece => !piece.isSample)
  );
}
