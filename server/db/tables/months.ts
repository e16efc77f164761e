import type { Rates } from "@shelftrail/domain/api/statements";
import type { Generated, GeneratedAlways } from "kysely";
import type { CompanyRow, Instant, Json } from "./columns";

declare module "." {
  interface Tables {
    rates: CompanyRow & Rates & { id: string; version: Generated<number> };
    closedMonths: CompanyRow & {
      month: string;
      closedAt: Instant;
      currency: string;
      rates: Json<(Rates & { id: string })[]>;
    };
    monthChanges: CompanyRow & {
      id: GeneratedAlways<number>;
      month: string;
      storeId: string | null;
      promoterId: string | null;
      date: string | null;
    };
  }
}
