import { DAYS_GENERATED_AHEAD } from "@shelftrail/domain/api/schedules";
import { addDays, daysOf, weekdayOf } from "@shelftrail/domain/rules/dates";
import { fallsOn, laterOf } from "@shelftrail/domain/rules/repeating";
import { pointOf } from "@shelftrail/domain/rules/routePlan";
import { loadCompany } from "../accounts/records";
import { statement, type Tx } from "../db/transaction";
import { inEachCompany } from "../jobs/eachCompany";
import type { Job } from "../jobs/job";
import { followAbsences } from "../routes/cover";
import { idsOf, lockRoutes, startPlanning, type Planning } from "../routes/held";
import { slotKey, type Draft, type Slot } from "../routes/plan";
import { createRoutes, saveRoutes } from "../routes/save";
import { loadSetting, type Setting } from "../routes/setting";

const markGenerated = statement(`
  insert into generated_days (date, schedule_id, route_id) select $1, * from unnest($2::uuid[], $3::uuid[])`);

const workedSchedules = (tx: Tx, promoterIds?: string[]) =>
  tx.db
    .selectFrom("schedules")
    .innerJoin("users", "users.id", "promoterId")
    .selectAll("schedules")
    .where("role", "=", "promoter")
    .where("status", "<>", "inactive")
    .where((eb) =>
      eb.and(promoterIds ? [eb("promoterId", "=", eb.fn.any(eb.val(promoterIds)))] : []),
    )
    .orderBy("everyWeeks")
    .orderBy("schedules.id")
    .execute();

/** One draft a promoter: repeating days that fall on the same date share it, the most frequent first. */
function draftsOn(
  date: string,
  due: Awaited<ReturnType<typeof workedSchedules>>,
  setting: Setting,
) {
  const drafts = new Map<string, Draft>();
  for (const { promoterId, startLat, startLon, startTime, stops } of due) {
    const start = pointOf(startLat, startLon);
    const draft = drafts.get(promoterId) ?? { promoterId, date, start, startTime, stops: [] };
    drafts.set(promoterId, { ...draft, stops: [...draft.stops, ...setting.stillUsable(stops)] });
  }
  return [...drafts.values()].filter(({ stops }) => stops.length > 0);
}

interface Reach {
  from?: string;
  to?: string;
  promoterIds?: string[];
}

/** Makes the drafts of repeating days, by default two weeks ahead. Returns how many. */
export async function generate(planning: Planning, reach: Reach = {}): Promise<number> {
  const { tx, today } = planning;
  const { from = today, to = addDays(today, DAYS_GENERATED_AHEAD), promoterIds } = reach;
  const schedules = await workedSchedules(tx, promoterIds);
  if (schedules.length === 0) return 0;
  const [setting, { holidays }] = await Promise.all([loadSetting(tx, schedules), loadCompany(tx)]);
  const created: (Slot & { id: string })[] = [];

  for (const date of daysOf(laterOf(from, today), to)) {
    const weekday = weekdayOf(date);
    const falling = schedules.filter((s) => s.weekday === weekday && fallsOn(s, date));
    if (falling.length === 0 || holidays.includes(date)) continue;
    const earlier = tx.db.selectFrom("generatedDays").select("scheduleId as id");
    const done = new Set(idsOf(await earlier.where("date", "=", date).execute()));
    const due = falling.filter(({ id }) => !done.has(id));
    if (due.length === 0) continue;

    const routes = await createRoutes(planning, draftsOn(date, due, setting), setting);
    const routeOf = new Map(routes.map((route) => [slotKey(route), route.id]));
    const routeIds = due.map(({ promoterId }) => routeOf.get(slotKey({ promoterId, date })));
    await tx.run(markGenerated, [date, idsOf(due), routeIds]);
    for (const { id, promoterId } of routes) created.push({ id, promoterId, date });
  }

  await followAbsences(planning, created);
  return created.length;
}

/** The generated drafts, from today on, that nobody has changed or published. */
export const untouchedDrafts = (tx: Tx, today: string) =>
  tx.db
    .selectFrom("generatedDays")
    .innerJoin("routes", "routes.id", "routeId")
    .select(["routes.id", "routes.date", "scheduleId"])
    .where("generatedDays.date", ">=", today)
    .where("version", "=", 1);

/** Takes generated drafts back as if they had never been made. */
export async function retract(planning: Planning, drafts: readonly { id: string }[]) {
  const routes = await lockRoutes(planning, idsOf(drafts));
  const edits = routes.map((before) => ({ before }));
  await saveRoutes(planning, edits);
  await planning.tx.db
    .deleteFrom("generatedDays")
    .where("date", ">=", planning.today)
    .where((eb) => eb("routeId", "=", eb.fn.any(eb.val(idsOf(routes)))))
    .execute();
}

async function keepAhead(tx: Tx, today: string) {
  const onNewHolidays = untouchedDrafts(tx, today).where("generatedDays.date", "in", (eb) =>
    eb
      .selectFrom("companies")
      .select((company) => company.fn<string>("unnest", ["holidays"]).as("day")),
  );
  const behind = tx.db.selectFrom("schedules").select("id").where("generatedOn", "<", today);
  const work = await Promise.all([onNewHolidays.limit(1).execute(), behind.limit(1).execute()]);
  if (work.flat().length === 0) return;

  const planning = await startPlanning(tx, today);
  await retract(planning, await onNewHolidays.execute());
  await generate(planning);
  await tx.db
    .updateTable("schedules")
    .set({ generatedOn: today })
    .where("generatedOn", "<", today)
    .execute();
  // Two days' grace, since a change of time zone can turn the company's date back.
  await tx.db.deleteFrom("generatedDays").where("date", "<", addDays(today, -2)).execute();
}

export const generateAhead: Job<object> = {
  name: "generate_repeating_days",
  every: "* * * * *",
  run: (_, services) => inEachCompany(services, keepAhead),
};
