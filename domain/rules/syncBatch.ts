import { accountInactive, notFound } from "../api/problems";
import {
  change as changeSchema,
  tooManyChanges,
  type Change,
  type ChangeOf,
  type ChangeResult,
  type VisitChange,
} from "../api/sync";
import type { AnsweredVisit } from "../api/visits";
import type { Language } from "../language";
import { LIMITS } from "../limits";
import { defineProblem, Problem } from "../problem";
import { compiled, invalidInput } from "../validation";
import { dayIn, MINUTE_MS } from "./dates";
import { isFinished } from "./routeState";
import type { TemplateSteps } from "./steps";
import { applyChange, barsCheckIn, isOpen, withFlags, type WorkSetting } from "./visitWork";

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

const visitNotYours = defineProblem("visit_not_found", 404, {
  en: "This visit is not on any route of yours.",
  pt: "Esta visita não está em nenhum roteiro seu.",
});

/** One entry of a batch: what was sent, and the change or why it cannot be read. */
export interface SentChange {
  raw: unknown;
  clientId: string | null;
  /** The visit that it names, if it names one, even when the rest cannot be read. */
  visitId: string | null;
  change: Change | Problem;
}

/** A visit of this promoter's that was published at some time. */
interface HeldVisit {
  visit: AnsweredVisit;
  store: WorkSetting["store"];
  /** False once it was cancelled or its route went back to draft. */
  onPlan: boolean;
  /** Templates added or removed since publication, which the phone may or may not have shown. */
  editedTemplateIds: readonly string[];
}

/** What the server holds when a batch arrives. */
export interface BatchSetting {
  now: Date;
  /** The phone's clock at sending. Only an outbox gives it; a single call does not. */
  sentAt?: string;
  timezone: string;
  deactivatedAt: string | null;
  /** Those of the batch's client ids that were applied before. */
  ledger: readonly string[];
  /** The visits that the batch names, and the promoter's open one. */
  visits: readonly HeldVisit[];
  /** Of those visits' templates: the current versions, and those that changes or answers cite. */
  templates: readonly TemplateSteps[];
  /** Those of the named documents that the promoter may have read. */
  documentIds: readonly string[];
  /** Those of the cited photos that the promoter has uploaded. */
  mediaIds: readonly string[];
}

interface Verdict {
  sent: SentChange;
  outcome: "applied" | "duplicate" | Problem;
}

export interface JudgedBatch {
  verdicts: Verdict[];
  /** Every held visit as it now stands. An unchanged one is the same object as before. */
  visits: Map<string, AnsweredVisit>;
  reads: ChangeOf<"read">[];
}

function textAt(raw: unknown, key: string): string | null {
  const value =
    typeof raw === "object" && raw !== null ? (raw as Record<string, unknown>)[key] : null;
  return typeof value === "string" ? value : null;
}

export function readBatch(changes: readonly unknown[]): SentChange[] {
  if (changes.length > LIMITS.changesPerSync) throw tooManyChanges();
  const schema = compiled(changeSchema);
  return changes.map((raw) => {
    const parsed = schema.safeParse(raw, { reportInput: true });
    return {
      raw,
      clientId: textAt(raw, "clientId"),
      visitId: textAt(raw, "visitId")?.toLowerCase() ?? null,
      change: parsed.success ? parsed.data : invalidInput(parsed.error.issues),
    };
  });
}

const beganAt = ({ checkInAt }: AnsweredVisit) => Date.parse(checkInAt ?? "");

