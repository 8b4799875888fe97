import { compare } from '../compare';
import type { IsoDate } from '../dates';
import type { Plan } from '../model';

export const isActive = (plan: Pick<Plan, 'endDate'>, today: IsoDate): boolean => plan.endDate >= today;

export const isUnderWay = (plan: Pick<Plan, 'startDate' | 'endDate'>, today: IsoDate): boolean =>
  plan.startDate <= today && isActive(plan, today);

/** Plans under way, then upcoming ones from the nearest; past ones from the latest. */
export function orderPlans(plans: Iterable<Plan>, today: IsoDate): { active: Plan[]; past: Plan[] } {
  const sorted = [...plans].sort((a, b) => compare(a.startDate, b.startDate) || compare(a.createdAt, b.createdAt));
  return {
    active: sorted.filter(plan => isActive(plan, today)),
    past: sorted.filter(plan => !isActive(plan, today)).reverse(),
  };
}
