import type { SpeedTable } from "@shelftrail/domain/api/speeds";
import type { Role, TravelMode, UserStatus } from "@shelftrail/domain/api/users";
import type { MealBreak } from "@shelftrail/domain/api/workingTime";
import type { Language } from "@shelftrail/domain/language";
import type { Generated, GeneratedAlways } from "kysely";
import type { CompanyRow, DefaultInstant, DefaultJson, Instant } from "./columns";

/** Also the path of the screen that spends the link. */
export type LinkPurpose = "magic" | "invite" | "confirm";

declare module "." {
  interface Tables {
    companies: {
      id: Generated<string>;
      name: string;
      timezone: string;
      speeds: DefaultJson<Partial<SpeedTable>>;
      holidays: Generated<string[]>;
      currency: Generated<string>;
      notDoneReasons: Generated<string[]>;
      refusedEntryReason: string | null;
      mealBreak: MealBreak | null;
      weeklyLimitMin: number | null;
      unplannedVisits: Generated<boolean>;
      version: Generated<number>;
      mediaAllowanceMb: number | null;
      dailyInvitations: number | null;
      invitationsDay: string | null;
      invitationsThatDay: Generated<number>;
      invitationsSent: Generated<number>;
      createdAt: DefaultInstant;
    };
    users: CompanyRow & {
      id: Generated<string>;
      name: string;
      nameKey: GeneratedAlways<string>;
      email: string;
      emailProven: Generated<boolean>;
      phone: string | null;
      phoneKey: GeneratedAlways<string | null>;
      role: Role;
      status: UserStatus;
      photoUrl: string | null;
      pendingPhotoUrl: string | null;
      supervisorId: string | null;
      language: Generated<Language>;
      homeLat: number | null;
      homeLon: number | null;
      travelMode: Generated<TravelMode>;
      shiftStart: Generated<string>;
      shiftEnd: Generated<string>;
      workDays: Generated<number[]>;
      mealBreak: MealBreak | null;
      weeklyLimitMin: number | null;
      lateNotices: Generated<boolean>;
      version: Generated<number>;
      lastContactAt: Instant | null;
      deactivatedAt: Instant | null;
      erasedAt: Instant | null;
    };
    passwords: CompanyRow & { userId: string; hash: string };
    sessions: CompanyRow & {
      id: Generated<string>;
      userId: string;
      tokenHash: string | null;
      previousTokenHash: string | null;
      retiredTokens: DefaultJson<{ hash: string; at: number }[]>;
      endedAt: Instant | null;
      openedByLinkAt: Instant | null;
      lastUsedAt: DefaultInstant;
    };
    devices: CompanyRow & { token: string; userId: string; sessionId: string };
    links: CompanyRow & {
      codeHash: string;
      purpose: LinkPurpose;
      userId: string;
      sentTo: string;
      madeBy: string | null;
      expiresAt: Instant;
    };
    attempts: { key: string; expiries: Date[] };
  }
}
