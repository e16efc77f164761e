import { addDays } from "@shelftrail/domain/rules/dates";
import type { Tx } from "../db/transaction";
import { forEachCompany, type CompanyDay } from "../jobs/eachCompany";
import type { Job } from "../jobs/job";
import { amongPromoters } from "../routes/held";
import { generate, HOLIDAYS, horizon, retract, untouchedDrafts } from "./generate";
import { inTurns, sharesOf } from "./turns";

const onHolidays = (tx: Tx, today: string) =>
  untouchedDrafts(tx, today).where((eb) => eb("generatedDays.date", "=", eb.fn.any(HOLIDAYS)));

const behind = (tx: Tx, today: string) =>
  tx.db.selectFrom("schedules").where("generatedOn", "<", today);

async function keepAhead(company: CompanyDay) {
  const { transact, today } = company;
  const turns = await inTurns(company, {
    until: horizon(today),
    shares: async (tx) => [
      ...(await sharesOf(onHolidays(tx, today))),
      ...(await sharesOf(behind(tx, today))),
    ],
    async turn(planning, promoterIds) {
      const { tx } = planning;
      const theirs = amongPromoters(promoterIds);
      await retract(planning, await onHolidays(tx, today).select("id").where(theirs).execute());
      await generate(planning, promoterIds);
      await tx.db.updateTable("schedules").set({ generatedOn: today }).where(theirs).execute();
    },
  });
  if (turns.length === 0) return;
  // Two days' grace, since a change of time zone can turn the company's date back.
  await transact(({ db }) =>
    db.deleteFrom("generatedDays").where("date", "<", addDays(today, -2)).execute(),
  );
}

export const generateAhead: Job<object> = {
  name: "generate_repeating_days",
  every: "* * * * *",
  run: (_, services) => forEachCompany(services, keepAhead),
};
