import { filled, layOut, type Stock, type Wearer } from './layOut';
import { PIECE_COST, type Answer, type Problem } from './problem';

/** Being over the weight limit at all costs five pieces, and each further 250 g one more. */
const OVERWEIGHT_COST = 5 * PIECE_COST;
const OVERWEIGHT_GRAM_COST = 4;

interface Saved {
  cost: number;
  outfits: Pick<Wearer, 'outfit' | 'ownCost'>[];
}

/** Who wears what, and what it all costs. */
export class Suitcase {
  readonly problem: Problem;
  /** The needs that the search may dress. */
  readonly open: Wearer[];
  /** By role: what is packed, and what was packed when the present move began. */
  readonly pool: Stock[][];
  /** The steps that the search has taken: a clock that runs alike on every device. */
  work = 0;
  private readonly wearers: Wearer[];
  private readonly noCores: number[];
  private readonly noClashes: number[];
  private sum: number;
  private grams = 0;
  /** The worth of the wears that packed items have left. */
  slack = 0;
  /** By role: how many outfits begin with it. */
  readonly leads: number[];

  constructor(problem: Problem) {
    const { stock, wearers } = layOut(problem);
    this.problem = problem;
    this.wearers = wearers;
    this.open = wearers.filter((wearer, index) => !problem.needs[index]!.fixed && wearer.shapes.length > 0);
    this.pool = filled(1 + stock.reduce((most, item) => Math.max(most, item.role), 0), 0).map(() => []);
    this.leads = filled(this.pool.length, 0);
    this.noCores = filled(stock.length, 0);
    this.noClashes = filled(1 + stock.reduce((most, item) => Math.max(most, item.style), 0), -1);
    this.sum = problem.emptyCost * wearers.length;
    problem.needs.forEach(
      ({ fixed }, index) =>
        fixed &&
        this.dress(
          wearers[index]!,
          fixed.map(id => stock[id]!),
          0,
        ),
    );
  }

  get cost(): number {
    return this.sum + this.overweightCost(this.grams);
  }

  /** What packing an item would add to the cost. */
  packingCost(item: Stock): number {
    const grams = this.grams + item.grams;
    return grams > this.problem.gramLimit
      ? item.cost + this.overweightCost(grams) - this.overweightCost(this.grams)
      : item.cost;
  }

  /** What one more wear of a packed item would add to the cost. */
  wearingCost(item: Stock, wearer: Wearer): number {
    const tooMany = item.usesByPeriod[wearer.period]! + 1 - item.wears;
    let cost = item.rewearCost * item.uses + (tooMany > 0 ? tooMany * this.problem.overwearCost : 0);
    if (item.runningCost > 0) {
      const { neighbours } = wearer;
      this.work += 2 + 2 * neighbours.length;
      for (let index = 0; index < neighbours.length; index++) {
        if (neighbours[index]!.outfit?.includes(item)) cost += item.runningCost;
      }
    }
    return cost;
  }

  clashCost(item: Stock, other: Stock): number {
    const clashes = (item.clashes ??= this.noClashes.slice());
    const known = clashes[other.style]!;
    return known >= 0 ? known : (clashes[other.style] = this.problem.clashCost(item.style, other.style));
  }

  /** Lets every outfit consider an item. */
  offer(item: Stock): void {
    if (!item.pooled) this.pool[item.role]!.push(item);
    item.pooled = true;
  }

  dress(wearer: Wearer, outfit: Stock[], ownCost: number): void {
    let added = ownCost - this.problem.emptyCost;
    for (let index = 0; index < outfit.length; index++) {
      const item = outfit[index]!;
      if (item.uses > 0) {
        added += this.wearingCost(item, wearer);
      } else {
        added += item.cost;
        this.grams += item.grams;
        if (item.share > 0) this.slack += item.cost;
        if (!item.pooled) this.offer(item);
      }
      this.slack -= item.share;
      item.uses++;
      item.usesByPeriod[wearer.period]!++;
    }
    if (outfit.length > 1)
      added += this.problem.repeatCost * (outfit[0]!.coreUses ??= this.noCores.slice())[outfit[1]!.id]!++;
    this.leads[outfit[0]!.role]!++;
    this.sum += added;
    wearer.outfit = outfit;
    wearer.ownCost = ownCost;
  }

  undress(wearer: Wearer): void {
    const { outfit } = wearer;
    if (outfit === null) return;
    wearer.outfit = null;
    let saved = wearer.ownCost - this.problem.emptyCost;
    for (let index = 0; index < outfit.length; index++) {
      const item = outfit[index]!;
      this.slack += item.share;
      item.uses--;
      item.usesByPeriod[wearer.period]!--;
      if (item.uses > 0) {
        saved += this.wearingCost(item, wearer);
      } else {
        saved += item.cost;
        this.grams -= item.grams;
        if (item.share > 0) this.slack -= item.cost;
      }
    }
    if (outfit.length > 1) saved += this.problem.repeatCost * --outfit[0]!.coreUses![outfit[1]!.id]!;
    this.leads[outfit[0]!.role]!--;
    this.sum -= saved;
  }

  /** Takes out of the pool what nobody wears any more. */
  tidy(): void {
    for (let role = 0; role < this.pool.length; role++) {
      const items = this.pool[role]!;
      for (let index = items.length - 1; index >= 0; index--) {
        if (items[index]!.uses > 0) continue;
        items[index]!.pooled = false;
        items[index] = items[items.length - 1]!;
        items.pop();
      }
    }
  }

  save(): Saved {
    this.work += 3 * this.open.length;
    return { cost: this.cost, outfits: this.open.map(({ outfit, ownCost }) => ({ outfit, ownCost })) };
  }

  restore({ outfits }: Saved): void {
    this.open.forEach(wearer => this.undress(wearer));
    outfits.forEach(({ outfit, ownCost }, index) => outfit && this.dress(this.open[index]!, outfit, ownCost));
    this.tidy();
  }

  answer(): Answer {
    return this.wearers.map(wearer => wearer.outfit && wearer.outfit.map(item => item.id));
  }

  private overweightCost(grams: number): number {
    const over = grams - this.problem.gramLimit;
    return over > 0 ? OVERWEIGHT_COST + over * OVERWEIGHT_GRAM_COST : 0;
  }
}
