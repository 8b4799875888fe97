import { useMemo } from 'react';
import { useLooks, usePieces } from '../../data/library';
import { planPieces } from '../../domain/looks/lookPieces';
import type { Library, Piece, Plan } from '../../domain/model';
import { packingProgress } from '../../domain/packing/packingProgress';

interface PlanContents {
  wardrobe: Pick<Library, 'pieces' | 'looks'>;
  pieces: Piece[];
  progress: ReturnType<typeof packingProgress>;
}

/** What a plan wears and how much of it is packed. */
export function usePlanContents(plan: Plan): PlanContents {
  const [allPieces, looks] = [usePieces(), useLooks()];
  const wardrobe = useMemo(() => ({ pieces: allPieces, looks }), [allPieces, looks]);
  const { slots } = plan;
  const pieces = useMemo(() => planPieces(wardrobe, { slots }), [wardrobe, slots]);
  return { wardrobe, pieces, progress: packingProgress(wardrobe, plan) };
}
