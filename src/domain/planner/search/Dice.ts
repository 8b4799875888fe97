export const TABLE_MASK = 2047;

/** Seeded chance, so that the same question always gets the same answer. */
export class Dice {
  /** Numbers from 0 to 255 for inner loops, which cannot afford a call for each. */
  readonly table: number[] = [];
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 0x9e3779b1) || 1;
    while (this.table.length <= TABLE_MASK) this.table.push(this.below(256));
  }

  /** From 0 up to, but not including, 1 (xorshift32). */
  fraction(): number {
    let x = this.state;
    x ^= x << 13;
    x ^= x >>> 17;
    x ^= x << 5;
    this.state = x;
    return (x >>> 0) / 4294967296;
  }

  below(limit: number): number {
    return (this.fraction() * limit) | 0;
  }

  pick<T>(list: readonly T[]): T {
    return list[(this.fraction() * list.length) | 0]!;
  }

  shuffle(list: unknown[]): void {
    for (let index = list.length - 1; index > 0; index--) {
      const other = this.below(index + 1);
      const moved = list[index];
      list[index] = list[other];
      list[other] = moved;
    }
  }
}
