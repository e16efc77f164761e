import { Random } from "../random";
import { CLOSED_COST, costOf, lastWaitOf, metresOf, type DayMatrix } from "./dayMatrix";
import { DraftOrder } from "./draftOrder";
import { Ruin } from "./ruin";

/** Temperatures and prices are in average legs, so that they suit a walk and a day's drive alike. */
const HOT = 1.2;
const COLD = 0.15;
const FIRST_PRICE_AN_HOUR = 3;
/** The price rises while the order is late and falls while it is not, to keep it near the edge. */
const PRICE_RISE = 1.03;
const PRICE_FALL = 1 / 1.01;
/** The search ends early once so many rounds have each found the same best order. */
const ENOUGH_AGREEING = 8;
const FILL_WAITS_CHANCE = 0.5;
const EVERY_STOP = -1;

/**
 * Local search by ruin and recreate. Each round anneals on its own, the first from the given
 * order and the others from scratch, and the best order that any of them passed through wins.
 */
export function improveOrder(
  day: DayMatrix,
  first: number[],
  rounds: number,
  steps: number,
): number[] {
  if (first.length < 2) return first;
  const search = new Search(day, first);
  for (let round = 0, agreeing = 0; round < rounds && agreeing < ENOUGH_AGREEING; round++) {
    const known = search.bestCost;
    const found = search.anneal(round, steps);
    if (found <= known) agreeing = found < known ? 1 : agreeing + 1;
  }
  return search.best;
}

class Search {
  bestCost: number;
  private readonly averageLeg: number;
  private readonly mayWait: boolean;
  private readonly random = new Random();
  private readonly draft: DraftOrder;
  private readonly ruin: Ruin;

  constructor(
    private readonly day: DayMatrix,
    public best: number[],
  ) {
    this.bestCost = costOf(day, best);
    this.averageLeg = 1 + metresOf(day, best) / best.length;
    this.mayWait = day.waitPrice > 0 && lastWaitOf(day) > day.departure;
    this.draft = new DraftOrder(day, this.random);
    this.ruin = new Ruin(day, this.random);
  }

  /** Gives the cost of the best order that this round found. */
  anneal(round: number, steps: number): number {
    const { draft, random, averageLeg } = this;
    const current = { order: Int32Array.from(this.best), cost: Infinity, secondsLate: 0 };
    const trial = current.order.slice();
    // Where the hours cannot all be kept, being least late is not the same as missing fewest.
    draft.strict = this.bestCost >= CLOSED_COST && round % 3 > 0;
    draft.price = draft.strict ? CLOSED_COST : (FIRST_PRICE_AN_HOUR * averageLeg) / 3600;
    const cooling = (COLD / HOT) ** (1 / steps);
    let found = Infinity;
    let temperature = HOT * averageLeg;

    for (let step = 0; step < steps; step++, temperature *= cooling) {
      if (!draft.strict) draft.price *= current.secondsLate > 0 ? PRICE_RISE : PRICE_FALL;
      const limit =
        current.cost + draft.price * current.secondsLate + random.tolerance(temperature);
      trial.set(current.order);
      const out = step === 0 && round > 0 ? EVERY_STOP : this.ruin.strike(trial);
      draft.fillsWaits = this.mayWait && random.chance(FILL_WAITS_CHANCE);
      if (!this.recreate(draft.load(trial, out), limit)) continue;
      const cost = draft.baseCost + draft.waitCost;
      if (draft.secondsLate === 0 && cost < found) found = Math.min(found, this.judge());
      if (cost + draft.price * draft.secondsLate >= limit) continue;
      current.order.set(draft.stops);
      current.cost = cost;
      current.secondsLate = draft.secondsLate;
    }
    return found;
  }

  /** Gives the draft's true cost, and keeps it if it is the best so far. */
  private judge(): number {
    const cost = costOf(this.day, this.draft.stops);
    if (cost < this.bestCost) [this.best, this.bestCost] = [[...this.draft.stops], cost];
    return cost;
  }

  /** Puts stops back in random order, and gives up once the cost has passed the limit. */
  private recreate(stops: number[], limit: number): boolean {
    for (const stop of this.random.shuffle(stops)) {
      if (this.draft.costSoFar >= limit) return false;
      this.draft.insert(stop);
    }
    return true;
  }
}
