import { Semaphore } from "async-mutex";

/**
 * Lets work of a `total` cost run at once in this process, and at most `each` of it for one company.
 * So one company's flood waits in its own queue, and another company passes it.
 */
export function fairGate({ total, each }: { total: number; each: number }) {
  const shared = new Semaphore(total);
  const queues = new Map<string, { own: Semaphore; length: number }>();
  let waiting = 0;

  async function run<Result>(companyId: string, work: () => Promise<Result>, cost = 1) {
    const weight = Math.min(Math.max(1, Math.ceil(cost)), each);
    const queue = queues.get(companyId) ?? { own: new Semaphore(each), length: 0 };
    queues.set(companyId, queue);
    queue.length++;
    waiting++;
    function start() {
      waiting--;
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
