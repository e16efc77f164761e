import { closeException, listExceptions } from "@shelftrail/domain/api/exceptions";
import { optimizeRoute } from "@shelftrail/domain/api/optimize";
import { createRoute, listRoutes, publishRoute } from "@shelftrail/domain/api/routes";
import { DAYS_GENERATED_AHEAD } from "@shelftrail/domain/api/schedules";
import {
  addDays,
  dayIn,
  daysOf,
  instantIn,
  MINUTE_MS,
  mondayOf,
  weekdayOf,
} from "@shelftrail/domain/rules/dates";
import { monthOf } from "@shelftrail/domain/rules/periods";
import { DEMO_TEAM } from "../../logins";
import { loadDemoRoads } from "../demoRoads";
import { loadDemoStreets } from "../demoStreets";
import { DEMO_ZONE, foundAgency } from "./agency";
import { chance } from "./chance";
import { openStage, type Player, type Stage } from "./stage";
import { DEMO_PROMOTERS } from "./territory";
import { loadWeek } from "./week";
import { DOUBTS, workDay } from "./workday";

const DAYS_OF_HISTORY = 14;
const DAYS_AHEAD = 2;

/** The first promoter on the sign-in screen, who always has stops left to try the app with. */
const isTriedOut = ({ email }: Player) => email === DEMO_PROMOTERS[0].email;

/** The last start that was over an hour ago, so that such a day is under way and on time. */
const recentStart = (date: string) =>
  ["08:00", "09:00", "10:00", "11:00", "12:00"].findLast(
    (time) => +instantIn(DEMO_ZONE, date, time) < Date.now() - 60 * MINUTE_MS,
  );

async function publish(admin: Player, params: { id: string }) {
  await admin.call(optimizeRoute, { params, body: { keepHours: true } });
  await admin.call(publishRoute, { params });
}

/** So that there is something to see on any day, a Sunday is worked like a Saturday. */
async function planDay({ admin, promoters, week }: Crew, date: string) {
  for (const promoter of promoters) {
    const stops = week.stopsOf(promoter, Math.min(weekdayOf(date), 6));
    if (stops.length === 0) continue;
    const startsLate = isTriedOut(promoter) && date === dayIn(DEMO_ZONE, Date.now());
    const body = {
      promoterId: promoter.id,
      date,
      stops,
      startTime: startsLate ? recentStart(date) : undefined,
    };
    await publish(admin, await admin.call(createRoute, { body }));
  }
}

async function closeExceptions(admin: Player) {
  for (const { id } of (await admin.call(listExceptions)).items) {
    await admin.call(closeException, {
      params: { id },
      body: { note: "Checked with the promoter." },
    });
  }
}

async function gather(stage: Stage) {
  // Whoever was deactivated, or given another password, sits out.
  const enter = (email: string) => stage.enter(email).catch(() => null);
  const admin = await enter(DEMO_TEAM[0].email);
  const entered = await Promise.all(DEMO_PROMOTERS.map(({ email }) => enter(email)));
  const promoters = entered.filter((player) => player !== null);
  return admin && { stage, admin, promoters, week: await loadWeek(admin) };
}

type Crew = NonNullable<Awaited<ReturnType<typeof gather>>>;

/**
 * Publishes a day that has no route, or only untouched drafts for the whole team, and works it if
 * nobody has, so it changes nothing of yours.
 */
async function liveDay(crew: Crew, date: string, today: string) {
  const { stage, admin, promoters } = crew;
  if (weekdayOf(date) === 7 && date !== today) return;
  stage.clock.set(date < today ? instantIn(DEMO_ZONE, date, "19:00") : Date.now());
  const { items: routes } = await admin.call(listRoutes, { query: { date } });
  if (routes.length === 0) await planDay(crew, date);
  const untouched = routes.filter(({ status, version }) => status === "draft" && version === 1);
  if (untouched.length === DEMO_PROMOTERS.length)
    for (const draft of untouched) await publish(admin, draft);
  if (date > today || routes.some(({ status }) => status === "in_progress" || status === "done"))
    return;

  const lastWorkDay = addDays(today, weekdayOf(today) === 1 ? -2 : -1);
  await Promise.all(
    promoters.map((promoter, index) =>
      workDay(promoter, stage.clock.now(), {
        stopsLeft:
          date < today ? Number(chance(promoter.email, date) < 0.12) : isTriedOut(promoter) ? 2 : 0,
        delayMin: date === today && promoter === promoters.at(-1) ? 90 : 0,
        photoShare: date < lastWorkDay ? 0.06 : 1,
        doubt: date === lastWorkDay ? DOUBTS[index - 2] : undefined,
      }),
    ),
  );
  if (date < lastWorkDay) await closeExceptions(admin);
}

/** Founds the agency in time for two promoters to give last month a week of work. */
async function begin(stage: Stage, allFrom: string, today: string) {
  const [founded] = [allFrom, mondayOf(addDays(monthOf(today).from, -7))].sort();
  stage.clock.set(instantIn(DEMO_ZONE, founded, "07:00"));
  await foundAgency(stage);
  const crew = (await gather(stage))!;
  const pioneers = crew.promoters.slice(0, 2);
  await crew.week.sign(pioneers, founded);
  await crew.week.sign(crew.promoters.slice(2), allFrom);
  await crew.week.signNewClient(mondayOf(addDays(today, DAYS_AHEAD)));
  for (const date of daysOf(founded, addDays(allFrom, -1)))
    await liveDay({ ...crew, promoters: pioneers }, date, today);
  return crew;
}

export async function seedDemo(environment: Record<string, string>) {
  const stage = await openStage(environment);
  try {
    const today = dayIn(DEMO_ZONE, Date.now());
    await loadDemoStreets(stage.database);
    await loadDemoRoads(stage.database);
    const founding = (await stage.database.privileged.companies()).length === 0;
    const first = addDays(today, -DAYS_OF_HISTORY);
    const crew = await (founding ? begin(stage, first, today) : gather(stage));
    if (!crew) return;
    for (const date of daysOf(first, addDays(today, DAYS_AHEAD))) await liveDay(crew, date, today);
    if (founding)
      await crew.week.repeat(
        crew.promoters,
        addDays(today, DAYS_AHEAD + 1),
        addDays(today, DAYS_GENERATED_AHEAD),
      );
  } finally {
    await stage.close();
  }
}
