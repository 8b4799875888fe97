import type { IsoDate } from '../dates';
import { planPieces } from '../looks/lookPieces';
import type { Library, Piece } from '../model';
import { orderPlans } from '../plans/planOrder';
import { sortPieces } from './findPieces';
import { CATEGORIES } from './garments';

const NEXT_PLANS = 3;
/** The tiles that a phone shows at once. */
const SCREENFUL = 15;

/** The pieces that the next few taps are likely to show: those of the coming plans, and the top of each wardrobe view. */
export function soonShown(library: Library, today: IsoDate): Piece[] {
  const plans = orderPlans(library.plans.values(), today).active.slice(0, NEXT_PLANS);
  const newest = sortPieces(library.pieces.values(), 'newest');
  const views = [newest, ...CATEGORIES.map(category => newest.filter(piece => piece.category === category))];
  return [
    ...new Set([
      ...plans.flatMap(plan => planPieces(library, plan)),
      ...views.flatMap(view => view.slice(0, SCREENFUL)),
    ]),
  ];
}
