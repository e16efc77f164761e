import { z } from "zod";
import { LANGUAGES } from "../language";
import { day, id, instant, timeOfDay } from "./fields";
import { step } from "./steps";
import { mealBreak } from "./workingTime";

// The records that a phone reads as it starts. They stand apart from their subjects, which export
// them too, so that Today does not wait for the schemas of the office's calls to be built.

export const role = z.enum(["admin", "supervisor", "promoter"]);
export type Role = z.infer<typeof role>;

export const userStatus = z.enum(["pending", "active", "inactive"]);
export type UserStatus = z.infer<typeof userStatus>;

export const travelMode = z.enum(["car", "motorcycle", "transit", "walk"]);
export type TravelMode = z.infer<typeof travelMode>;

// The defaults complete a user that an older version of the app has stored.
export const user = z.object({
  id,
  companyId: id,
  name: z.string(),
  /** Empty for a person who has none. */
  email: z.string(),
  phone: z.string().nullable().default(null),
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
  /** Null where the company's holds. Read both through `workingTimeOf`. */
  mealBreak: mealBreak.nullable().default(null),
  weeklyLimitMin: z.int().nullable().default(null),
  /** Whether a supervisor is told of their late promoters. */
  lateNotices: z.boolean().default(true),
  lastContactAt: instant.nullable(),
  erasedAt: instant.nullable().default(null),
  version: z.int().default(0),
});
export type User = z.infer<typeof user>;

export const store = z.object({
  id,
  companyId: id,
  code: z.string().nullable(),
  name: z.string(),
  chain: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** False while the pin is only a guess, known to street or town: "to confirm". */
  pinConfirmed: z.boolean(),
  radiusM: z.int(),
  hours: z.string().nullable(),
  /** Whom to ask for, their phone as it was typed, and how to get in. */
  contact: z.string().nullable(),
  phone: z.string().nullable(),
  entryNotes: z.string().nullable(),
  active: z.boolean(),
});
export type Store = z.infer<typeof store>;

/** A template at one version. A version never changes. */
export const template = z.object({
  id,
  companyId: id,
  name: z.string(),
  brand: z.string().nullable(),
  brandId: id.nullish(),
  version: z.int(),
  steps: z.array(step),
});
export type Template = z.infer<typeof template>;

export const distanceBasis = z.enum(["roads", "mixed", "straight"]);

export const routeStatus = z.enum(["draft", "published", "in_progress", "done"]);
export type RouteStatus = z.infer<typeof routeStatus>;

/** A route without its stops. */
export const routeHead = z.object({
  id,
  companyId: id,
  promoterId: id,
  date: day,
  status: routeStatus,
  startLat: z.number(),
  startLon: z.number(),
  startTime: timeOfDay,
  plannedKm: z.number(),
  plannedMin: z.int(),
  /** Whether its legs follow the roads or straight lines. */
  distanceBasis,
  version: z.int(),
});
