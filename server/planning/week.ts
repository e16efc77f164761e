import { promoterAbsent } from "@shelftrail/domain/api/absences";
import { copyLastWeek, publishWeek, repeatWeek } from "@shelftrail/domain/api/week";
import { addDays } from "@shelftrail/domain/rules/dates";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { handleInSteps } from "../http/handler";
import { whyNotPublishable } from "../routes/checks";
import { loadAbsences } from "../routes/cover";
import { lockRoutes, readRoutes, type Planning } from "../routes/held";
import { saveRoutes } from "../routes/save";
import { loadSetting } from "../routes/setting";
import { draftsOfWeek, lastDayOf, routesOfWeek, weekBefore } from "./board";
import { fillFreeDays } from "./freeDays";
import { HOLIDAYS } from "./generate";
import { optimizeAll } from "./optimizeWeek";
import { repeat } from "./repeat";
import { routesInTurns } from "./turns";

const freeAWeekLater = (today: string) => sql<boolean>`
  date + 7 >= ${today} and date + 7 <> all (${HOLIDAYS}) and not exists (
    select from routes later
    where later.promoter_id = routes.promoter_id and later.date = routes.date + 7 and not later.deleted)`;

const copy = handleInSteps(copyLastWeek, async ({ transact, actor: { today }, body }) => {
  const lastWeek = (tx: Tx) => routesOfWeek(tx, weekBefore(body));
  const { models } = await transact((tx) =>
    lastWeek(tx)
      .select(sql<number>`count(*)`.as("models"))
      .executeTakeFirstOrThrow(),
  );
  const turns = await routesInTurns(
    { transact, today },
    {
      until: lastDayOf(body),
      routes: (tx) => lastWeek(tx).where(freeAWeekLater(today)),
      async turn(planning, ids) {
        const routes = await readRoutes(planning.tx, ids);
        const drafts = routes.map((route) => ({ ...route, date: addDays(route.date, 7) }));
        return (await fillFreeDays(planning, drafts)).length;
      },
    },
  );
  const created = sumOf(turns, (count) => count);
  return { created, skipped: Math.max(0, models - created) };
});

async function publishSome(planning: Planning, ids: string[]) {
  const { tx, today } = planning;
  const drafts = await lockRoutes(planning, ids);
  const [setting, absenceOn] = await Promise.all([loadSetting(tx, drafts), loadAbsences(planning)]);

  const judged = drafts.map((draft) => {
    const { name } = setting.promoter(draft.promoterId);
    const absent = absenceOn(draft) && promoterAbsent({ name });
    return { draft, name, problem: whyNotPublishable(draft, setting, today) ?? absent };
  });
  const ready = judged.flatMap(({ draft, problem }) => (problem ? [] : draft));
  const edits = ready.map((before) => ({ before, after: { ...before, published: true } }));
  await saveRoutes(planning, edits, setting);

  const storeIds = ready.flatMap(({ stops }) => stops.map(({ storeId }) => storeId));
  return {
    published: ready.length,
    promoters: new Set(ready.map(({ promoterId }) => promoterId)).size,
    storesToConfirm: storeIds.filter((id) => !setting.store(id).pinConfirmed),
    refused: judged.flatMap(({ draft: { id, date }, name, problem }) =>
      problem ? { routeId: id, date, promoterName: name, reason: problem.text } : [],
    ),
  };
}

const publish = handleInSteps(publishWeek, async ({ transact, actor, body, language }) => {
  const { today } = actor;
  const turns = await routesInTurns(
    { transact, today },
    { until: lastDayOf(body), routes: (tx) => draftsOfWeek(tx, body, today), turn: publishSome },
  );
  return {
    published: sumOf(turns, ({ published }) => published),
    promoters: sumOf(turns, ({ promoters }) => promoters),
    pinsToConfirm: new Set(turns.flatMap(({ storesToConfirm }) => storesToConfirm)).size,
    refused: turns
      .flatMap(({ refused }) => refused)
      .sort((a, b) => a.date.localeCompare(b.date))
      .map(({ reason, ...route }) => ({ ...route, message: reason[language] })),
  };
});

const repeatAll = handleInSteps(repeatWeek, ({ transact, actor: { today }, body }) =>
  repeat({ transact, today }, (tx) => routesOfWeek(tx, body), {
    everyWeeks: body.everyWeeks,
    lastDate: lastDayOf(body),
  }),
);

export const weekHandlers = [copy, optimizeAll, publish, repeatAll];
