import { randomUUID } from "node:crypto";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { sync, type Change } from "@shelftrail/domain/api/sync";
import type { Step } from "@shelftrail/domain/api/templates";
import { getToday, type Today } from "@shelftrail/domain/api/today";
import type { AnswerValue, Visit } from "@shelftrail/domain/api/visits";
import { instantIn, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { DEMO_ZONE } from "./agency";
import { shelfPhoto } from "./artwork";
import { NOTES, SKIP_REASONS } from "./catalogue";
import { chance, pick } from "./chance";
import type { Player } from "./stage";

const STOP_EVERY_MS = 62 * MINUTE_MS;
const PHOTOS_EACH = [0, 1, 2, 3, 4, 5];
const uploaded = new Map<string, string>();

async function valueFor(step: Step, promoter: Player, seed: string): Promise<AnswerValue> {
  if (step.type === "checkbox") return true;
  if (step.type === "number") return pick([18.9, 19.49, 19.9, 21.5, 22.9], seed);
  if (step.type !== "photo") return pick(step.options ?? NOTES, seed);

  const key = `${promoter.id} ${pick(PHOTOS_EACH, seed)}`;
  const id = uploaded.get(key) ?? (await promoter.upload(uploadMedia, await shelfPhoto(key))).id;
  uploaded.set(key, id);
  return [id];
}

async function changesOf(
  visit: Visit,
  held: Today,
  promoter: Player,
  timeAt: (share: number) => string,
  stayIn: boolean,
) {
  const about = () => ({ clientId: randomUUID(), visitId: visit.id });
  const luck = chance(visit.id);
  const store = held.stores.find(({ id }) => id === visit.storeId);
  if (!store || luck < 0.03)
    return [{ ...about(), type: "skip", at: timeAt(0), reason: pick(SKIP_REASONS, visit.id) }];

  const astray = luck > 0.95 ? 0.0035 : (luck - 0.5) * 0.001;
  const changes: Change[] = [
    {
      ...about(),
      type: "checkin",
      at: timeAt(luck * 0.15),
      lat: store.lat + astray,
      lon: store.lon,
      accuracyM: Math.round(6 + luck * 20),
    },
  ];
  if (stayIn) return changes;

  for (const { id: templateId, version: templateVersion, steps } of held.templates) {
    for (const step of visit.templateIds.includes(templateId) ? steps : []) {
      const seed = visit.id + step.id;
      if (!step.required && chance(seed, "answered") < 0.5) continue;
      const value = await valueFor(step, promoter, seed);
      changes.push({
        ...about(),
        type: "answer",
        answeredAt: timeAt(0.4),
        templateId,
        templateVersion,
        stepId: step.id,
        value,
      });
    }
  }
  return [
    ...changes,
    { ...about(), type: "checkout", at: timeAt(0.55 + chance(visit.id, "stay") * 0.3) },
  ];
}

/** Works the route of the day that `now` is in, as a phone would: all of it, or about half. */
export async function workDay(promoter: Player, now: Date, extent: "whole" | "half") {
  const held = await promoter.call(getToday);
  const visits = held.routes.find(({ date }) => date === held.date)?.visits ?? [];
  const seed = promoter.email + held.date;
  const worked = visits.slice(
    0,
    extent === "half" ? pick([2, 3, 4], seed) : chance(seed) < 0.25 ? -1 : undefined,
  );

  // From eight o'clock, or squeezed into what there has been of the day.
  const midnight = instantIn(DEMO_ZONE, held.date).getTime();
  const stopMs = Math.min(STOP_EVERY_MS, (now.getTime() - midnight) / worked.length);
  const start = Math.min(
    instantIn(DEMO_ZONE, held.date, "08:10").getTime(),
    now.getTime() - stopMs * worked.length,
  );

  const changes = [];
  for (const [index, visit] of worked.entries()) {
    const timeAt = (share: number) => new Date(start + (index + share) * stopMs).toISOString();
    const stayIn = extent === "half" && index === 3;
    changes.push(...(await changesOf(visit, held, promoter, timeAt, stayIn)));
  }
  await promoter.call(sync, { body: { sentAt: now.toISOString(), changes } });
}
