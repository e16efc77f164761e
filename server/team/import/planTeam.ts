import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { tooManyInvitations } from "@shelftrail/domain/api/accounts";
import { pinsTheDoor } from "@shelftrail/domain/api/geocode";
import type { User } from "@shelftrail/domain/api/users";
import type { Translated } from "@shelftrail/domain/language";
import { plainText } from "../../addresses/words/normalise";
import { mapGently } from "../../jobs/batches";
import { isRefused, type ImportOrder, type RowResult } from "../../sheets/import/importer";
import type { Located } from "../../sheets/import/locate";
import { RowRefusal, unlessRefused } from "../../sheets/read/sheetRow";
import { REMARKS } from "./remarks";
import type { PersonRow } from "./teamSheet";

export const PERSON_FIELDS = [
  "id",
  "name",
  "email",
  "role",
  "status",
  "supervisorId",
  "homeLat",
  "homeLon",
  "travelMode",
  "shiftStart",
  "shiftEnd",
  "workDays",
] as const;
export type Person = Pick<User, (typeof PERSON_FIELDS)[number]>;

const newcomer = ({ name, email }: PersonRow): Person => ({
  id: randomUUID(),
  name,
  email,
  role: "promoter",
  status: "pending",
  supervisorId: null,
  homeLat: null,
  homeLon: null,
  travelMode: "car",
  shiftStart: "08:00",
  shiftEnd: "18:00",
  workDays: [1, 2, 3, 4, 5, 6],
});

function personAfter(
  row: PersonRow,
  before: Person,
  located: Located,
  notes: Translated[],
): Person {
  const wantsHome = !row.point && row.address !== "" && before.homeLat === null;
  const hit = wantsHome ? located.get(row.address) : undefined;
  const home = hit && pinsTheDoor(hit) && !hit.doubtful ? hit : row.point;
  if (wantsHome && !home) notes.push(REMARKS.homeNotFound(row.address));
  return {
    ...before,
    name: row.name,
    role: row.role ?? before.role,
    homeLat: home?.lat ?? before.homeLat,
    homeLon: home?.lon ?? before.homeLon,
    travelMode: row.travelMode ?? before.travelMode,
    shiftStart: row.shiftStart ?? before.shiftStart,
    shiftEnd: row.shiftEnd ?? before.shiftEnd,
    workDays: row.workDays ?? before.workDays,
  };
}

/** Those who may supervise, by e-mail and by name. A name that two of them share gives null. */
function supervisorsAmong(people: Iterable<Person>) {
  const ids = new Map<string, string | null>();
  for (const { id, name, email, role, status } of people) {
    if (role === "promoter" || status === "inactive") continue;
    for (const key of new Set([name, email].map(plainText))) ids.set(key, ids.has(key) ? null : id);
  }
  return ids;
}

interface Team {
  people: readonly Person[];
  invitationsLeft: number;
}

/** What the rows make of the team, and the people whom they add or change. */
export async function planTeam(
  rows: readonly PersonRow[],
  team: Team,
  located: Located,
  { actor, language }: ImportOrder,
) {
  const before = new Map(team.people.map((person) => [person.email, person]));
  const after = new Map(before);
  const rowOfEmail = new Map<string, number>();

  const plans = await mapGently(rows, (row) =>
    unlessRefused(row.row, language, () => {
      const known = before.get(row.email);
      const earlier = rowOfEmail.get(row.email);
      const notes: Translated[] = [];
      const person = personAfter(row, known ?? newcomer(row), located, notes);
      if (earlier) throw new RowRefusal(REMARKS.emailRepeated(row.email, earlier));
      if (person.status === "inactive") throw new RowRefusal(REMARKS.deactivated(row.email));
      // So the company also keeps an active admin.
      if (person.id === actor.id && person.role !== "admin") throw new RowRefusal(REMARKS.ownRole);
      if (!known && after.size - before.size >= team.invitationsLeft)
        throw new RowRefusal(tooManyInvitations().text);
      rowOfEmail.set(row.email, row.row);
      after.set(row.email, person);
      return { source: row, person, notes };
    }),
  );

  // Only now, since a supervisor may be further down the same sheet.
  const supervisors = supervisorsAmong(after.values());
  const changed: Person[] = [];
  const results = await mapGently(plans, (plan): RowResult => {
    if (isRefused(plan)) return plan;
    const { source, person, notes } = plan;
    const supervisorId = supervisors.get(plainText(source.supervisor));
    if (supervisorId && supervisorId !== person.id) person.supervisorId = supervisorId;
    else if (source.supervisor) notes.push(REMARKS.supervisorUnknown(source.supervisor));

    const known = before.get(person.email);
    const isSame = isDeepStrictEqual(person, known);
    if (!isSame) changed.push(person);
    return {
      row: source.row,
      outcome: isSame ? "unchanged" : known ? "updated" : "created",
      name: person.name,
      detail: person.email,
      role: person.role,
      lat: person.homeLat,
      lon: person.homeLon,
      notes: [...source.notes, ...notes.map((note) => note[language])],
    };
  });
  return { results, changed };
}
