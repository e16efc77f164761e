import { unavailable } from "@shelftrail/domain/api/problems";
import { Semaphore } from "async-mutex";

interface Limits {
  total: number;
  each: number;
  /** Work that has waited longer is not started, since whoever asked for it has gone. */
  patienceMs?: number;
}

/**
 * Lets work of a `total` cost run at once in this process, and at most `each` of it for one company.
 * So one company's flood waits in its own queue, and another company passes it.
 */
export function fairGate({ total, each, patienceMs = Infinity }: Limits) {
  const shared = new Semaphore(total);
  const queues = new Map<string, { own: Semaphore; length: number }>();
  let waiting = 0;

  async function run<Result>(companyId: string, work: () => Promise<Result>, cost = 1) {
    const weight = Math.min(Math.max(1, Math.ceil(cost)), each);
    const queue = queues.get(companyId) ?? { own: new Semaphore(each), length: 0 };
    queues.set(companyId, queue);
    queue.length++;
    waiting++;
    const since = performance.now();
    function start() {
      waiting--;
      if (performance.now() - since > patienceMs) throw unavailable();
      return work();
    }
    try {
      return await queue.own.runExclusive(() => shared.runExclusive(start, weight), weight);
    } finally {
      if (--queue.length === 0) queues.delete(companyId);
    }
  }

  return { run, waiting: () => waiting };
}

/** For work that can take hundreds of megabytes, such as reading a sheet or decoding a large picture. */
export const memoryHungry = fairGate({ total: 2, each: 1 });
