import { randomUUID } from "node:crypto";
import { pinsTheDoor } from "@shelftrail/domain/api/geocode";
import type { User } from "@shelftrail/domain/api/users";
import type { Problem } from "@shelftrail/domain/problem";
import { formatPoint } from "@shelftrail/domain/rules/coordinates";
import { plainText } from "../../addresses/words/normalise";
import { mapGently } from "../../jobs/batches";
import {
  isRefused,
  outcomeOf,
  type ImportOrder,
  type RowResult,
} from "../../sheets/import/importer";
import type { Located } from "../../sheets/import/locate";
import { Questions } from "../../sheets/import/questions";
import { inLanguage, RowRefusal, unlessRefused, type Note } from "../../sheets/read/sheetRow";
import { personFinder, phoneOf } from "./matchPeople";
import { contactOf, NOTES, REMARKS } from "./remarks";
import type { PersonRow } from "./teamSheet";

export const PERSON_FIELDS = [
  "id",
  "name",
  "email",
  "phone",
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
  phone: null,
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

function personAfter(row: PersonRow, before: Person, located: Located, notes: Note[]): Person {
  const wantsHome = !row.point && row.address !== "" && before.homeLat === null;
  const hit = wantsHome ? located.get(row.address) : undefined;
  const home = hit && pinsTheDoor(hit) && !hit.doubtful ? hit : row.point;
  if (wantsHome && !home) notes.push(NOTES.homeNotFound(row.address));
  const email = (before.status === "pending" && row.email) || before.email;
  if (row.email && row.email !== email) notes.push(NOTES.emailKept(row.email));
  return {
    ...before,
    name: row.name,
    email,
    phone: row.phone && phoneOf(row) !== phoneOf(before) ? row.phone : before.phone,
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
    for (const key of new Set([name, email || []].flat().map(plainText)))
      ids.set(key, ids.has(key) ? null : id);
  }
  return ids;
}

interface Team {
  people: readonly Person[];
  /** For invitations by mail. */
  room: { left: number; refusal: Problem };
}

/** What the rows make of the team, and the people whom they add or change. */
export async function planTeam(
  rows: readonly PersonRow[],
  team: Team,
  located: Located,
  { actor, language, answers }: ImportOrder,
) {
  const questions = new Questions(answers, language);
  const find = personFinder(rows, team.people, questions);
  const after = new Map(team.people.map((person) => [person.id, person]));
  const phoneHolders = new Map(team.people.map((person) => [phoneOf(person), person]));
  /** By a known person's id, or a new one's e-mail or phone. */
  const rowOf = new Map<string, number>();
  const invited: string[] = [];
  let mails = 0;

  const plans = await mapGently(rows, (row) =>
    unlessRefused(row.row, language, () => {
      const known = find(row);
      const key = known?.id ?? (row.email || phoneOf(row));
      const earlier = rowOf.get(key);
      const notes: Note[] = [];
      const person = personAfter(row, known ?? newcomer(row), located, notes);
      if (earlier) throw new RowRefusal(REMARKS.repeated(contactOf(row), earlier));
      if (person.status === "inactive") throw new RowRefusal(REMARKS.deactivated(contactOf(row)));
      // So the company also keeps an active admin.
      if (person.id === actor.id && person.role !== "admin") throw new RowRefusal(REMARKS.ownRole);

      const holder = phoneHolders.get(phoneOf(person));
      if (person.phone && holder && holder.id !== person.id) {
        const taken = REMARKS.phoneTaken(person.phone, holder.name);
        if (!row.email) throw new RowRefusal(taken);
        notes.push({ kind: "contact_unused", ...taken });
        person.phone = known?.phone ?? null;
      }
      if (person.email !== known?.email) {
        if (person.email && ++mails > team.room.left) throw new RowRefusal(team.room.refusal.text);
        invited.push(person.id);
      }
      rowOf.set(key, row.row);
      after.set(person.id, person);
      phoneHolders.set(phoneOf(person), person);
      return { source: row, known, person, notes };
    }),
  );

  const shown = ({ id, status, supervisorId, homeLat, homeLon, ...fields }: Person) => ({
    ...fields,
    supervisor: after.get(supervisorId ?? "")?.name ?? null,
    home: homeLat === null || homeLon === null ? null : formatPoint({ lat: homeLat, lon: homeLon }),
  });

  // Only now, since a supervisor may be further down the same sheet.
  const supervisors = supervisorsAmong(after.values());
  const changed: { known?: Person; person: Person }[] = [];
  const results = await mapGently(plans, (plan): RowResult => {
    if (isRefused(plan)) return plan;
    const { source, known, person, notes } = plan;
    const supervisorId = supervisors.get(plainText(source.supervisor));
    if (supervisorId && supervisorId !== person.id) person.supervisorId = supervisorId;
    else if (source.supervisor) notes.push(NOTES.supervisorUnknown(source.supervisor));

    const outcome = outcomeOf(known && shown(known), shown(person));
    if (outcome.outcome !== "unchanged" || person.supervisorId !== known?.supervisorId)
      changed.push(plan);
    return {
      ...outcome,
      row: source.row,
      name: person.name,
      detail: contactOf(person),
      role: person.role,
      lat: person.homeLat,
      lon: person.homeLon,
      notes: [...source.notes, ...notes.map((note) => inLanguage(note, language))],
    };
  });
  const withoutEmail = changed.filter(({ known, person }) => !known && !person.email).length;
  return { result: { rows: results, questions, withoutEmail }, changed, invited };
}

export type TeamPlan = Awaited<ReturnType<typeof planTeam>>;
