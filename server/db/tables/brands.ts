import type { Per } from "@shelftrail/domain/api/contracts";
import type { ColumnType, Generated, GeneratedAlways } from "kysely";
import type { CompanyRow } from "./columns";

declare module "." {
  interface Tables {
    brands: CompanyRow & {
      id: Generated<string>;
      name: string;
      key: GeneratedAlways<string>;
      nearExpiryDays: Generated<number>;
      version: GeneratedAlways<number>;
    };
    contracts: CompanyRow & {
      id: Generated<string>;
      templateId: string;
      storeId: string;
      /** An insert takes the template's. */
      brandId: ColumnType<string | null, never, string | null>;
      times: number;
      per: Per;
      plannedMin: number;
      startsOn: string;
      endsOn: string | null;
      weekdays: number[] | null;
      priceCents: number | null;
      version: GeneratedAlways<number>;
    };
  }
}
