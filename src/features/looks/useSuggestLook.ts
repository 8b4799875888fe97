import { useEffect, useRef } from 'react';
import { currentLibrary } from '../../data/library';
import { usePlanWeather } from '../../data/weather/usePlanWeather';
import type { Piece, Plan, Slot } from '../../domain/model';
import { runInSlices } from '../shared/runInSlices';

type Suggestion = { pieceIds: string[] } | { missing: string };

/** Each call gives another look for the slot, or a sentence on what is missing. A later call, or leaving, drops it. */
export function useSuggestLook(plan: Plan, slot: Slot): () => Promise<Suggestion> {
  const { byDate } = usePlanWeather(plan);
  const shown = useRef<(readonly Piece[])[]>([]);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  return async () => {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const [{ suggestLook }, { tripOf }, { missingWords }] = await Promise.all([
      import('../../domain/planner/suggestLook'),
      import('../../domain/planner/Trip'),
      import('../../i18n/texts/missing'),
    ]);
    const trip = tripOf(currentLibrary(), plan, byDate);
    const result = await runInSlices(suggestLook(trip, slot.id, shown.current), signal);
    if ('what' in result) return { missing: missingWords(result) };
    shown.current.push(result);
    return { pieceIds: result.map(piece => piece.id) };
  };
}
