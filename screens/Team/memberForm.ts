import { inviteUser, type Member } from "@shelftrail/domain/api/users";
import type { Control } from "react-hook-form";
import type { z } from "zod";

export const memberForm = inviteUser.body;
type Values = z.output<typeof memberForm>;
export type MemberControl = Control<z.input<typeof memberForm>, unknown, Values>;

const FIELDS = memberForm.keyof().options;

const pick = (source: Values, fields: typeof FIELDS): Partial<Values> =>
  Object.fromEntries(fields.map((field) => [field, source[field]]));

export const valuesOf = (member: Member) => pick(member, FIELDS);

/** Only what was edited is sent, so a colleague's change to another field stands. */
export const editsTo = (member: Member, values: Values) =>
  pick(
    values,
    FIELDS.filter((field) => JSON.stringify(values[field]) !== JSON.stringify(member[field])),
  );
