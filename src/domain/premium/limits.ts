import type { IsoDate } from '../dates';
import type { Library, Plan } from '../model';
import { isActive } from '../plans/planOrder';

export const FREE_LIMITS = { plans: 2, pieces: 40 } as const;
export type Limited = keyof typeof FREE_LIMITS;

export const countsAsPlan = (plan: Plan, today: IsoDate): boolean => !plan.isSample && isActive(plan, today);

/** Samples and past plans never count. */
export function usedOf(kind: Limited, library: Library, today: IsoDate): number {
  if (kind === 'pieces') return [...library.pieces.values()].filter(piece => !piece.isSample).length;
  return [...library.plans.values()].filter(plan => countsAsPlan(plan, today)).length;
}

/** How many more the free tier takes. Each limit stands on its own. */
export function freeRoom(kind: Limited, library: Library, today: IsoDate): number {
  return Math.max(0, FREE_LIMITS[kind] - usedOf(kind, library, today));
}
