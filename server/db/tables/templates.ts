import type { Step } from "@shelftrail/domain/api/templates";
import type { Generated } from "kysely";
import type { CompanyRow, DefaultInstant, Json } from "./columns";

declare module "." {
  interface Tables {
    templates: CompanyRow & {
      id: Generated<string>;
      version: Generated<number>;
      deleted: Generated<boolean>;
    };
    templateVersions: CompanyRow & {
      templateId: string;
      version: number;
      name: string;
      brandId: string | null;
      steps: Json<Step[]>;
      since: DefaultInstant;
    };
  }
}
