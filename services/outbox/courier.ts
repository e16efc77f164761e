import { uploadMedia } from "@shelftrail/domain/api/media";
import { sync, type ChangeResult } from "@shelftrail/domain/api/sync";
import type { AnsweredVisit } from "@shelftrail/domain/api/visits";
import { problemBody } from "@shelftrail/domain/problem";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import { dropCopies } from "./copies";
import {
  FAILURES_BEFORE_FLAG,
  stateOf,
  type ChangeItem,
  type OutboxItem,
  type PhotoItem,
  type Trouble,
} from "./format";
import type { Journal } from "./journal";
import type { OutboxPorts, Reply } from "./ports";

/** An expired token, a timeout and a rate limit say nothing about the work: it waits. */
const TRY_LATER = [401, 408, 429];
const FILE_REFUSALS = [409, 413, 415, 422];
const PROOFS_OF_BLOCKING = 3;

const reasonIn = (reply: Reply | null) => problemBody.safeParse(reply?.body).data?.message;

function troubleOf(reply: Reply | null): Trouble {
  if (!reply) return { cause: "no_reply" };
  const message = reasonIn(reply);
  return { cause: message || reply.status >= 500 ? "server_error" : "foreign_reply", message };
}

/** Makes one request at a time and writes down what came of it. Each says whether it got through. */
export function createCourier(
  journal: Journal,
  { transport, files, clock, isOnline }: OutboxPorts,
) {
  // What the server said and storage has yet to take, so that a full phone still sends the rest.
  const verdicts = new Map<string, ChangeResult>();
  const standing = new Map<string, AnsweredVisit>();

  /** An item may have been dismissed while its request was under way. */
  const amend = (items: readonly OutboxItem[], edit: (item: OutboxItem) => OutboxItem) =>
    journal.put("item", items.flatMap(({ id }) => journal.get("item", id) ?? []).map(edit));

  async function fail(items: readonly OutboxItem[], reply: Reply | null) {
    if (!isOnline() || (reply && TRY_LATER.includes(reply.status))) return false;
    const trouble = troubleOf(reply);
    await journal.inTurn(() =>
      amend(items, (item) => ({ ...item, failures: item.failures + 1, trouble })),
    );
    return false;
  }

  async function refuse(refused: OutboxItem, trouble: Trouble) {
    await journal.inTurn(() => amend([refused], (item) => ({ ...item, trouble })));
    return true;
  }

  const isUnderWay = (visitId: string) => {
    const confirmed = journal.get("confirmed", visitId);
    return confirmed !== undefined && !isFinished(confirmed.visit);
  };

  /** The visits are stored before their items go, so that a kill in between flips nothing back. */
  async function settle() {
    const at = clock.now().toISOString();
    const newer = [...standing.values()].filter(
      ({ id, revision }) => revision > (journal.get("confirmed", id)?.visit.revision ?? 0),
    );
    await journal.put(
      "confirmed",
      newer.map((visit) => ({ id: visit.id, at, visit })),
    );
    const judged = journal.all("item").filter(({ id }) => verdicts.has(id));
    const isRefused = ({ id }: OutboxItem) => verdicts.get(id)?.status === "refused";
    await amend(judged.filter(isRefused), (item) => ({
      ...item,
      trouble: { cause: "refused", message: verdicts.get(item.id)?.error?.message },
    }));
    await journal.remove(
      "item",
      judged.filter((item) => !isRefused(item)),
    );
    verdicts.clear();
    standing.clear();

    await dropCopies(journal, files, ({ visitId }) => !isUnderWay(visitId));
  }

  function post(batch: readonly ChangeItem[]) {
    const changes = batch.map((item) => item.change);
    return transport.sendChanges({ sentAt: clock.now().toISOString(), changes }).catch(() => null);
  }

  /**
   * Whether this change alone is what fails, as when a firewall dislikes its text: time after time
   * an empty batch passes and it does not. It would otherwise hold up all later work for good.
   */
  async function isBlocked(item: ChangeItem, reply: Reply | null) {
    const lastTry = item.failures + 1 >= FAILURES_BEFORE_FLAG;
    if (!lastTry || !reply || TRY_LATER.includes(reply.status)) return false;
    // A server that cannot write passes an empty batch too, and fails every change alike.
    if (troubleOf(reply).cause !== "foreign_reply") return false;
    for (let proofs = 0; proofs < PROOFS_OF_BLOCKING; proofs++) {
      if (!sync.response.safeParse((await post([]))?.body).success) return false;
      const again = await post([item]);
      if (again?.status !== reply.status || sync.response.safeParse(again.body).success)
        return false;
    }
    return true;
  }

  async function sendChanges(batch: readonly ChangeItem[]): Promise<boolean> {
    const reply = await post(batch);
    if (reply?.status === 413 && batch.length > 1)
      return sendChanges(batch.slice(0, Math.ceil(batch.length / 2)));

    const { results = [], visits = [] } = sync.response.safeParse(reply?.body).data ?? {};
    const named = new Map(results.map((result) => [result.clientId, result]));
    if (!batch.some(({ id }) => named.has(id)))
      return (await isBlocked(batch[0], reply))
        ? refuse(batch[0], { cause: "blocked" })
        : fail(batch, reply);
    for (const { id } of batch) {
      const verdict = named.get(id);
      if (verdict) verdicts.set(id, verdict);
    }
    for (const visit of visits) standing.set(visit.id, visit);
    // The run settles again at its end, when sent photos may have made room, and fails there.
    await journal.inTurn(settle).catch(() => undefined);
    return true;
  }

  async function confirmPhoto({ id, visitId }: PhotoItem) {
    if (!journal.get("item", id)) return;
    const noted = await journal.put("copy", [{ id, visitId }]).then(
      () => true,
      () => false,
    );
    await journal.remove("item", [{ id }]);
    if (!noted || !isUnderWay(visitId)) await files.remove(id);
  }

  async function sendPhoto(photo: PhotoItem, onProgress: (fraction: number) => void) {
    const uri = await files.uriOf(photo.id);
    if (!uri) return refuse(photo, { cause: "file_gone" });

    const reply = await transport.sendPhoto(photo.id, uri, onProgress).catch(() => null);
    if (uploadMedia.response.safeParse(reply?.body).data?.id === photo.id) {
      await journal.inTurn(() => confirmPhoto(photo));
      return true;
    }
    const message = reasonIn(reply);
    return reply && message && FILE_REFUSALS.includes(reply.status)
      ? refuse(photo, { cause: "refused", message })
      : fail([photo], reply);
  }

  return {
    sendChanges,
    sendPhoto,
    settle: () => journal.inTurn(settle),
    /** The items that the server has yet to judge, in order. */
    unsent: () =>
      journal.all("item").filter((item) => stateOf(item) !== "refused" && !verdicts.has(item.id)),
  };
}