/** Folds a promoter's changes, in order, over what the server holds. */
export function judgeBatch(batch: readonly SentChange[], setting: BatchSetting): JudgedBatch {
  const ledger = new Set(setting.ledger);
  const held = new Map(setting.visits.map((entry) => [entry.visit.id, entry]));
  const visits = new Map(setting.visits.map(({ visit }) => [visit.id, visit]));
  const reads: ChangeOf<"read">[] = [];
  const lastDay = setting.deactivatedAt && dayIn(setting.timezone, setting.deactivatedAt);
  const leaveOpen = (visit: AnsweredVisit) => visits.set(visit.id, withFlags(visit, "left_open"));

  function work(change: VisitChange) {
    const entry = held.get(change.visitId);
    const before = visits.get(change.visitId);
    if (!entry || !before) throw visitNotYours();
    if (lastDay && before.date > lastDay) throw accountInactive();

    const open = change.type === "checkin" ? [...visits.values()].find(isOpen) : undefined;
    // The sweep cannot have seen a visit that was left open while the phone was offline.
    const overnight =
      open !== undefined && !barsCheckIn(open, before, dayIn(setting.timezone, setting.now));
    const outOfTurn = change.type === "checkin" && change.outOfTurn === true;
    const after = applyChange(before, change, {
      store: entry.store,
      templates: templatesShown(change, { ...entry, visit: before }, setting.templates),
      mediaIds: setting.mediaIds,
      anotherOpen: open !== undefined && !overnight && !outOfTurn,
    });
    if (after === before) return;
    const received = onReceipt(after, change, entry.onPlan, setting);
    visits.set(after.id, received);
    if (open) leaveOpen(overnight || beganAt(open) <= beganAt(received) ? open : received);
  }

  function judge({ change }: SentChange): Verdict["outcome"] {
    if (change instanceof Problem) return change;
    if (ledger.has(change.clientId)) return "duplicate";
    try {
      if (change.type !== "read") work(change);
      else if (setting.documentIds.includes(change.documentId)) reads.push(change);
      else return notFound();
    } catch (error) {
      if (error instanceof Problem) return error;
      throw error;
    }
    ledger.add(change.clientId);
    return "applied";
  }

  const verdicts = batch.map((sent) => {
    const outcome = judge(sent);
    // An outbox has moved on since its check-out, so a refusal must not block the day's later visits.
    if (outcome instanceof Problem && setting.sentAt && textAt(sent.raw, "type") === "checkout") {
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

/** The template versions by which a change is judged: those that the phone showed. */
function templatesShown(
  change: VisitChange,
  { visit, editedTemplateIds }: HeldVisit,
  known: readonly TemplateSteps[],
): TemplateSteps[] {
  const everOnStop = known.filter(
    ({ id }) => visit.templateIds.includes(id) || editedTemplateIds.includes(id),
  );
  if (change.type !== "checkout") return everOnStop;

  const shown = change.templateVersions;
  const counts = (id: string) =>
    shown && editedTemplateIds.includes(id) ? id in shown : visit.templateIds.includes(id);
  return [...new Set(everOnStop.map(({ id }) => id))].filter(counts).map((id) => {
    const versions = everOnStop.filter((template) => template.id === id);
    const cited =
      shown?.[id] ?? visit.answers.find((answer) => answer.templateId === id)?.templateVersion;
    return (
      versions.find(({ version }) => version === cited) ??
      versions.reduce((newest, next) => (next.version > newest.version ? next : newest))
    );
  });
}

/** Adds what only the server knows about a change that it has just applied. */
function onReceipt(
  visit: AnsweredVisit,
  change: VisitChange,
  onPlan: boolean,
  setting: BatchSetting,
) {
  const { now, sentAt, timezone } = setting;
  const at = Date.parse(change.type === "answer" ? change.answeredAt : change.at);
  const workDay = dayIn(timezone, at);
  const clockWrong =
    (sentAt !== undefined && Math.abs(Date.parse(sentAt) - now.getTime()) > CLOCK_TOLERANCE_MS) ||
    at - now.getTime() > CLOCK_TOLERANCE_MS ||
    workDay < visit.date ||
    (change.type === "checkout" && at < Date.parse(visit.checkInAt ?? change.at));

  let received = visit;
  if (change.type === "checkin") received = { ...visit, checkInReceivedAt: now.toISOString() };
  if (isFinished(visit)) {
    received = { ...visit, endReceivedAt: now.toISOString() };
    // It was ended on its own day after all; only the news was late.
    if (workDay <= visit.date) received.flags = visit.flags.filter((flag) => flag !== "left_open");
  }
  return withFlags(
    received,
    clockWrong && "clock_wrong",
    visit.date < dayIn(timezone, now) && !received.flags.includes("left_open") && "synced_late",
    !onPlan && "off_plan",
    setting.deactivatedAt !== null && "after_deactivation",
  );
}
