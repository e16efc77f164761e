import { accountInactive } from "../api/problems";
import {
  change as changeSchema,
  tooManyChanges,
  type Change,
  type ChangeOf,
  type ChangeResult,
  type VisitChange,
} from "../api/sync";
import { DAYS_CACHED_AHEAD, OWN_STORE_DAYS } from "../api/today";
import type { AnsweredVisit } from "../api/visits";
import type { Language } from "../language";
import { LIMITS } from "../limits";
import { defineProblem, Problem } from "../problem";
import { compiled, invalidInput } from "../validation";
import { dayIn, daysBetween } from "./dates";
import { withFlags, type PinnedStore } from "./flags";
import { byServerClock, onReceipt, type Receipt } from "./syncReceipt";
import {
  checkListed,
  templatesShown,
  versionOf,
  withProductCounts,
  type CitedProduct,
  type SteadyList,
} from "./syncShown";
import type { TaskTemplate } from "./tasks";
import { unplannedVisit } from "./visitBlanks";
import { applyChange, barsCheckIn, isOpen, unknownTask, type VisitContext } from "./visitWork";

/** Once an outbox has sent such a change, it has moved on to other visits. */
export const isLeaving = (type: unknown) =>
  type === "checkout" || type === "skip" || type === "undo_checkin";

const visitNotYours = defineProblem("visit_not_found", 404, {
  en: "This visit is not on any route of yours.",
  pt: "Esta visita não está em nenhum roteiro seu.",
});

const unplannedOff = defineProblem("unplanned_off", 403, {
  en: "Your company does not allow unplanned visits.",
  pt: "Sua empresa não permite visitas não planejadas.",
});

const storeNotYours = defineProblem("store_not_yours", 404, {
  en: `This store has not been on your routes in the last ${OWN_STORE_DAYS} days.`,
  pt: `Esta loja não esteve nos seus roteiros nos últimos ${OWN_STORE_DAYS} dias.`,
});

/** One entry of a batch: what was sent, and the change or why it cannot be read. */
export interface SentChange {
  raw: unknown;
  clientId: string | null;
  /** The visit that it names, if it names one, even when the rest cannot be read. */
  visitId: string | null;
  change: Change | Problem;
}

/** A visit of this promoter's that was published at some time, or that they added. */
interface HeldVisit {
  visit: AnsweredVisit;
  store: PinnedStore;
  /** Templates added or removed since publication, which the phone may or may not have shown. */
  editedTemplateIds: readonly string[];
  steadyLists?: readonly SteadyList[];
}

/** What decides whether a check-in may add a visit. */
export interface UnplannedFacts {
  promoterId: string;
  /** How long ago the company turned unplanned visits off. One begun before that still counts. */
  forbiddenForMs: number | null;
  /** Those of the named stores that were ever on the promoter's routes, with the latest such day. */
  stores: readonly (PinnedStore & { id: string; lastOnRoute: string })[];
  /** Those of the named visit ids that are in use. */
  takenIds: readonly string[];
}

/** What the server holds when a batch arrives. */
export interface HeldRecords extends Pick<VisitContext, "photos"> {
  /** Those of the batch's client ids that were applied before. */
  ledger: readonly string[];
  /** The visits that the batch names, and the promoter's open one. */
  visits: readonly HeldVisit[];
  /** Of those visits' templates: the current versions, and those that changes or stored work cite. */
  templates: readonly TaskTemplate[];
  /** Those of the cited products that the company has. */
  products?: readonly CitedProduct[];
  /** Needed only when a check-in names a store. */
  unplanned?: UnplannedFacts;
}

interface Verdict {
  sent: SentChange;
  outcome: "applied" | "duplicate" | Problem;
}

export interface JudgedBatch {
  verdicts: Verdict[];
  /** Every held or added visit as it now stands. An unchanged one is the same object as before. */
  visits: Map<string, AnsweredVisit>;
  reads: ChangeOf<"read">[];
}

function textAt(raw: unknown, key: string): string | null {
  const value =
    typeof raw === "object" && raw !== null ? (raw as Record<string, unknown>)[key] : null;
  return typeof value === "string" ? value : null;
}

export function readChange(raw: unknown): SentChange {
  const parsed = compiled(changeSchema).safeParse(raw, { reportInput: true });
  return {
    raw,
    clientId: textAt(raw, "clientId"),
    visitId: textAt(raw, "visitId")?.toLowerCase() ?? null,
    change: parsed.success ? parsed.data : invalidInput(parsed.error.issues),
  };
}

