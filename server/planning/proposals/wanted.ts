import type { ProposalBody } from "@shelftrail/domain/api/proposals";
import { daysOf, weekdayOf } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { holdsDay } from "@shelftrail/domain/rules/repeating";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { lackingIn } from "../../contracts/lacking";
import { statement, type Tx } from "../../db/transaction";
import type { Wanted } from "../placing/task";
import { lessRepeatsAhead } from "./repeatsAhead";

// By anyone: those that were made or still can be.
const selectVisits = statement<{ storeId: string; date: string; templateIds: string[] }>(`
  select store_id as "storeId", date, template_ids as "templateIds"
  from visits where store_id = any ($1::uuid[]) and date between $2 and $3
    and not cancelled and status not in ('skipped', 'missed') and (published or date >= $4)`);

/** What a request still needs as things stand now, and how many of its own list's visits are planned. */
export async function loadWanted(tx: Tx, request: ProposalBody, today: string) {
  const { from, to, brand, own, needs } = request;
  const dates = daysOf(from, to);
  if (request.fromContracts) {
    const lacks = await lackingIn(tx, { from, to, brand, own }, today);
    const wanted = (await lessRepeatsAhead(tx, lacks, to, today)).map((lack): Wanted => ({
      line: lack.contractId,
      storeId: lack.storeId,
      templateIds: [lack.templateId],
      plannedMin: lack.plannedMin,
      times: lack.missing,
      dates: dates.filter(
        (date) => holdsDay(lack, date) && (lack.weekdays?.includes(weekdayOf(date)) ?? true),
      ),
      servedOn: lack.planned.map(({ date }) => date),
    }));
    return { wanted, alreadyPlanned: 0 };
  }

  const visits = await tx.run(selectVisits, [needs.map(({ storeId }) => storeId), from, to, today]);
  const visitsTo = groupBy(visits, ({ storeId }) => storeId);
  const wanted = needs.flatMap((need): Wanted | [] => {
    const servedOn = (visitsTo.get(need.storeId) ?? [])
      .filter(({ templateIds }) => need.templateIds.every((id) => templateIds.includes(id)))
      .map(({ date }) => date);
    const times = need.times - servedOn.length;
    return times > 0 ? { ...need, line: need.storeId, times, dates, servedOn } : [];
  });
  const count = (all: { times: number }[]) => sumOf(all, ({ times }) => times);
  return { wanted, alreadyPlanned: count(needs) - count(wanted) };
}
