import type { PinSource } from "@shelftrail/domain/api/stores";
import type { Generated, GeneratedAlways } from "kysely";
import type { CompanyRow, Instant } from "./columns";

declare module "." {
  interface Tables {
    stores: CompanyRow & {
      id: Generated<string>;
      code: string | null;
      name: string;
      chain: string | null;
      address: string;
      lat: number;
      lon: number;
      pinConfirmed: Generated<boolean>;
      pinSource: Generated<PinSource>;
      pinReviewedAt: Instant | null;
      radiusM: Generated<number>;
      hours: string | null;
      contact: string | null;
      phone: string | null;
      entryNotes: string | null;
      active: Generated<boolean>;
      version: GeneratedAlways<number>;
      chainKey: GeneratedAlways<string>;
      codeKey: GeneratedAlways<string | null>;
      sortName: GeneratedAlways<string>;
    };
  }
}
