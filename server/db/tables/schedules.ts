import type { StopPlan } from "@shelftrail/domain/api/routes";
import type { EveryWeeks } from "@shelftrail/domain/api/schedules";
import type { Generated } from "kysely";
import type { CompanyRow, Json } from "./columns";

declare module "." {
  interface Tables {
    schedules: CompanyRow & {
      id: Generated<string>;
      promoterId: string;
      weekday: number;
      everyWeeks: EveryWeeks;
      startsOn: string;
      endsOn: string | null;
      startLat: number | null;
      startLon: number | null;
      startTime: string | null;
      stops: Json<StopPlan[]>;
      generatedOn: Generated<string>;
      version: Generated<number>;
    };
    generatedDays: CompanyRow & { scheduleId: string; date: string };
    absences: CompanyRow & {
      id: Generated<string>;
      promoterId: string;
      startsOn: string;
      endsOn: string;
      coverId: string | null;
      version: Generated<number>;
    };
  }
}
