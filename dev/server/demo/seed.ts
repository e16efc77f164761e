import { closeException, listExceptions } from "@shelftrail/domain/api/exceptions";
import { optimizeRoute } from "@shelftrail/domain/api/optimize";
import { createRoute, listRoutes, publishRoute } from "@shelftrail/domain/api/routes";
import { listStores } from "@shelftrail/domain/api/stores";
import { listTemplates } from "@shelftrail/domain/api/templates";
import { LIMITS } from "@shelftrail/domain/limits";
import { addDays, dayIn, daysOf, instantIn, weekdayOf } from "@shelftrail/domain/rules/dates";
import { DEMO_TEAM } from "../../logins";
import { loadDemoStreets } from "../demoStreets";
import { DEMO_ZONE, foundAgency } from "./agency";
import { DEMO_STORES } from "./catalogue";
import { chance } from "./chance";
import { openStage, type Player, type Stage } from "./stage";
import { DEMO_PROMOTERS, territoryOf } from "./territory";
import { workDay } from "./workday";

const DAYS_OF_HISTORY = 14;
const DAYS_AHEAD = 2;
const STOPS_A_DAY = 6;

async function planDay(admin: Player, promoters: Player[], date: string) {
  const { items: stores } = await admin.call(listStores, { query: { limit: LIMITS.pageSize } });
  const { items: templates } = await admin.call(listTemplates);
  const demoStores = stores.filter(
    (store) => store.active && DEMO_STORES.some(({ code }) => code === store.code),
  );

  for (const promoter of promoters) {
    const stops = territoryOf(promoter.email, demoStores)
      .sort((a, b) => chance(a.id, weekdayOf(date)) - chance(b.id, weekdayOf(date)))
      .slice(0, STOPS_A_DAY)
      .map((store) => {
        const tasks = templates
          .toReversed()
          .filter((template, index) => index === 0 || chance(store.id, template.id) < 0.3);
        return {
          storeId: store.id,
          templateIds: tasks.map(({ id }) => id),
          plannedMin: 25 + tasks.length * 10,
        };
      });
    if (stops.length === 0) continue;
    const { id } = await admin.call(createRoute, {
      body: { promoterId: promoter.id, date, stops },
    });
    await admin.call(optimizeRoute, { params: { id }, body: { keepHours: true } });
    await admin.call(publishRoute, { params: { id } });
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

/** Plans the days that have no route and works those on which nobody has, so it changes nothing of yours. */
async function topUp(stage: Stage, today: string) {
  // Whoever was deactivated, or given another password, sits out.
  const enter = (email: string) => stage.enter(email).catch(() => null);
  const admin = await enter(DEMO_TEAM[0].email);
  if (!admin) return;
  const promoters = (await Promise.all(DEMO_PROMOTERS.map(({ email }) => enter(email)))).filter(
    (player) => player !== null,
  );

  for (const date of daysOf(addDays(today, -DAYS_OF_HISTORY), addDays(today, DAYS_AHEAD))) {
    if (weekdayOf(date) === 7 && date !== today) continue;
    stage.clock.set(date < today ? instantIn(DEMO_ZONE, date, "15:00") : Date.now());
    const { items: routes } = await admin.call(listRoutes, { query: { date } });
    if (routes.length === 0) await planDay(admin, promoters, date);
    if (date > today || routes.some(({ status }) => status === "in_progress" || status === "done"))
      continue;
    await Promise.all(
      promoters.map((promoter) =>
        workDay(promoter, stage.clock.now(), date < today ? "whole" : "half"),
      ),
    );
    if (date < addDays(today, -1)) await closeExceptions(admin);
  }
}

export async function seedDemo(environment: Record<string, string>) {
  const stage = await openStage(environment);
  try {
    const today = dayIn(DEMO_ZONE, Date.now());
    await loadDemoStreets(stage.database);
    if ((await stage.database.privileged.companies()).length === 0) {
      stage.clock.set(instantIn(DEMO_ZONE, addDays(today, -DAYS_OF_HISTORY), "07:00"));
      await foundAgency(stage);
    }
    await topUp(stage, today);
  } finally {
    await stage.close();
  }
}
