import { z } from "zod";
import { LANGUAGES } from "../language";
import { defineEndpoint } from "./endpoint";
import { id, instant, pageOf, pageQuery, text, timeOfDay } from "./fields";

export const role = z.enum(["admin", "supervisor", "promoter"]);
export type Role = z.infer<typeof role>;

export const userStatus = z.enum(["pending", "active", "inactive"]);
export type UserStatus = z.infer<typeof userStatus>;

export const travelMode = z.enum(["car", "motorcycle", "transit", "walk"]);
export type TravelMode = z.infer<typeof travelMode>;

export const user = z.object({
  id,
  companyId: id,
  name: z.string(),
  /** Empty once the person has erased their account. */
  email: z.string(),
  role,
  status: userStatus,
  photoUrl: z.string().nullable(),
  /** A changed photo that waits for a supervisor's approval. */
  pendingPhotoUrl: z.string().nullable(),
  supervisorId: id.nullable(),
  language: z.enum(LANGUAGES),
  homeLat: z.number().nullable(),
  homeLon: z.number().nullable(),
  travelMode,
  shiftStart: timeOfDay,
  shiftEnd: timeOfDay,
  /** 1 is Monday. */
  workDays: z.array(z.int()),
  lastContactAt: instant.nullable(),
});
export type User = z.infer<typeof user>;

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
  }),
  response: pageOf(user),
});
