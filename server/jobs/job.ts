import { statement, type Tx } from "../db/transaction";
import type { Services } from "../services";

export interface JobContext extends Services {
  /** Aborted when the process is stopping. */
  signal: AbortSignal;
  /** The same each time that one queued job is tried. */
  jobId: string;
}

/** Work that runs outside a request. A job that throws is tried again with backoff. */
export interface Job<Payload> {
  name: string;
  /** A crontab pattern. Such a job also runs at start, and once however many processes there are. */
  every?: string;
  /**
   * Marks work of seconds or minutes, which has slots of its own so that no mail waits for it.
   * Each company runs one job of a lane at a time.
   */
  lane?: "imports" | "solving" | "photos" | "upkeep";
  maxAttempts?: number;
  /** Lower runs first; 0 by default. */
  priority?: number;
  run(payload: Payload, context: JobContext): Promise<void>;
}

const addJobs = statement(
  "select enqueue_job($1, payload, $3, $4, $5, $6, $7) from json_array_elements($2) payload",
);

/** Queues one run for each payload, if and when the transaction commits. */
export async function enqueue<Payload>(
  tx: Tx,
  job: Job<Payload>,
  payloads: readonly Payload[],
  /** A waiting job with the same `key` is replaced. */
  { delayMs = 0, key }: { delayMs?: number; key?: string } = {},
): Promise<void> {
  if (payloads.length === 0) return;
  const runAt = delayMs ? new Date(Date.now() + delayMs) : null;
  await tx.run(addJobs, [
    job.name,
    JSON.stringify(payloads),
    runAt,
    key,
    job.maxAttempts,
    job.priority,
    job.lane && `${job.lane} ${tx.companyId}`,
  ]);
}
