import type { Route, RouteStatus } from "@shelftrail/domain/api/routes";
import type { Generated } from "kysely";
import type { CompanyRow } from "./columns";

declare module "." {
  interface Tables {
    routes: CompanyRow & {
      id: Generated<string>;
      promoterId: string;
      date: string;
      status: Generated<RouteStatus>;
      startLat: number;
      startLon: number;
      customStart: Generated<boolean>;
      startTime: Generated<string>;
      customTime: Generated<boolean>;
      plannedKm: Generated<number>;
      plannedMin: Generated<number>;
      closedStops: Generated<number>;
      pastShiftStops: Generated<number>;
      distanceBasis: Generated<Route["distanceBasis"]>;
      version: Generated<number>;
      deleted: Generated<boolean>;
      mergedInto: string | null;
    };
  }
}
