import { addDays } from "@shelftrail/domain/rules/dates";
import type { Tx } from "../db/transaction";
import { forEachCompany, type CompanyDay } from "../jobs/eachCompany";
import type { Job } from "../jobs/job";
import { amongPromoters } from "../routes/held";
import { whilePlanning } from "../routes/inBatches";
import { generate, generatedDaysOf, HOLIDAYS, retract } from "./generate";
import { inTurns, sharesOf } from "./turns";

const behind = (tx: Tx, today: string) =>
  tx.db.selectFrom("schedules").where("generatedOn", "<", today);

async function keepAhead(company: CompanyDay) {
  const { transact, today } = company;
  const turns = await inTurns(company, {
    shares: (tx) => sharesOf(behind(tx, today)),
    async turn(planning, promoterIds) {
      const onHolidays = generatedDaysOf(planning, promoterIds).where((eb) =>
        eb("date", "=", eb.fn.any(HOLIDAYS)),
      );
      await retract(planning, await onHolidays.execute());
      await generate(planning, promoterIds);
      await planning.tx.db
        .updateTable("schedules")
        .set({ generatedOn: today })
        .where(amongPromoters(promoterIds))
        .execute();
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

/** A trigger queues it when the holidays change: a new one loses its drafts, and a former one gets them. */
export const followHolidays: Job<{ companyId: string }> = {
  name: "follow_holidays",
  lane: "upkeep",
  async run({ companyId }, context) {
    const today = await whilePlanning(context, companyId, async ({ tx, today: date }) => {
      await tx.db.updateTable("schedules").set({ generatedOn: "-infinity" }).execute();
      return date;
    });
    if (today)
      await keepAhead({ today, transact: (work) => context.database.inCompany(companyId, work) });
  },
};
