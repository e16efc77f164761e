/** Marsaglia's xorshift from a fixed seed, so that the same input always gives the same plan. */
export class Random {
  private state: number;

  constructor(seed = 0) {
    this.state = 0x2545f491 ^ Math.imul(seed, 0x9e3779b8);
  }

  /** Above 0 and below 1. */
  fraction(): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
  }

  /** A whole number from `least` through `most`. */
  between(least: number, most: number): number {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  oneOf<Item>(items: ArrayLike<Item>): Item {
    return items[this.between(0, items.length - 1)];
  }

  /** In place. */
  shuffle<Item>(items: Item[]): Item[] {
    for (let last = items.length - 1; last > 0; last--) {
      const drawn = this.between(0, last);
      const item = items[drawn];
      items[drawn] = items[last];
      items[last] = item;
    }
    return items;
  }

  /** How much worse a change may be and still be kept, in annealing at this temperature. */
  tolerance(temperature: number): number {
    return -temperature * Math.log(this.fraction());
  }
}
