import { z } from "zod";
import { defineProblem } from "../problem";
import { isPhone, tidyPhone } from "../rules/phone";
import { explain } from "../validation";
import { badgeSummary } from "./badgeSummary";
import { defineEndpoint } from "./endpoint";
import {
  byId,
  email,
  filledText,
  id,
  latitude,
  longitude,
  pageOf,
  pageQuery,
  queryFlag,
  text,
  timeOfDay,
} from "./fields";
import { mealBreak, weeklyLimitMin } from "./workingTime";
import { defineChange, defineCreate } from "./writes";
import { role, travelMode, user, userStatus } from "./records";

export { role, travelMode, user, userStatus };
export type { Role, TravelMode, User, UserStatus } from "./records";

/** Kept as it was written. `phoneKey` compares two. */
export const phone = text(40)
  .overwrite(tidyPhone)
  .refine(
    isPhone,
    explain({
      en: "Enter a phone number with its area code.",
      pt: "Digite um telefone com DDD.",
    }),
  );

/** A user as the office sees them. */
export const member = user.extend({
  supervisorName: z.string().nullable(),
  /** How many people report to them. */
  teamSize: z.int().default(0),
  badge: badgeSummary.nullable(),
});
export type Member = z.infer<typeof member>;

/** A photo to approve, or a badge that has expired or soon will. */
export const attention = z.enum(["photo", "badge"]);
export type Attention = z.infer<typeof attention>;

export const listUsers = defineEndpoint({
  method: "GET",
  path: "/users",
  summary: "List the team by name",
  access: "office",
  query: pageQuery.extend({
    q: text(200).optional(),
    role: role.optional(),
    status: userStatus.optional(),
    supervisorId: id.optional(),
    attention: attention.optional(),
    withInactive: queryFlag.default(true),
  }),
  response: pageOf(member),
});

export const getTeamSummary = defineEndpoint({
  method: "GET",
  path: "/users/summary",
  summary: "Count the team by status, and those who need attention",
  access: "office",
  response: z.object({
    status: z.record(userStatus, z.int()),
    attention: z.record(attention, z.int()),
  }),
});

export const getUser = defineEndpoint({
  method: "GET",
  path: "/users/:id",
  summary: "One member of the team",
  access: "office",
  params: byId,
  response: member,
});

/** Left blank, it is `blank`. */
const blankOr = <const Blank>(blank: Blank, field: z.ZodString) =>
  z
    .string()
    .nullable()
    .transform((typed) => typed?.trim() || null)
    .pipe(field.nullable())
    .transform((given) => given ?? blank);

/** What only an admin may set. A person needs an e-mail or a phone. */
export const identityFields = z.object({
  email: blankOr("", email).optional(),
  phone: blankOr(null, phone).optional(),
  name: filledText(120),
  role,
  supervisorId: id.nullish(),
});

/** What planning needs to know of a promoter. Supervisors may set it too. */
export const workFields = z.object({
  homeLat: latitude.nullable(),
  homeLon: longitude.nullable(),
  travelMode,
  shiftStart: timeOfDay,
  shiftEnd: timeOfDay,
  workDays: z
    .array(z.int().min(1).max(7))
    .max(7)
    .overwrite((days) => [...new Set(days)].sort()),
  mealBreak: mealBreak.nullable(),
  weeklyLimitMin: weeklyLimitMin.nullable(),
});

export const userFields = identityFields.extend(workFields.partial().shape);

export const inviteUser = defineCreate({
  method: "POST",
  path: "/users",
  summary: "Create a pending user, and mail the invitation if they have an e-mail",
  access: "admin",
  body: userFields,
  response: member,
  status: 201,
});

export const updateUser = defineChange({
  method: "PATCH",
  path: "/users/:id",
  summary:
    "Change a user; a supervisor may change only a promoter's home, travel mode and working time",
  access: "office",
  params: byId,
  body: userFields.partial(),
  response: member,
});

export const resendInvitation = defineEndpoint({
  method: "POST",
  path: "/users/:id/resend",
  summary: "Mail a pending user a new invitation",
  access: "admin",
  write: "repeatable",
  params: byId,
  status: 202,
});

export const emailTaken = defineProblem("email_taken", 409, {
  en: "Someone on the team already has this e-mail.",
  pt: "Alguém da equipe já usa este e-mail.",
});

export const phoneTaken = defineProblem("phone_taken", 409, {
  en: "Someone on the team already has this phone number.",
  pt: "Alguém da equipe já usa este telefone.",
});

export const noWayToSignIn = defineProblem("no_email_or_phone", 422, {
  en: "Give an e-mail or a phone number.",
  pt: "Informe um e-mail ou um telefone.",
});

export const hasNoEmail = defineProblem("no_email", 409, {
  en: "This person has no e-mail. Give them an access link.",
  pt: "Esta pessoa não tem e-mail. Entregue a ela um link de acesso.",
});

export const emailFixed = defineProblem("email_fixed", 409, {
  en: "An e-mail can change only until the invitation is accepted.",
  pt: "O e-mail só pode mudar enquanto o convite não for aceito.",
});

export const notPending = defineProblem("not_pending", 409, {
  en: "This person has no open invitation.",
  pt: "Esta pessoa não tem convite em aberto.",
});

export const lastAdmin = defineProblem("last_admin", 409, {
  en: "The company needs an active admin. Make someone else an admin first.",
  pt: "A empresa precisa de um administrador ativo. Torne outra pessoa administradora primeiro.",
});

export const supervisorNotValid = defineProblem("supervisor_not_valid", 422, {
  en: "Choose another supervisor or admin of this company, who is not deactivated.",
  pt: "Escolha outro supervisor ou administrador desta empresa, que não esteja desativado.",
});

export const homeIncomplete = defineProblem("home_incomplete", 422, {
  en: "A home needs both its latitude and its longitude.",
  pt: "A casa precisa de latitude e longitude.",
});
