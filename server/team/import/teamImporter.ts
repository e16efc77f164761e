import { importTeam } from "@shelftrail/domain/api/imports";
import { checkAccess } from "@shelftrail/domain/rules/access";
import { invitationRoom, invitePeople } from "../../accounts/invitations";
import { loadUser } from "../../accounts/records";
import { differences, logChange, type Change } from "../../audit/log";
import { statement, type Tx } from "../../db/transaction";
import type { Importer, ImportOrder } from "../../sheets/import/importer";
import { doubtfulPoints } from "../../sheets/import/judgePoints";
import { locateAddresses } from "../../sheets/import/locate";
import { holdMember, leaveRole } from "../roster";
import { PERSON_FIELDS, planTeam, type TeamPlan } from "./planTeam";
import type { PersonValues } from "./teamSheet";

const EDITED =
  "email, phone, name, role, supervisor_id, home_lat, home_lon, travel_mode, shift_start, shift_end, work_days";

// One statement, so that people can name each other as supervisor in any order.
const savePeople = statement(`
  insert into users (id, status, ${EDITED})
  select * from json_to_recordset($1) sent (id uuid, status text, email text, phone text, name text, role text, "supervisorId" uuid,
    "homeLat" float8, "homeLon" float8, "travelMode" text, "shiftStart" text, "shiftEnd" text, "workDays" int[])
  on conflict (company_id, id) do update set (${EDITED}) = (${EDITED.replace(/\w+/g, "excluded.$&")})`);

function logOf({ changed }: TeamPlan): Change[] {
  const created = changed.filter(({ known }) => !known).length;
  const ofPeople = changed.flatMap(({ known, person }): Change | [] => {
    const { id: userId, role } = person;
    if (!known)
      return role === "promoter"
        ? []
        : { action: "invited", userId, changes: { role: { to: role } } };
    if (known.role === role) return [];
    return { action: "person_changed", userId, changes: differences(known, person, ["role"]) };
  });
  const totals = { created: { to: created }, updated: { to: changed.length - created } };
  return [{ action: "team_imported", changes: totals }, ...ofPeople];
}

async function saveTeam(tx: Tx, actor: ImportOrder["actor"], plan: TeamPlan) {
  if (plan.changed.length === 0) return;
  await tx.run(savePeople, [JSON.stringify(plan.changed.map(({ person }) => person))]);
  for (const { known, person } of plan.changed) {
    if (known) await leaveRole(tx, actor.today, known, person.role);
  }
  await invitePeople(tx, actor.id, plan.invited);
  await logChange(tx, actor.id, logOf(plan));
}

export const teamImporter: Importer<PersonValues> = {
  kind: "team",
  thread: "team/readSheet",
  async prepare(rows, context) {
    const { actor, services, dryRun } = context;
    const doubts = await doubtfulPoints(rows, context);
    for (const row of rows) {
      const doubt = doubts.get(row.row);
      if (doubt) Object.assign(row, { point: undefined, notes: [...row.notes, doubt] });
    }
    const homes = rows
      .filter(({ point, address }) => !point && address)
      .map(({ address }) => address);
    const located = await locateAddresses(homes, rows, context);

    return async (tx) => {
      // A long import runs a while after it was sent.
      const sender = await (dryRun ? loadUser : holdMember)(tx, actor.id);
      checkAccess(sender, importTeam, services.clock.now());
      const people = await tx.db
        .selectFrom("users")
        .select(PERSON_FIELDS)
        .where("erasedAt", "is", null)
        .execute();
      const team = { people, room: await invitationRoom(tx) };
      const plan = await planTeam(rows, team, located, context);
      if (!dryRun) await saveTeam(tx, actor, plan);
      return plan.result;
    };
  },
};
