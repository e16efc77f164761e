import type { DatedRates, Rates } from "@shelftrail/domain/api/statements";
import type { Generated, GeneratedAlways } from "kysely";
import type { CompanyRow, DefaultJson, Instant, Json } from "./columns";

/** A month that was closed before rates had days holds none. */
export type StoredRates = Rates & { id: string; startsOn?: string | null; earlier?: DatedRates[] };

declare module "." {
  interface Tables {
    rates: CompanyRow &
      DatedRates & { id: string; earlier: DefaultJson<DatedRates[]>; version: Generated<number> };
    closedMonths: CompanyRow & {
      month: string;
      closedAt: Instant;
      currency: string;
      rates: Json<StoredRates[]>;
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
