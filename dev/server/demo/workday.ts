import { randomUUID } from "node:crypto";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { sync } from "@shelftrail/domain/api/sync";
import { getToday, type Today } from "@shelftrail/domain/api/today";
import { LIMITS } from "@shelftrail/domain/limits";
import { expectedMinute } from "@shelftrail/domain/rules/attention";
import { DAY_MS, instantIn, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { inBatches } from "../../../server/jobs/batches";
import { DEMO_ZONE } from "./agency";
import { fillIn } from "./answers";
import { cropped, shelfPhoto } from "./artwork";
import { SKIP_REASONS } from "./catalogue";
import { chance, pick } from "./chance";
import type { Player } from "./stage";

/** As a share of the stop's planned minutes. */
const LATEST_ARRIVAL = 0.12;

export const DOUBTS = ["photo_reused", "photo_old", "short_visit", "left_far"] as const;

interface Manner {
  /** The last ones, which are not visited. */
  stopsLeft: number;
  /** Lost after the first stop. */
  delayMin: number;
  photoShare: number;
  /** What the day's last visit gives the office to look into. */
  doubt?: (typeof DOUBTS)[number];
}

interface Day {
  promoter: Player;
  held: Today;
  now: string;
  /** The photos taken so far. */
  gallery: Buffer[];
}

async function changesOf(
  visit: Today["otherVisits"][number],
  { promoter, held, now, gallery }: Day,
  timeAt: (share: number) => string,
  { photoShare, doubt }: Manner,
) {
  const luck = doubt ? 0.5 : chance(visit.id);
  const store = held.stores.find(({ id }) => id === visit.storeId);
  if (!store || luck < 0.03)
    return [{ type: "skip", at: timeAt(0), reason: pick(SKIP_REASONS, visit.id) }];

  const fix = (astray: number) => ({
    lat: store.lat + astray,
    lon: store.lon,
    accuracyM: Math.round(6 + luck * 20),
  });
  const arrival = luck * LATEST_ARRIVAL;
  const stay = doubt === "short_visit" ? 0.1 : 0.72 + chance(visit.id, "stay") * 0.16;
  const changes: object[] = [
    { type: "checkin", at: timeAt(arrival), ...fix(luck > 0.95 ? 0.0035 : (luck - 0.5) * 0.001) },
  ];
  if (timeAt(arrival + stay) > now) return changes;

  const answeredAt = timeAt(arrival + stay * 0.7);
  async function takePhoto(seed: string) {
    const earlier = doubt === "photo_reused" && gallery.splice(0).at(0);
    const photo = await (earlier ? cropped(earlier) : shelfPhoto(seed));
    const age = doubt === "photo_old" ? 6 * DAY_MS : 0;
    if (!doubt) gallery.push(photo);
    const { id } = await promoter.upload(uploadMedia, photo, {
      takenAt: new Date(Date.parse(answeredAt) - age).toISOString(),
      source: earlier || age ? "gallery" : "camera",
    });
    return id;
  }
  for (const template of held.templates.filter(({ id }) => visit.templateIds.includes(id))) {
    const given = await fillIn(template, { promoter, visit, store, photoShare, takePhoto });
    changes.push(...given.map((answer) => ({ ...answer, answeredAt })));
  }
  const leaving = fix(doubt === "left_far" ? 0.03 : 0.0002);
  return [...changes, { type: "checkout", at: timeAt(arrival + stay), ...leaving }];
}

/** Works the route of the day that `now` is in, as a phone would, as far as its plan has come. */
export async function workDay(promoter: Player, now: Date, manner: Manner) {
  const held = await promoter.call(getToday);
  const route = held.routes.find(({ date }) => date === held.date);
  if (!route) return;
  const worked = route.visits.slice(0, route.visits.length - manner.stopsLeft);
  const midnight = instantIn(DEMO_ZONE, held.date).getTime();

  const day: Day = { promoter, held, now: now.toISOString(), gallery: [] };
  const changes = [];
  for (const [index, visit] of worked.entries()) {
    const hours = held.stores.find(({ id }) => id === visit.storeId)?.hours ?? null;
    const start = expectedMinute({ ...visit, hours }, route) + (index > 0 ? manner.delayMin : 0);
    const timeAt = (share: number) =>
      new Date(midnight + (start + share * visit.plannedMin) * MINUTE_MS).toISOString();
    if (timeAt(LATEST_ARRIVAL) > day.now) break;
    const doubt = visit === worked.at(-1) ? manner.doubt : undefined;
    const made = await changesOf(visit, day, timeAt, { ...manner, doubt });
    changes.push(
      ...made.map((change) => ({ ...change, clientId: randomUUID(), visitId: visit.id })),
    );
  }
  for (const batch of inBatches(changes, LIMITS.changesPerSync))
    await promoter.call(sync, { body: { sentAt: now.toISOString(), changes: batch } });
}
