import { notFound } from "@shelftrail/domain/api/problems";
import type { Role } from "@shelftrail/domain/api/users";
import { sql } from "kysely";

/** Who reads: a signed-in member, or the holder of a brand's link. */
export type Reader = { role: Role; id: string } | { role: "client"; brandId: string };

/** What a read gives in each scope. It gives nothing in a scope that it leaves out. */
export interface Grants<Result> {
  /** The office: everything of its company. */
  company?(): Result;
  /** A promoter: their own work. */
  own?(userId: string): Result;
  /** A client: one brand's work. */
  brand?(brandId: string): Result;
}

/** A new role must be given its scope here before anything compiles. */
function grantTo<Result>(reader: Reader, grants: Grants<Result>): (() => Result) | null {
  const { company, own, brand } = grants;
  switch (reader.role) {
    case "admin":
    case "supervisor":
      return company ?? null;
    case "promoter":
      return own ? () => own(reader.id) : null;
    case "client":
      return brand ? () => brand(reader.brandId) : null;
  }
}

/** Runs the grant of the reader's scope. Without one, what was asked for does not exist for them. */
export function inScope<Result>(reader: Reader, grants: Grants<Result>): Result {
  const grant = grantTo(reader, grants);
  if (!grant) throw notFound();
  return grant();
}

/** "My team": whether the user in `column` reports to this supervisor. Without one, everybody does. */
export const inTeamOf = (supervisorId: string | undefined, column: string) =>
  supervisorId
    ? sql<boolean>`${sql.ref(column)} in (select id from users where supervisor_id = ${supervisorId})`
    : sql<boolean>`true`;
