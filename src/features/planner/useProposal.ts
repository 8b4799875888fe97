import { startTransition, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { Piece } from '../../domain/model';
import type { Looks } from '../../domain/planner/acceptLooks';
import { describeLooks, type Proposal } from '../../domain/planner/describeLooks';
import { planLooks, type Request } from '../../domain/planner/planLooks';
import { shunning } from '../../domain/planner/suggestLook';
import type { Variety } from '../../domain/planner/toProblem';
import type { Trip } from '../../domain/planner/Trip';
import { runInSlices } from '../shared/runInSlices';

/** A first answer is shown only if the final one takes longer than this, so that quick devices draw the looks once. */
const PATIENCE_MS = 45;
/** For each wear of a top from the last proposal: enough to change the looks, too little to make them worse. */
const ANOTHER_COST = 320;

type Asked = Omit<Request, 'locked'>;

interface Answered {
  trip: Trip;
  asked: Asked;
  looks: Looks;
  isFinal: boolean;
}

export interface ProposalState {
  /** Null until the first answer. */
  shown: (Answered & { proposal: Proposal }) | null;
  working: boolean;
  variety: Variety;
  locked: ReadonlySet<string>;
  setVariety: (variety: Variety) => void;
  tryAnother: () => void;
  setLock: (slotId: string, isLocked: boolean) => void;
  /** Changes one look, and locks it. */
  replace: (slotId: string, pieces: readonly Piece[]) => void;
}

/** Plans the trip, again whenever it or the user's wishes change, and holds still while `paused`. */
export function useProposal(trip: Trip, paused: boolean): ProposalState {
  const [asked, setAsked] = useState<Asked>({ variety: 'balanced', seed: 0, shunned: new Map() });
  const [answered, setAnswered] = useState<Answered | null>(null);
  const [locked, setLocked] = useState<ReadonlySet<string>>(new Set());
  const [failure, setFailure] = useState<Error | null>(null);
  const isSearching = useRef(false);
  const working = !paused && !(answered?.isFinal && answered.trip === trip && answered.asked === asked);

  // A lock gives way when one of its pieces is left at home.
  const keptLooks = useEffectEvent((): { kept: Looks; lost: string[] } => {
    const canKeep = (pieces: readonly Piece[]) => pieces.every(piece => trip.choices.includes(piece));
    const kept = new Map(
      [...(answered?.looks ?? [])].filter(([slotId, pieces]) => locked.has(slotId) && canKeep(pieces)),
    );
    return { kept, lost: [...locked].filter(slotId => !kept.has(slotId)) };
  });

  useEffect(() => {
    if (!working) return;
    const control = new AbortController();
    const { kept, lost } = keptLooks();
    isSearching.current = true;
    // As a transition, drawing the looks gives way to taps.
    const show = (looks: Looks, isFinal: boolean) =>
      startTransition(() => {
        setAnswered({ trip, asked, looks, isFinal });
        if (lost.length > 0) setLocked(ids => new Set([...ids].filter(slotId => !lost.includes(slotId))));
      });
    const due = Date.now() + PATIENCE_MS;
    let first: Looks | null = null;
    runInSlices(planLooks(trip, { ...asked, locked: kept }), control.signal, looks => {
      first ??= looks;
      if (!first || Date.now() < due) return;
      show(first, false);
      first = null;
    }).then(looks => show(looks, true), setFailure);
    return () => {
      isSearching.current = false;
      control.abort();
    };
  }, [trip, asked, working]);

  const shown = useMemo(
    () => answered && { ...answered, proposal: describeLooks(answered.trip, answered.looks) },
    [answered],
  );

  const setLock = useCallback((slotId: string, isLocked: boolean) => {
    setLocked(ids => new Set(isLocked ? [...ids, slotId] : [...ids].filter(id => id !== slotId)));
    // The search under way knows nothing of this lock.
    if (isSearching.current) setAsked(before => ({ ...before }));
  }, []);
  if (failure) throw failure;

  return {
    shown,
    working,
    locked,
    variety: asked.variety,
    setVariety: variety => setAsked(variety === asked.variety ? asked : { ...asked, variety }),
    tryAnother() {
      const unlocked = [...(answered?.looks ?? [])].flatMap(([slotId, pieces]) => (locked.has(slotId) ? [] : [pieces]));
      setAsked({
        ...asked,
        seed: asked.seed + 1,
        shunned: shunning(unlocked, unlocked.length > 1 ? ANOTHER_COST : 4 * ANOTHER_COST),
      });
    },
    setLock,
    replace(slotId, pieces) {
      setAnswered(answered && { ...answered, looks: new Map(answered.looks).set(slotId, pieces) });
      setLock(slotId, true);
    },
  };
}
