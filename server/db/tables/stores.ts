import type { Generated } from "kysely";
import type { CompanyRow } from "./columns";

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
      radiusM: Generated<number>;
      hours: string | null;
      active: Generated<boolean>;
    };
  }
}
