import { importTeam } from "@shelftrail/domain/api/imports";
import { checkAccess } from "@shelftrail/domain/rules/access";
import { invitationsLeft, invitePeople } from "../../accounts/invitations";
import { statement, type Tx } from "../../db/transaction";
import type { Importer, ImportOrder } from "../../sheets/import/importer";
import { locateAddresses } from "../../sheets/import/locate";
import { noteSwapped } from "../../sheets/import/swapped";
import { holdMember, leaveRole } from "../roster";
import { PERSON_FIELDS, planTeam, type Person } from "./planTeam";
import type { PersonValues } from "./teamSheet";

const EDITED =
  "name, role, supervisor_id, home_lat, home_lon, travel_mode, shift_start, shift_end, work_days";

// One statement, so that people can name each other as supervisor in any order.
const savePeople = statement(`
  insert into users (id, email, status, ${EDITED})
  select * from json_to_recordset($1) sent (id uuid, email text, status text, name text, role text, "supervisorId" uuid,
    "homeLat" float8, "homeLon" float8, "travelMode" text, "shiftStart" text, "shiftEnd" text, "workDays" int[])
  on conflict (company_id, id) do update set (${EDITED}) = (${EDITED.replace(/\w+/g, "excluded.$&")})`);

async function saveTeam(
  tx: Tx,
  actor: ImportOrder["actor"],
  before: readonly Person[],
  changed: readonly Person[],
) {
  const roleBefore = new Map(before.map(({ id, role }) => [id, role]));
  await tx.run(savePeople, [JSON.stringify(changed)]);
  for (const { id, role } of changed) {
    await leaveRole(tx, actor.today, { id, role: roleBefore.get(id) ?? role }, role);
  }
  await invitePeople(
    tx,
    actor.id,
    changed.flatMap(({ id }) => (roleBefore.has(id) ? [] : id)),
  );
}

export const teamImporter: Importer<PersonValues> = {
  kind: "team",
  thread: "team/readSheet",
  async prepare(rows, context) {
    const { actor, services, dryRun } = context;
    for (const row of await noteSwapped(rows, context)) row.point = undefined;
    const homes = rows
      .filter(({ point, address }) => !point && address)
      .map(({ address }) => address);
    const located = await locateAddresses(homes, rows, context);

    return async (tx) => {
      // A long import runs a while after it was sent.
      checkAccess(await holdMember(tx, actor.id), importTeam, services.clock.now());
      const people = await tx.db
        .selectFrom("users")
        .select(PERSON_FIELDS)
        .where("email", "<>", "")
        .execute();
      const team = { people, invitationsLeft: await invitationsLeft(tx) };
      const { results, changed } = await planTeam(rows, team, located, context);
      if (!dryRun) await saveTeam(tx, actor, people, changed);
      return results;
    };
  },
};
