import { NEW_RECORD } from "@shelftrail/domain/api/imports";
import type { User } from "@shelftrail/domain/api/users";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { phoneKey } from "@shelftrail/domain/rules/phone";
import { compareNames, isOneSlipFrom, nameKey } from "../../sheets/import/likeness";
import type { Questions } from "../../sheets/import/questions";
import { sameOrNew } from "./remarks";
import type { PersonRow } from "./teamSheet";

type Known = Pick<User, "id" | "name" | "email" | "phone" | "status">;
type Reachable = Pick<User, "email"> & Partial<Pick<User, "phone">>;

export const phoneOf = ({ phone }: Reachable) => (phone ? phoneKey(phone) : "");

/** Whether a row gives a person's e-mail or phone again, but for a slip or the part after the @. */
function corrects(row: Reachable, person: Reachable) {
  const [ours, theirs] = [row.email, person.email].map((email) => email.split("@")[0]);
  if (ours && theirs)
    return ours === theirs || (!/\d/.test(ours + theirs) && isOneSlipFrom(ours, theirs));
  return isOneSlipFrom(phoneOf(row), phoneOf(person));
}

/** Gives a function that finds the person whom a row means: by e-mail, by phone, or as a pending namesake. */
export function personFinder<Person extends Known>(
  rows: readonly PersonRow[],
  people: readonly Person[],
  questions: Questions,
) {
  const byEmail = new Map(people.map((person) => [person.email || null, person]));
  const byPhone = new Map(people.map((person) => [phoneOf(person) || null, person]));

  function plainly(row: PersonRow) {
    const holder = byPhone.get(phoneOf(row));
    // A company's phone passes from one person to the next.
    const isHolder =
      holder && compareNames(nameKey(row.name), nameKey(holder.name)) !== "different";
    return byEmail.get(row.email) ?? (isHolder ? holder : undefined);
  }

  const listed = new Set(rows.map(plainly));
  const pending = groupBy(
    people.filter((person) => person.status === "pending" && !listed.has(person)),
    ({ name }) => nameKey(name),
  );

  return (row: PersonRow): Person | undefined => {
    const known = plainly(row);
    const namesakes = known ? undefined : pending.get(nameKey(row.name));
    if (!namesakes) return known;
    const corrected = namesakes.filter((person) => corrects(row, person));
    if (corrected.length === 1) return corrected[0];
    const answer = questions.ask(`${row.row} ${row.name}`, row.row, () =>
      sameOrNew(row, namesakes.slice(0, 4)),
    );
    return answer === NEW_RECORD ? undefined : namesakes.find(({ id }) => id === answer);
  };
}
