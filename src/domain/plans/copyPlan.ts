import { addDays, daysBetween, type IsoDate } from '../dates';
import type { Plan, Stamp } from '../model';
import type { PlanForm } from './createPlan';
import { type Dates, revisePlan } from './revisePlan';

/** The same weekdays, next time they are clear of the plan and not past. A trip that has come round before keeps its rhythm. */
export function nextDatesFor({ title, startDate, endDate }: Plan, today: IsoDate, plans: Iterable<Plan> = []): Dates {
  const gaps = [...plans].filter(plan => plan.title === title).map(plan => daysBetween(plan.startDate, startDate));
  const rhythm = gaps.filter(gap => gap > 0 && gap % 7 === 0).sort((a, b) => a - b)[0] ?? 7;
  const shift =
    rhythm * Math.ceil(Math.max(daysBetween(startDate, endDate) + 1, daysBetween(startDate, today)) / rhythm);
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
