import { sql } from "kysely";
import { inTeamOf } from "../db/scope";
import type { Tx } from "../db/transaction";

/** A team's ids, read ahead so that the planner knows how many they are. Undefined means everyone. */
export type Team = string[] | undefined;

export async function teamOf({ db }: Tx, supervisorId?: string): Promise<Team> {
  if (!supervisorId) return undefined;
  const members = await db
    .selectFrom("users")
    .select("id")
    .where(inTeamOf(supervisorId, "id"))
    .execute();
  return members.map(({ id }) => id);
}

export const ofTeam = (table: string, team: Team) =>
  team ? sql<boolean>`${sql.table(table)}.promoter_id = any (${team}::uuid[])` : sql<boolean>`true`;
