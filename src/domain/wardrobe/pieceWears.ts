import type { IsoDate } from '../dates';
import type { Library, Plan } from '../model';
import { orderPlans } from '../plans/planOrder';

type Outfits = Pick<Library, 'looks' | 'plans'>;

/** Distinct looks, whether or not a plan uses them. */
export function countLooksUsing(looks: Library['looks'], pieceIds: readonly string[]): number {
  const wanted = new Set(pieceIds);
  return [...looks.values()].filter(look => look.pieceIds.some(id => wanted.has(id))).length;
}

const wornIn = (looks: Library['looks'], lookId: string | null) => (lookId && looks.get(lookId)?.pieceIds) || [];

/** The last day before today for which each piece was planned. Nobody wore the sample trip. */
export function lastWornDates({ looks, plans }: Outfits, today: IsoDate): Map<string, IsoDate> {
  const dates = new Map<string, IsoDate>();
  for (const plan of plans.values())
    for (const { date, lookId } of plan.isSample ? [] : plan.slots)
      for (const id of date < today ? wornIn(looks, lookId) : []) if (date > (dates.get(id) ?? '')) dates.set(id, date);
  return dates;
}

export interface Planned {
  plan: Plan;
  /** From today on. Empty for a spare, which is packed without a look. */
  dates: IsoDate[];
}

export function plannedWears({ looks, plans }: Outfits, pieceId: string, today: IsoDate): Planned[] {
  return orderPlans(plans.values(), today).active.flatMap(plan => {
    const slots = plan.slots.filter(slot => slot.date >= today && wornIn(looks, slot.lookId).includes(pieceId));
    const isSpare = plan.items.some(item => item.pieceId === pieceId && item.manual);
    return slots.length > 0 || isSpare ? [{ plan, dates: [...new Set(slots.map(slot => slot.date))] }] : [];
  });
}
