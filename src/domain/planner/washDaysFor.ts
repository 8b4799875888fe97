import { eachDay, type IsoDate } from '../dates';
import type { Plan } from '../model';
import { daysWithoutWash } from '../packing/packItem';
import type { Proposal } from './describeLooks';

/** Where clothes run out or the bag is too heavy, wash days to offer: as far apart as the clothes last, within a week. */
export function washDaysFor(plan: Plan, { looks, grams }: Proposal): { every: number; dates: IsoDate[] } | null {
  const first = looks.find(look => look.flaws.some(flaw => flaw.bend === 'overworn'));
  if (!first && grams <= (plan.bagLimitGrams ?? Infinity)) return null;
  const every = Math.max(3, Math.min(7, first?.outing.day ?? 7));
  if (plan.washDates.length > 0 || every >= daysWithoutWash(plan)) return null;
  return {
    every,
    dates: eachDay(plan.startDate, plan.endDate)
      .slice(0, -1)
      .filter((_, day) => (day + 1) % every === 0),
  };
}
