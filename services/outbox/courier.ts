import type { ChangeResult } from "@shelftrail/domain/api/sync";
import type { AnsweredVisit } from "@shelftrail/domain/api/visits";
import { problemBody } from "@shelftrail/domain/problem";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { dropCopies } from "./copies";
import {
  FAILURES_BEFORE_FLAG,
  stateOf,
  visitIdOf,
  type ChangeItem,
  type OutboxItem,
  type PhotoItem,
  type Trouble,
} from "./format";
import type { Journal } from "./journal";
import type { OutboxPorts, Reply } from "./ports";
import { confirmedVisit, photoIdIn, readSyncReply } from "./replies";

/** An expired token, a timeout and a rate limit say nothing about the work: it waits. */
const TRY_LATER = [401, 408, 429];
const FILE_REFUSALS = [409, 413, 415, 422];
const PROOFS = 3;

/** `stuck` is a failure that says nothing about other work, which may go on at once. */
export type Outcome = "through" | "setback" | "stuck";

const reasonIn = (reply: Reply | null) => problemBody.safeParse(reply?.body).data?.message;

function troubleOf(reply: Reply | null): Trouble {
  if (!reply) return { cause: "no_reply" };
  const message = reasonIn(reply);
  return { cause: message || reply.status >= 500 ? "server_error" : "foreign_reply", message };
}

const mayBeOvertaken = (item: OutboxItem) =>
  item.kind === "change" && (item.stuck === true || item.trouble?.cause === "blocked");

/** Makes one request at a time and writes down what came of it. */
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

  const countsAsFailure = (reply: Reply | null) =>
    isOnline() && !(reply && TRY_LATER.includes(reply.status));

  async function fail(items: readonly OutboxItem[], reply: Reply | null): Promise<Outcome> {
    if (!countsAsFailure(reply)) return "setback";
    const trouble = troubleOf(reply);
    await journal.inTurn(() =>
      amend(items, (item) => ({ ...item, failures: item.failures + 1, trouble })),
    );
    return "setback";
  }

  async function refuse(refused: OutboxItem, trouble: Trouble): Promise<Outcome> {
    await journal.inTurn(() => amend([refused], (item) => ({ ...item, trouble })));
    return "through";
  }

  async function markStuck(change: ChangeItem, trouble: Trouble): Promise<Outcome> {
    const mark = { stuck: true, failures: FAILURES_BEFORE_FLAG, trouble };
    await journal.inTurn(() => amend([change], (item) => ({ ...item, ...mark })));
    return "stuck";
  }

  /** The visits are stored before their items go, so that a kill in between flips nothing back. */
  async function settle() {
    const at = clock.now().toISOString();
    const judged = journal.all("item").filter(({ id }) => verdicts.has(id));
    const isRefused = ({ id }: OutboxItem) => verdicts.get(id)?.status === "refused";
    const stored = judged.filter((item) => !isRefused(item));
    const storedOf = groupBy(stored, visitIdOf);
    const confirmed = [...new Set([...standing.keys(), ...storedOf.keys()])].flatMap((id) => {
      if (id === null) return [];
      const copies = {
        started: journal.get("started", id),
        confirmed: journal.get("confirmed", id)?.visit,
        replied: standing.get(id),
      };
      const visit = confirmedVisit(copies, storedOf.get(id) ?? []);
      return visit ? { id, at, visit } : [];
    });

    await journal.put("confirmed", confirmed);
    await amend(judged.filter(isRefused), (item) => {
      const { code, message } = verdicts.get(item.id)?.error ?? {};
      return { ...item, trouble: { cause: "refused", code, message } };
    });
    await journal.remove("item", stored);
    verdicts.clear();
    standing.clear();
  }

  function post(batch: readonly ChangeItem[]) {
    // The server may hold open a visit that ended here, and must not refuse a check-in for it.
    const outOfTurn = journal.all("item").some(mayBeOvertaken);
    const changes = batch.map(({ change }) =>
      outOfTurn && change.type === "checkin" ? { ...change, outOfTurn } : change,
    );
    return transport.sendChanges({ sentAt: clock.now().toISOString(), changes }).catch(() => null);
  }

  /** Whether it is this change that fails: time after time an empty batch passes and it does not. */
  async function failsAlone(item: ChangeItem, reply: Reply | null) {
    for (let proofs = 0; proofs < PROOFS; proofs++) {
      if (!readSyncReply(await post([]))) return false;
      const again = await post([item]);
      if (again?.status !== reply?.status || readSyncReply(again)) return false;
    }
    return true;
  }

  /** One change that always fails would otherwise hold up all later work for good. */
  async function failBatch(batch: readonly ChangeItem[], reply: Reply | null) {
    const [first] = batch;
    const trouble = troubleOf(reply);
    if (!countsAsFailure(reply)) return "setback";
    if (first.stuck) return markStuck(first, trouble);
    const lastTry = first.failures + 1 >= FAILURES_BEFORE_FLAG;
    if (!lastTry || !(await failsAlone(first, reply))) return fail(batch, reply);
    // A firewall that dislikes its text will not relent. Our server may, since one that cannot
    // write passes an empty batch too: so the change keeps its place, and is always tried first.
    return trouble.cause === "foreign_reply"
      ? refuse(first, { cause: "blocked" })
      : markStuck(first, trouble);
  }

  async function sendChanges(batch: readonly ChangeItem[]): Promise<Outcome> {
    const reply = await post(batch);
    if (reply?.status === 413 && batch.length > 1)
      return sendChanges(batch.slice(0, Math.ceil(batch.length / 2)));

    const { results = [], visits = [] } = readSyncReply(reply) ?? {};
    const named = new Map(results.map((result) => [result.clientId, result]));
    if (!batch.some(({ id }) => named.has(id))) return failBatch(batch, reply);
    for (const { id } of batch) {
      const verdict = named.get(id);
      if (verdict) verdicts.set(id, verdict);
    }
    for (const visit of visits) standing.set(visit.id, visit);
    // The run settles again at its end, and fails there.
    await journal.inTurn(settle).catch(() => undefined);
    return "through";
  }

  async function confirmPhoto({ id, visitId }: PhotoItem) {
    if (!journal.get("item", id)) return;
    const noted = await journal.put("copy", [{ id, visitId }]).then(
      () => true,
      () => false,
    );
    await journal.remove("item", [{ id }]);
    if (!noted) await files.remove(id);
  }

  async function sendPhoto(photo: PhotoItem, onProgress: (fraction: number) => void) {
    const uri = await files.uriOf(photo.id);
    if (!uri) return refuse(photo, { cause: "file_gone" });

    const reply = await transport.sendPhoto(photo, uri, onProgress).catch(() => null);
    if (photoIdIn(reply) === photo.id) {
      await journal.inTurn(() => confirmPhoto(photo));
      return "through";
    }
    const message = reasonIn(reply);
    return reply && message && FILE_REFUSALS.includes(reply.status)
      ? refuse(photo, { cause: "refused", message })
      : fail([photo], reply);
  }

  return {
    sendChanges,
    sendPhoto,
    /** On a full phone, the photos that were just sent make room for it. */
    settle: () =>
      journal.inTurn(() => settle().catch(() => dropCopies(journal, files).then(settle))),
    /** The items that the server has yet to judge, in order. */
    unsent: () =>
      journal.all("item").filter((item) => stateOf(item) !== "refused" && !verdicts.has(item.id)),
  };
}
