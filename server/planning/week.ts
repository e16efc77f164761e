import { promoterAbsent } from "@shelftrail/domain/api/absences";
import { onHoliday, publishWeek, repeatWeek } from "@shelftrail/domain/api/week";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { loadCompany } from "../accounts/records";
import { handleInSteps } from "../http/handler";
import { whyNotPublishable } from "../routes/checks";
import { loadAbsences } from "../routes/cover";
import { lockRoutes, type Planning } from "../routes/held";
import { saveRoutes } from "../routes/save";
import { loadPlanFacts } from "../routes/planFacts";
import { checkWeekVersion, daysOfWeek, draftsOfWeek } from "./board";
import { copyWeek } from "./copyWeek";
import { optimizeAll } from "./optimizeWeek";
import { repeat } from "./repeat";
import { routesInTurns } from "./turns";

async function publishSome(planning: Planning, ids: string[]) {
  const { tx, today } = planning;
  const drafts = await lockRoutes(planning, ids);
  const [facts, absenceOn, { holidays }] = await Promise.all([
    loadPlanFacts(tx, drafts),
    loadAbsences(planning),
    loadCompany(tx),
  ]);

  const judged = drafts.map((draft) => {
    const { name } = facts.promoter(draft.promoterId);
    const absent = absenceOn(draft) && promoterAbsent({ name });
    const holiday = holidays.includes(draft.date) ? onHoliday() : undefined;
    return { draft, name, problem: whyNotPublishable(draft, facts, today) ?? absent ?? holiday };
  });
  const ready = judged.flatMap(({ draft, problem }) => (problem ? [] : draft));
  const edits = ready.map((before) => ({ before, after: { ...before, published: true } }));
  await saveRoutes(planning, edits, facts);

  const storeIds = ready.flatMap(({ stops }) => stops.map(({ storeId }) => storeId));
  return {
    published: ready.length,
    promoters: new Set(ready.map(({ promoterId }) => promoterId)).size,
    storesToConfirm: storeIds.filter((id) => !facts.store(id).pinConfirmed),
    refused: judged.flatMap(({ draft: { id, date }, name, problem }) =>
      problem ? { routeId: id, date, promoterName: name, reason: problem.text } : [],
    ),
  };
}

const publish = handleInSteps(publishWeek, async ({ transact, actor, body, language }) => {
  const { today } = actor;
  await transact((tx) => checkWeekVersion(tx, body));
  const turns = await routesInTurns(
    { transact, today },
    { routes: (tx) => draftsOfWeek(tx, body, today), turn: publishSome },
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

const repeatAll = handleInSteps(repeatWeek, async ({ transact, actor: { today }, body }) => {
  await transact((tx) => checkWeekVersion(tx, body));
  const slots = await transact((tx) => daysOfWeek(tx, body));
  return repeat({ transact, today }, slots, { everyWeeks: body.everyWeeks, keepsRarer: true });
});

export const weekHandlers = [copyWeek, optimizeAll, publish, repeatAll];
