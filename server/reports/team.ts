import { sql } from "kysely";
import type { Tx } from "../db/transaction";

/** The ids of those who report to a supervisor. Undefined means everyone. */
export type Team = string[] | undefined;

export async function teamOf({ db }: Tx, supervisorId?: string): Promise<Team> {
  if (!supervisorId) return undefined;
  const members = await db
    .selectFrom("users")
    .select("id")
    .where("supervisorId", "=", supervisorId)
    .execute();
  return members.map(({ id }) => id);
}

export const ofTeam = (table: string, team: Team) =>
  team ? sql<boolean>`${sql.table(table)}.promoter_id = any (${team}::uuid[])` : sql<boolean>`true`;
