import { noWayToSignIn, userFields, type Member } from "@shelftrail/domain/api/users";
import { explain } from "@shelftrail/domain/validation";
import type { Control } from "react-hook-form";
import type { z } from "zod";

export const memberForm = userFields.refine(({ email, phone }) => email || phone, {
  path: ["email"],
  // Also while other fields are wrong, so that all are marked at once.
  when: () => true,
  ...explain(noWayToSignIn().text),
});
export type Values = z.output<typeof memberForm>;
export type MemberControl = Control<z.input<typeof memberForm>, unknown, Values>;

const NEWCOMER: Values = { name: "", email: "", phone: "", role: "promoter", supervisorId: null };

export const valuesOf = (member: Member | undefined): Partial<Values> =>
  member
    ? {
        ...Object.fromEntries(userFields.keyof().options.map((field) => [field, member[field]])),
        phone: member.phone ?? "",
      }
    : NEWCOMER;
