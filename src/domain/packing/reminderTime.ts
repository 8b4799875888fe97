import { addDays, toUtc } from '../dates';
import type { Plan } from '../model';

export const REMINDER_HOUR = 19;

/** The evening before a plan begins, by this device's clock, in milliseconds. */
export function reminderTime({ startDate }: Pick<Plan, 'startDate'>): number {
  const eve = toUtc(addDays(startDate, -1));
  return new Date(eve.getUTCFullYear(), eve.getUTCMonth(), eve.getUTCDate(), REMINDER_HOUR).getTime();
}
