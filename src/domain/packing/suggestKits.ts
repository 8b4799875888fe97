import { HOT_FROM } from '../looks/hints';
import type { Library, Plan } from '../model';
import type { GarmentType } from '../wardrobe/garments';
import { isWet, type WeatherByDate } from '../weather/dayWeather';
import { extrasOf } from './editList';
import { type BuiltInKit, kitItems } from './kits';
import { pieceUses } from './pieceUses';
import { type PresetNames, thingFinder } from './things';

const COLD_DAY_BELOW = 10;
const FROST = 0;
const SWIMWEAR: (GarmentType | undefined)[] = ['swimsuit', 'swimShorts'];

/** The kits that this plan's occasion and weather call for, the most particular first, less those already answered. */
export function suggestKits(
  wardrobe: Pick<Library, 'pieces' | 'looks'>,
  plan: Plan,
  weather: WeatherByDate,
  names: PresetNames,
): BuiltInKit[] {
  const days = [...weather.values()];
  const overnight = plan.endDate > plan.startDate;
  const isHoliday = plan.occasion === 'vacation' || plan.occasion === 'getaway';
  const swims = [...pieceUses(wardrobe, plan).keys()].some(id => SWIMWEAR.includes(wardrobe.pieces.get(id)?.type));
  const wanted: Record<BuiltInKit, boolean> = {
    daily: overnight,
    rain: days.some(isWet),
    cold: days.some(({ high, low }) => (high !== null && high < COLD_DAY_BELOW) || (low !== null && low <= FROST)),
    beach: swims || (isHoliday && days.some(({ high }) => high !== null && high >= HOT_FROM)),
    business: plan.occasion === 'business',
    toiletries: overnight,
    documents: overnight || plan.kind === 'trip',
    electronics: overnight,
  };
  const onList = thingFinder(extrasOf(plan), names);
  return (Object.keys(wanted) as BuiltInKit[]).filter(
    kit => wanted[kit] && !plan.declined.includes(kit) && !kitItems(kit).every(onList),
  );
}
