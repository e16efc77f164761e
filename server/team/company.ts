import { updateCompany } from "@shelftrail/domain/api/company";
import { sql } from "kysely";
import { loadCompany } from "../accounts/records";
import { handle } from "../http/handler";

export const editCompany = handle(updateCompany, async ({ tx, body }) => {
  const { speeds = {}, holidays, ...fields } = body;
  await tx.db
    .updateTable("companies")
    .set({
      ...fields,
      speeds: sql`speeds || ${JSON.stringify(speeds)}`,
      holidays: holidays && [...new Set(holidays)].sort(),
    })
    .execute();
  return loadCompany(tx);
});
