import { promoterAbsent } from "@shelftrail/domain/api/absences";
import {
  copyLastWeek,
  optimizeWeek,
  publishWeek,
  repeatWeek,
  type Week,
} from "@shelftrail/domain/api/week";
import { addDays } from "@shelftrail/domain/rules/dates";
import { kmOf, scheduleDay, type DaySchedule } from "@shelftrail/domain/rules/schedule";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { loadCompany } from "../accounts/records";
import type { Tx } from "../db/transaction";
import { handle, handleInSteps } from "../http/handler";
import { mapGently } from "../jobs/batches";
import { whyNotPublishable } from "../routes/checks";
import { followAbsences, loadAbsences } from "../routes/cover";
import { idsOf, lockRoutes, readRoutes, startPlanning } from "../routes/held";
import { reordering } from "../routes/optimize";
import { createRoutes, saveRoutes } from "../routes/save";
import { loadSetting } from "../routes/setting";
import { optimizeDays } from "../solver/optimize";
import { routesOfWeek, weekBefore } from "./board";
import { repeat } from "./repeat";

const readWeek = async (tx: Tx, week: Week) =>
  readRoutes(tx, idsOf(await routesOfWeek(tx, week).select("id").execute()));

async function draftIds(tx: Tx, week: Week, today: string) {
  const drafts = routesOfWeek(tx, week).where("status", "=", "draft").where("date", ">=", today);
  return idsOf(await drafts.select("id").execute());
}

const copy = handle(copyLastWeek, async ({ tx, actor, body }) => {
  const planning = await startPlanning(tx, actor.today);
  const models = await readWeek(tx, weekBefore(body));
  const [setting, { holidays }] = await Promise.all([loadSetting(tx, models), loadCompany(tx)]);
  const drafts = models.flatMap((model) => {
    const date = addDays(model.date, 7);
    const stops = setting.stillUsable(model.stops);
    const workable = date >= actor.today && !holidays.includes(date) && stops.length > 0;
    return workable && !setting.whyNotAssignable(model.promoterId)
      ? { ...model, date, stops, published: false }
      : [];
  });
  const created = await createRoutes(planning, drafts, setting);
  await followAbsences(planning, created);
  return { created: created.length, skipped: models.length - created.length };
});

const totalOf = (days: DaySchedule[]) => ({
  km: kmOf(sumOf(days, (day) => day.metres)),
  min: sumOf(days, (day) => day.min),
  waitMin: sumOf(days, (day) => day.waitMin),
});

const optimize = handleInSteps(optimizeWeek, async ({ transact, actor, body, services }) => {
  const { drafts, setting } = await transact(async (tx) => {
    const read = await readRoutes(tx, await draftIds(tx, body, actor.today));
    return { drafts: read, setting: await loadSetting(tx, read) };
  });
  const solved = await optimizeDays(services, await mapGently(drafts, setting.dayOf));
  const wanted = drafts.flatMap((draft, index) => reordering(draft, solved[index].order));

  const applied = await transact(async (tx) => {
    const planning = await startPlanning(tx, actor.today);
    const orders = new Map(drafts.map(({ id, version }, i) => [id + version, solved[i].order]));
    const present = await lockRoutes(
      planning,
      wanted.map(({ after }) => after.id),
    );
    // A draft that someone edited meanwhile keeps their order.
    const edits = present.flatMap((route) =>
      reordering(route, orders.get(route.id + route.version) ?? []),
    );
    await saveRoutes(planning, edits);
    return new Map(
      await mapGently(edits, ({ after }) => [after.id, scheduleDay(setting.dayOf(after))] as const),
    );
  });

  return {
    routes: drafts.length,
    reordered: applied.size,
    before: totalOf(solved.map(({ before }) => before)),
    after: totalOf(drafts.map(({ id }, index) => applied.get(id) ?? solved[index].before)),
    approximate: solved.some(({ approximate }) => approximate),
    endLater: drafts.flatMap(({ id, date, promoterId }, index) => {
      const { before } = solved[index];
      const { endsAt, endMin, pastShiftStops } = applied.get(id) ?? before;
      const laterMin = endMin - before.endMin;
      const promoterName = setting.promoter(promoterId).name;
      return laterMin > 0
        ? { routeId: id, date, promoterName, endsAt, laterMin, pastShift: pastShiftStops > 0 }
        : [];
    }),
  };
});

const publish = handle(publishWeek, async ({ tx, actor, body, language }) => {
  const planning = await startPlanning(tx, actor.today);
  const drafts = await lockRoutes(planning, await draftIds(tx, body, actor.today));
  const [setting, absenceOn] = await Promise.all([loadSetting(tx, drafts), loadAbsences(planning)]);

  const judged = drafts.map((draft) => {
    const { name } = setting.promoter(draft.promoterId);
    const absent = absenceOn(draft) && promoterAbsent({ name });
    return { draft, name, problem: whyNotPublishable(draft, setting, actor.today) ?? absent };
  });
  const ready = judged.flatMap(({ draft, problem }) => (problem ? [] : draft));
  const edits = ready.map((before) => ({ before, after: { ...before, published: true } }));
  await saveRoutes(planning, edits, setting);

  const storeIds = new Set(ready.flatMap(({ stops }) => stops.map(({ storeId }) => storeId)));
  return {
    published: ready.length,
    promoters: new Set(ready.map(({ promoterId }) => promoterId)).size,
    pinsToConfirm: [...storeIds].filter((id) => !setting.store(id).pinConfirmed).length,
    refused: judged.flatMap(({ draft: { id, date }, name, problem }) =>
      problem ? { routeId: id, date, promoterName: name, message: problem.text[language] } : [],
    ),
  };
});

const repeatAll = handle(repeatWeek, async ({ tx, actor, body }) => {
  const planning = await startPlanning(tx, actor.today);
  return repeat(planning, await readWeek(tx, body), body.everyWeeks);
});

export const weekHandlers = [copy, optimize, publish, repeatAll];
