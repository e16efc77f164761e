import type { Generated, GeneratedAlways } from "kysely";
import type { CompanyRow, DefaultInstant } from "./columns";

declare module "." {
  interface Tables {
    products: CompanyRow & {
      id: Generated<string>;
      brandId: string | null;
      name: string;
      ean: string | null;
      code: string | null;
      category: string | null;
      chains: Generated<string[]>;
      competitor: Generated<boolean>;
      deleted: Generated<boolean>;
      listedAt: DefaultInstant;
      sortName: GeneratedAlways<string>;
      searchText: GeneratedAlways<string>;
      version: GeneratedAlways<number>;
    };
  }
}
