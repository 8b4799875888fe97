import { currentLibrary, currentStamp } from '../../../data/library';
import { applyChange, changeBetween } from '../../../domain/change';
import { saveLook } from '../../../domain/looks/saveLook';
import type { Piece, Slot } from '../../../domain/model';
import type { WeatherByDate } from '../../../domain/weather/dayWeather';
import { currentText } from '../../../i18n/locale';
import { tripCheckText } from '../../../i18n/texts/tripCheck';
import { saveChange } from '../../shared/saveChange';

/** Swaps a piece out of each slot, or with no piece adds a layer. Resolves with the first slot that nothing fits. */
export async function mendSlots(
  planId: string,
  slots: Slot[],
  piece: Piece | null,
  weather: WeatherByDate,
): Promise<Slot | null> {
  const { mendLook } = await import('../../../domain/planner/mendLook');
  const before = currentLibrary();
  let library = before;
  let stuck: Slot | null = null;
  for (const { id } of slots) {
    const plan = library.plans.get(planId);
    const slot = plan?.slots.find(each => each.id === id);
    const look = library.looks.get(slot?.lookId ?? '');
    if (!plan || !slot || !look) continue;
    const pieceIds = mendLook(library, plan, slot, weather, piece?.id ?? null);
    if (pieceIds)
      library = applyChange(
        library,
        saveLook(planId, id, { name: look.name, pieceIds, sourceId: look.id })(library, currentStamp()),
      );
    else stuck ??= slot;
  }
  if (library !== before)
    await saveChange(() => changeBetween(before, library), { undo: currentText(tripCheckText).mended });
  return stuck;
}
