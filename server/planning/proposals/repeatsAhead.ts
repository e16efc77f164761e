import { addDays } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { periodOn, type DayRange } from "@shelftrail/domain/rules/periods";
import { fallsOn, laterOf } from "@shelftrail/domain/rules/repeating";
import type { Lack } from "../../contracts/lacking";
import type { Tx } from "../../db/transaction";
import type { CompanyDay } from "../../jobs/eachCompany";
import { onFreeDays } from "../../routes/held";
import { daysToGenerate, generate } from "../generate";
import { inTurns, sharesOf } from "../turns";

// Repeating days give their drafts only two weeks ahead. What they will give is not missing.

/** Makes the drafts that repeating days would give in a range anyway, so that new work can join them. */
export const draftAhead = (company: CompanyDay, { from, to }: DayRange) =>
  inTurns(company, {
    shares: (tx) => sharesOf(daysToGenerate(tx, company.today, { from, to })),
    turn: (planning, promoterIds) => generate(planning, promoterIds, { from, to }),
  });

/** These lacks, less the visits that repeating days will give in their periods after `lastDay`. */
export async function lessRepeatsAhead(tx: Tx, lacks: Lack[], lastDay: string, today: string) {
  const open = lacks.filter(({ to }) => to === lastDay).map(({ contractId }) => contractId);
  const lines = await tx.db
    .selectFrom("contracts")
    .select(["id", "times", "per", "startsOn", "endsOn"])
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(open))))
    .execute();
  const ends = new Map(lines.map((line) => [line.id, periodOn(line, lastDay).to]));
  const beyond = { from: addDays(lastDay, 1), to: [...ends.values()].reduce(laterOf, lastDay) };
  const days = await daysToGenerate(tx, today, beyond).selectAll().execute();
  const coming = (
    await onFreeDays(
      tx,
      days.filter((day) => fallsOn(day, day.date)),
    )
  ).flatMap(({ date, stops }) =>
    stops.flatMap(({ storeId, templateIds }) =>
      templateIds.map((id) => ({ task: storeId + id, date })),
    ),
  );
  const byTask = groupBy(coming, ({ task }) => task);

  return lacks.flatMap((lack) => {
    const end = (lack.to === lastDay && ends.get(lack.contractId)) || lack.to;
    const given =
      byTask.get(lack.storeId + lack.templateId)?.filter(({ date }) => date <= end) ?? [];
    return given.length < lack.missing ? { ...lack, missing: lack.missing - given.length } : [];
  });
}