export function readBatch(changes: readonly unknown[]): SentChange[] {
  if (changes.length > LIMITS.changesPerSync) throw tooManyChanges();
  return changes.map(readChange);
}

const beganAt = ({ checkInAt }: AnsweredVisit) => Date.parse(checkInAt ?? "");

function addedBy(change: VisitChange, records: HeldRecords, receipt: Receipt): HeldVisit {
  const { unplanned } = records;
  if (change.type !== "checkin" || !change.storeId || !unplanned) throw visitNotYours();
  const { visitId: id, storeId } = change;
  if (unplanned.takenIds.includes(id)) throw visitNotYours();
  const began = byServerClock(change.at, receipt);
  const { forbiddenForMs } = unplanned;
  if (forbiddenForMs !== null && +receipt.now - began <= forbiddenForMs) throw unplannedOff();

  const date = dayIn(receipt.timezone, began);
  const store = unplanned.stores.find((own) => own.id === storeId);
  // The phone's list of stores may be as old as its plan.
  if (!store || daysBetween(store.lastOnRoute, date) > OWN_STORE_DAYS + DAYS_CACHED_AHEAD)
    throw storeNotYours();
  const ids = [...new Set(change.templateIds)];
  const templates = ids.flatMap((templateId) => versionOf(records.templates, templateId) ?? []);
  if (templates.length < ids.length) throw unknownTask();

  const visit = unplannedVisit({ id, promoterId: unplanned.promoterId, date, storeId }, templates);
  return { visit, store, editedTemplateIds: [] };
}

/** Folds a promoter's changes, in order, over what the server holds. */
export function judgeBatch(
  batch: readonly SentChange[],
  records: HeldRecords,
  receipt: Receipt,
): JudgedBatch {
  const { timezone, now, deactivatedAt } = receipt;
  const ledger = new Set(records.ledger);
  const held = new Map(records.visits.map((entry) => [entry.visit.id, entry]));
  const visits = new Map(records.visits.map(({ visit }) => [visit.id, visit]));
  const reads: ChangeOf<"read">[] = [];
  const lastDay = deactivatedAt && dayIn(timezone, deactivatedAt);
  const leaveOpen = (visit: AnsweredVisit) => visits.set(visit.id, withFlags(visit, "left_open"));

  function work(change: VisitChange) {
    const entry = held.get(change.visitId) ?? addedBy(change, records, receipt);
    const before = visits.get(change.visitId) ?? entry.visit;
    if (lastDay && before.date > lastDay) throw accountInactive();

    const open = change.type === "checkin" ? [...visits.values()].find(isOpen) : undefined;
    // The sweep cannot have seen a visit that was left open while the phone was offline.
    const overnight = open !== undefined && !barsCheckIn(open, before, dayIn(timezone, now));
    const outOfTurn = change.type === "checkin" && change.outOfTurn === true;
    const templates = templatesShown(change, before, entry.editedTemplateIds, records.templates);
    const after = applyChange(before, withProductCounts(change, templates, entry.steadyLists), {
      store: entry.store,
      templates,
      photos: records.photos,
      anotherOpen: open !== undefined && !overnight && !outOfTurn,
    });
    if (change.type === "product") checkListed(change, templates, records.products);
    if (after === before) return;
    const received = onReceipt(after, change, receipt);
    held.set(after.id, entry);
    visits.set(after.id, received);
    if (open) leaveOpen(overnight || beganAt(open) <= beganAt(received) ? open : received);
  }

  function judge({ change }: SentChange): Verdict["outcome"] {
    if (change instanceof Problem) return change;
    if (ledger.has(change.clientId)) return "duplicate";
    try {
      if (change.type === "read") reads.push(change);
      else work(change);
    } catch (error) {
      if (error instanceof Problem) return error;
      throw error;
    }
    ledger.add(change.clientId);
    return "applied";
  }

  const verdicts = batch.map((sent) => {
    const outcome = judge(sent);
    // So that the refusal does not block the day's later visits.
    if (outcome instanceof Problem && receipt.sentAt && isLeaving(textAt(sent.raw, "type"))) {
      const visit = visits.get(sent.visitId ?? "");
      if (visit && isOpen(visit)) leaveOpen(visit);
    }
    return { sent, outcome };
  });
  return { verdicts, visits, reads };
}

export const resultOf = (
  { sent: { clientId }, outcome }: Verdict,
  language: Language,
): ChangeResult =>
  outcome instanceof Problem
    ? { clientId, status: "refused", error: outcome.toBody(language) }
    : { clientId, status: outcome };
