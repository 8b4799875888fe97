import { lookPieces } from '../looks/lookPieces';
import type { Library, Piece, Plan, Slot } from '../model';

export const CARD_PIXELS = 1080;

export const CARD_LAYOUTS = {
  tag: { height: 1350, looks: 4 },
  itinerary: { height: 1920, looks: 7 },
  cover: { height: 1080, looks: 5 },
} as const;
export type CardLayout = keyof typeof CARD_LAYOUTS;

/** Beyond this, pieces get too small to recognise. */
const PIECES_A_PICTURE = 10;

export interface CardLook {
  slot: Slot;
  name: string | null;
  pieces: readonly Piece[];
  /** For a look that takes several pictures: which this is, from 1, and how many there are. */
  part: [number, number] | null;
}

/** As few groups as will do, of nearly equal size, so that the last is never left with one. */
function evenGroups<T>(all: readonly T[], most: number): T[][] {
  const count = Math.ceil(all.length / most);
  const edge = (index: number) => Math.ceil((index * all.length) / count);
  return Array.from({ length: count }, (_, index) => all.slice(edge(index), edge(index + 1)));
}

/** The slots that wear something, in the plan's order. */
export function dressedSlots(wardrobe: Pick<Library, 'pieces' | 'looks'>, plan: Pick<Plan, 'slots'>): CardLook[] {
  return plan.slots.flatMap(slot => {
    const pieces = lookPieces(wardrobe, slot.lookId);
    const name = wardrobe.looks.get(slot.lookId ?? '')?.name ?? null;
    return pieces.length > 0 ? [{ slot, name, pieces, part: null }] : [];
  });
}

/** Spreads looks over as many cards as it takes. No look and no piece is left out. */
export function cardPages(looks: readonly CardLook[], layout: CardLayout): CardLook[][] {
  const pictures = looks.flatMap(look =>
    evenGroups(look.pieces, PIECES_A_PICTURE).map((pieces, index, all): CardLook =>
      all.length === 1 ? look : { ...look, pieces, part: [index + 1, all.length] },
    ),
  );
  return evenGroups(pictures, CARD_LAYOUTS[layout].looks);
}
