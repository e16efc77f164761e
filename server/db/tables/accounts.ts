import type { SpeedTable } from "@shelftrail/domain/api/speeds";
import type { Role, TravelMode, UserStatus } from "@shelftrail/domain/api/users";
import type { Language } from "@shelftrail/domain/language";
import type { Generated } from "kysely";
import type { CompanyRow, DefaultInstant, DefaultJson, Instant } from "./columns";

declare module "." {
  interface Tables {
    companies: {
      id: Generated<string>;
      name: string;
      timezone: string;
      speeds: DefaultJson<Partial<SpeedTable>>;
      holidays: Generated<string[]>;
      createdAt: DefaultInstant;
    };
    users: CompanyRow & {
      id: Generated<string>;
      name: string;
      email: string;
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
      lastContactAt: Instant | null;
      deactivatedAt: Instant | null;
    };
    passwords: CompanyRow & { userId: string; hash: string };
    sessions: CompanyRow & { id: Generated<string>; userId: string; lastUsedAt: DefaultInstant };
  }
}
