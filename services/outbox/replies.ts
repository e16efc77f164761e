import { changeResult } from "@shelftrail/domain/api/sync";
import { tolerant } from "@shelftrail/domain/api/tolerant";
import { answeredVisit, type AnsweredVisit } from "@shelftrail/domain/api/visits";
import { mergeObservations } from "@shelftrail/domain/rules/observations";
import { z } from "zod";
import type { OutboxItem, RecordOf } from "./format";
import type { Reply } from "./ports";
import { layOver, newestOf, observationIn } from "./stop";

const acknowledgement = changeResult.extend({ error: tolerant(changeResult.shape.error) });
const syncReply = z.object({
  results: z.array(acknowledgement.nullable().catch(null)),
  visits: tolerant(z.array(answeredVisit)),
});

/** Each acknowledgement is read by itself, so that nothing else in a newer server's reply can spoil it. */
export function readSyncReply(reply: Reply | null) {
  const read = syncReply.safeParse(reply?.body).data;
  return read && { ...read, results: read.results.filter((result) => result !== null) };
}

const storedPhoto = z.object({ id: z.string() });
export const photoIdIn = (reply: Reply | null) => storedPhoto.safeParse(reply?.body).data?.id;

interface Copies {
  started?: RecordOf<"started">;
  confirmed?: AnsweredVisit;
  replied?: AnsweredVisit;
}

/**
 * A visit once the server has `stored` these items. A reply leaves observations out, and may give no
 * visit that this app can read, so the phone fills in from its own work.
 */
export function confirmedVisit({ started, confirmed, replied }: Copies, stored: OutboxItem[]) {
  let visit = replied;
  if (!visit && started && stored.length > 0) {
    const own = layOver({ ...started, held: newestOf(started.visit, confirmed) }, stored).visit;
    visit = { ...own, revision: own.revision + 1 };
  }
  if (!visit) return undefined;

  const newest = confirmed && confirmed.revision >= visit.revision ? confirmed : visit;
  const observed = stored.flatMap(observationIn);
  if (newest === confirmed && observed.length === 0) return undefined;
  return { ...newest, observations: mergeObservations(confirmed?.observations, observed) };
}
