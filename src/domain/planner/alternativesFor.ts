import type { Piece } from '../model';
import { reviewLook } from './reviewLook';
import { NEVER } from './search/problem';
import type { Bend } from './taste/bends';
import { roleOf } from './taste/roleOf';
import { type Outing, packedIds, type Trip } from './Trip';

export interface Alternative {
  piece: Piece;
  /** The look with it. */
  pieces: Piece[];
  /** Whether the trip takes it along anyway. */
  packed: boolean;
  /** The gravest rule that it would bend. */
  bend: Bend | null;
  /** How much worse the look would be, in the units of taste. */
  loss: number;
}

const HEADWEAR = ['hat', 'cap', 'beanie'];

function canReplace(piece: Piece, old: Piece): boolean {
  if (roleOf(piece) !== roleOf(old)) return false;
  if (roleOf(old) !== 'extra' || piece.type === old.type) return true;
  if (old.category === 'bag') return piece.category === 'bag';
  return HEADWEAR.includes(old.type) && HEADWEAR.includes(piece.type) && Math.abs(piece.warmth - old.warmth) < 2;
}

/**
 * What could take a piece's place in a look or, for null, join it as a layer. Those that bend no rule come first, and
 * among them those that are packed already. Pieces that are out of the question are left out.
 */
export function alternativesFor(trip: Trip, outing: Outing, old: Piece | null): Alternative[] {
  const others = trip.outings.filter(other => other.slot !== outing.slot && other.pieces.length > 0);
  const packed = packedIds({ ...trip, outings: others });
  const before = reviewLook(outing.pieces, outing, others);
  const wasRepeat = before.flaws.some(flaw => flaw.bend === 'repeat');
  // Unpacked pieces of one cut and colour fare alike, and a large wardrobe has many.
  const verdicts = new Map<string, Pick<Alternative, 'bend' | 'loss'> | null>();

  function judge(piece: Piece, pieces: Piece[]) {
    const { cost, flaws } = reviewLook(pieces, outing, others);
    const bend =
      flaws.find(each => each.pieces.includes(piece) || (each.bend === 'repeat' && !wasRepeat))?.bend ?? null;
    return reviewLook([piece], outing, []).cost >= NEVER ? null : { bend, loss: cost - before.cost };
  }

  return trip.choices
    .filter(piece => !outing.pieces.includes(piece) && (old ? canReplace(piece, old) : roleOf(piece) === 'layer'))
    .flatMap(piece => {
      const pieces = old ? outing.pieces.map(each => (each === old ? piece : each)) : [...outing.pieces, piece];
      const key = packed.has(piece.id) ? piece.id : `${piece.type} ${piece.colour} ${piece.warmth} ${piece.formality}`;
      if (!verdicts.has(key)) verdicts.set(key, judge(piece, pieces));
      const verdict = verdicts.get(key);
      return verdict ? { ...verdict, piece, pieces, packed: packed.has(piece.id) } : [];
    })
    .sort((a, b) => {
      if (a.bend || b.bend) return Number(a.bend !== null) - Number(b.bend !== null) || a.loss - b.loss;
      return Number(b.packed) - Number(a.packed) || a.loss - b.loss || a.piece.grams - b.piece.grams;
    });
}
