import type { Piece } from '../../model';

export const ROLES = ['top', 'bottom', 'dress', 'shoes', 'layer', 'extra'] as const;
export type Role = (typeof ROLES)[number];

/** The part that a piece plays in a look. A cardigan is a layer; swimwear and sleepwear count among the extras. */
export function roleOf({ category, isLayer }: Piece): Role {
  if (category === 'bottom' || category === 'dress' || category === 'shoes') return category;
  if (isLayer) return 'layer';
  return category === 'top' ? 'top' : 'extra';
}

/** A look's pieces with its core first: a top and a bottom, or a dress and shoes. */
export function inDressingOrder(pieces: readonly Piece[]): Piece[] {
  return [...pieces].sort((a, b) => ROLES.indexOf(roleOf(a)) - ROLES.indexOf(roleOf(b)));
}
