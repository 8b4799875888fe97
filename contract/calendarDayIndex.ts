// Apart from the schemas, so that the app can start without loading zod.

/** Where a `YYYY-MM-DD` date lies in the arrays of `typicalWeather`: 0 is 1 January, 59 is 29 February. */
export function calendarDayIndex(date: string): number {
  return (Date.parse(`2000${date.slice(4)}`) - Date.parse('2000-01-01')) / 86_400_000;
}
