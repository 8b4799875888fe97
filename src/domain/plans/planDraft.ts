import { addDays } from '../dates';
import type { Place, Plan, Stop } from '../model';
import type { PlanForm } from './createPlan';
import { type Dates, dayCount, shiftBetween } from './revisePlan';
import { fitStops } from './stops';

/** Plan Editor's state: a form whose dates may be still unchosen. */
export type PlanDraft = Omit<PlanForm, keyof Dates> & { dates: Dates | null };

export const BLANK_DRAFT: PlanDraft = {
  kind: 'trip',
  title: '',
  occasion: 'vacation',
  note: '',
  stops: [],
  dates: null,
};

export function draftOf({ kind, title, occasion, note, stops, startDate, endDate }: Plan): PlanDraft {
  return { kind, title, occasion, note, stops, dates: { startDate, endDate } };
}

export const hasTooManyStops = ({ stops, dates }: PlanDraft): boolean =>
  dates !== null && stops.length > dayCount(dates);

function spread(stops: readonly Stop[], dates: Dates): Stop[] {
  return stops.map((stop, index) => ({
    ...stop,
    startDate: addDays(dates.startDate, Math.round((index * dayCount(dates)) / stops.length)),
  }));
}

/** Stops share the days evenly until the user has given one a date. */
function isSpread({ stops, dates }: PlanDraft): boolean {
  return !dates || spread(stops, dates).every((stop, index) => stop.startDate === stops[index]?.startDate);
}

function arrange(draft: PlanDraft, stops: readonly Stop[], dates: Dates | null): PlanDraft {
  if (!dates) return { ...draft, stops };
  const even = isSpread(draft) || stops.length > dayCount(dates);
  return { ...draft, dates, stops: even ? spread(stops, dates) : fitStops(stops, dates.startDate, dates.endDate) };
}

export function withDates(draft: PlanDraft, dates: Dates): PlanDraft {
  if (!draft.dates) return arrange(draft, draft.stops, dates);
  const shift = shiftBetween(draft.dates, dates);
  const stops = draft.stops.map(stop => ({ ...stop, startDate: addDays(stop.startDate, shift) }));
  if (stops.length > dayCount(dates)) return arrange(draft, stops, dates);
  // Days that remain keep their place, as they keep their looks.
  return {
    ...draft,
    dates,
    stops: hasTooManyStops(draft) ? spread(stops, dates) : fitStops(stops, dates.startDate, dates.endDate),
  };
}

export function withStop(draft: PlanDraft, id: string, place: Place): PlanDraft {
  if (draft.stops.some(stop => stop.id === id))
    return { ...draft, stops: draft.stops.map(stop => (stop.id === id ? { ...stop, ...place } : stop)) };
  return arrange(draft, [...draft.stops, { ...place, id, startDate: draft.dates?.endDate ?? '' }], draft.dates);
}

export function withoutStop(draft: PlanDraft, id: string): PlanDraft {
  return arrange(
    draft,
    draft.stops.filter(stop => stop.id !== id),
    draft.dates,
  );
}

export function withArrival(draft: PlanDraft, id: string, startDate: string): PlanDraft {
  const stops = draft.stops.map(stop => (stop.id === id ? { ...stop, startDate } : stop));
  return draft.dates ? { ...draft, stops: fitStops(stops, draft.dates.startDate, draft.dates.endDate) } : draft;
}
