import { eachDay, type IsoDate } from '../dates';
import type { Plan } from '../model';
import { daysWithoutWash } from '../packing/packItem';
import type { Proposal } from './describeLooks';

/** Where clothes run out, the wash days to offer: as far apart as the clothes last, within three to seven days. */
export function washDaysFor(plan: Plan, { looks }: Proposal): { every: number; dates: IsoDate[] } | null {
  const first = looks.find(look => look.flaws.some(flaw => flaw.bend === 'overworn'));
  if (!first) return null;
  const every = Math.max(3, Math.min(7, first.outing.day));
  if (plan.washDates.length > 0 || every >= daysWithoutWash(plan)) return null;
  return {
    every,
    dates: eachDay(plan.startDate, plan.endDate)
      .slice(0, -1)
      .filter((_, day) => (day + 1) % every === 0),
  };
}
