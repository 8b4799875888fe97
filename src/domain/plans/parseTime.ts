const TIME = /^(\d{1,2})(?:[:.,h ]?(\d\d))?\s*(?:h|uhr|([ap])\.?\s?m?\.?)?$/;

/** Reads "18:30", "18.30", "18h30", "1830", "18 Uhr" or "6:30 pm" as `HH:MM`. Null if it is no time. */
export function parseTime(text: string): string | null {
  const [, hourText, minutes = '00', half] =
    TIME.exec(text.trim().toLowerCase().replace(/\s+/g, ' ').replace(' h ', 'h')) ?? [];
  let hour = Number(hourText);
  if (half && (hour < 1 || hour > 12)) return null;
  if (half) hour = (hour % 12) + (half === 'p' ? 12 : 0);
  return hour <= 23 && Number(minutes) <= 59 ? `${String(hour).padStart(2, '0')}:${minutes}` : null;
}
