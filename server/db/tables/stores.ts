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
      pinReviewedAt: Instant | null;
      radiusM: Generated<number>;
      hours: string | null;
      active: Generated<boolean>;
      sortName: GeneratedAlways<string>;
    };
  }
}
