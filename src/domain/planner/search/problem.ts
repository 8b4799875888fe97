/**
 * What the search is asked, with no word of taste in it: dress each need at the least total cost.
 * Costs are whole numbers, which an engine without a JIT adds fastest.
 */

/** What packing one more ordinary piece costs. Every other cost is set against this. */
export const PIECE_COST = 1000;

/** The cost of what may not happen. */
export const NEVER = 100_000_000;

export interface Item {
  /** Items that can stand in for one another share a role, counted from 0. */
  role: number;
  /** Items that go with the same things share a style, counted from 0. */
  style: number;
  /** Paid once if it is worn at all. Below zero for an item that ought to be worn. */
  cost: number;
  grams: number;
  /** Wears in one period. */
  wears: number;
  /** Paid at each wear, for each earlier wear. */
  rewearCost: number;
  /** Paid for each pair of neighbouring needs that both wear it. */
  runningCost: number;
}

/** The items, all of one role, that may fill one place in an outfit. Alike needs should share their racks. */
export interface Rack {
  options: readonly { item: number; cost: number }[];
  /** The cost of leaving the place empty. */
  skipCost: number;
}

/** Indexes of items. The first two are its core, by which it counts as a repeat. */
export type Outfit = readonly number[];

export interface Need {
  /** The ways to dress it, each taking one item from every rack. The racks of a shape share no item. */
  shapes: readonly (readonly Rack[])[];
  /** An outfit that is settled already. */
  fixed: Outfit | null;
  /** Wears are counted afresh in each period, counted from 0. */
  period: number;
  /** Indexes of other needs. The relation goes both ways. */
  neighbours: readonly number[];
}

export interface Problem {
  items: readonly Item[];
  needs: readonly Need[];
  /** The cost of two styles in one outfit, the same in either order. */
  clashCost: (style: number, otherStyle: number) => number;
  emptyCost: number;
  /** Paid once for an item's first wear too many, twice for its second, and so on. */
  overwearCost: number;
  /** Paid at each wear of a core, for each earlier wear of it. */
  repeatCost: number;
  /** What the worn items should weigh at most. */
  gramLimit: number;
}

/** An outfit or null for each need. */
export type Answer = readonly (Outfit | null)[];
