import { addDays, daysBetween, type IsoDate } from '../dates';
import type { Plan, Stamp } from '../model';
import type { PlanForm } from './createPlan';
import { type Dates, revisePlan } from './revisePlan';

/** The same weekdays in the first week that is free of the plan and not in the past. */
export function nextDatesFor({ startDate, endDate }: Dates, today: IsoDate): Dates {
  const shift = 7 * Math.ceil(Math.max(daysBetween(startDate, endDate) + 1, daysBetween(startDate, today)) / 7);
  return { startDate: addDays(startDate, shift), endDate: addDays(endDate, shift) };
}

/** The same looks and list on new dates, with nothing packed and no guess at the weather. */
export function copyPlan(original: Plan, form: PlanForm, stamp: Stamp): Plan {
  const { plan } = revisePlan(original, form, stamp);
  const renew = <T extends { id: string }>(each: T) => ({ ...each, id: stamp.newId() });
  return {
    ...renew(plan),
    stops: plan.stops.map(renew),
    slots: plan.slots.map(renew),
    items: plan.items.filter(item => item.state === 'listed').map(item => ({ ...renew(item), packed: false })),
    expectations: [],
    isSample: false,
    createdAt: stamp.now,
  };
}
