import type { Dice } from './Dice';
import type { Shelf, Stock, Wearer } from './layOut';
import { NEVER, PIECE_COST } from './problem';
import type { Changeover } from './Shortlister';
import type { Suitcase } from './Suitcase';

const COVERS = 14;
const SAMPLES = 12;
/** What trying a set again must promise over a new one. */
const RETRY_COST = 200;
/** A clash counts for no more than this, since the rest of the outfit can change too. */
const CLASH_CAP = 50;

/** A wearer, and the shelf from which it now wears the role in question. */
interface Claim {
  wearer: Wearer;
  shelf: Shelf;
}

const keyOf = (anchors: Stock[]) =>
  anchors
    .map(anchor => anchor.id)
    .sort()
    .join();
const suits = (shelf: Shelf, item: Stock) => shelf.costs[item.id]! < shelf.ordinary;

/**
 * Anchors are items that never run out, such as shoes. So much hangs on each that changing one at a time rarely pays.
 * This proposes a whole new set for one role: the best of a few random greedy covers of those who wear that role.
 */
export class AnchorScout {
  private readonly doubts = new Map<string, number>();
  private readonly suitcase: Suitcase;
  private readonly dice: Dice;

  constructor(suitcase: Suitcase, dice: Dice) {
    this.suitcase = suitcase;
    this.dice = dice;
  }

  propose(): Changeover | null {
    const { suitcase, dice } = this;
    const worn = suitcase.open.flatMap(wearer => wearer.outfit ?? []);
    const lasting = [...new Set(worn)].filter(item => item.wears >= suitcase.open.length);
    if (lasting.length === 0) return null;
    const { role } = dice.pick(lasting);
    // Where some must go undressed anyway, it may as well be those for whom one anchor is packed.
    const pool = suitcase.pool[role]!;
    if (pool.length > 1 && suitcase.open.some(wearer => wearer.outfit === null) && dice.fraction() < 0.4) {
      const dropped = dice.pick(pool);
      return { role, anchors: pool.filter(anchor => anchor !== dropped), outsiderFactor: 10_000 };
    }
    const claims = suitcase.open.flatMap((wearer): Claim[] => {
      const item = wearer.outfit?.find(each => each.role === role);
      return item ? [{ wearer, shelf: wearer.shapes.flat().find(shelf => shelf.costs[item.id]! < NEVER)! }] : [];
    });
    const shelves = [...new Set(claims.map(claim => claim.shelf))];
    suitcase.work += 60 * suitcase.open.length;

    let anchors: Stock[] = [];
    let least = Infinity;
    for (let tries = 0; tries < COVERS; tries++) {
      const cover = this.cover(shelves);
      const price = cover.reduce((sum, anchor) => sum + anchor.cost, this.doubts.get(keyOf(cover)) ?? 0);
      const cost = price < least ? claims.reduce((sum, claim) => sum + this.upset(claim, cover), price) : price;
      if (cost < least) [anchors, least] = [cover, cost];
    }
    this.doubt(anchors, RETRY_COST);
    // One more than the fewest can pay, as when second shoes let each dress be worn twice.
    if (dice.fraction() < 0.25) anchors.push(this.widest(dice.pick(shelves), shelves));
    return { role, anchors, outsiderFactor: dice.fraction() < 0.5 ? 0.2 : 3 };
  }

  /** Makes a set less likely to be proposed again. */
  doubt(anchors: Stock[], cost: number): void {
    const key = keyOf(anchors);
    this.doubts.set(key, (this.doubts.get(key) ?? 0) + cost);
  }

  private cover(shelves: Shelf[]): Stock[] {
    const anchors: Stock[] = [];
    for (let left = shelves; left.length > 0;) {
      const served = this.dice.pick(left);
      const anchor = this.widest(served, left);
      anchors.push(anchor);
      left = left.filter(shelf => shelf !== served && !suits(shelf, anchor));
    }
    return anchors;
  }

  /** Of a handful from one shelf, the item that suits about the most shelves. */
  private widest({ ranked }: Shelf, shelves: Shelf[]): Stock {
    const count = Math.min(ranked.length, SAMPLES);
    let best = ranked[0]!;
    let bestReach = 0;
    for (let index = 0; index < count; index++) {
      const item = ranked.length > SAMPLES ? this.dice.pick(ranked) : ranked[index]!;
      let reach = 3 * this.dice.fraction();
      for (let each = 0; each < shelves.length; each++) if (suits(shelves[each]!, item)) reach++;
      if (reach > bestReach) [best, bestReach] = [item, reach];
    }
    this.suitcase.work += 20 + count * (shelves.length + 5);
    return best;
  }

  /** What it costs a wearer to change to the best of the anchors. */
  private upset({ wearer, shelf }: Claim, anchors: Stock[]): number {
    const outfit = wearer.outfit!;
    let least = 50 * PIECE_COST;
    for (let index = 0; index < anchors.length; index++) {
      const anchor = anchors[index]!;
      if (shelf.costs[anchor.id]! >= least) continue;
      let clash = 0;
      for (let place = 0; place < outfit.length; place++) {
        if (outfit[place]!.role !== anchor.role) clash += this.suitcase.clashCost(outfit[place]!, anchor);
      }
      least = Math.min(least, shelf.costs[anchor.id]! + Math.min(clash, CLASH_CAP));
    }
    this.suitcase.work += 8 * anchors.length;
    return least;
  }
}
