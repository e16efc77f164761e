import type { ImportKind, ImportReport } from "@shelftrail/domain/api/imports";
import type { Generated } from "kysely";
import type { CompanyRow, Instant, Json } from "./columns";

declare module "." {
  interface Tables {
    imports: CompanyRow & {
      id: Generated<string>;
      kind: ImportKind;
      progress: Generated<number>;
      touchedAt: Instant;
      report: Json<ImportReport>;
    };
    importBatches: CompanyRow & { importId: string; seq: number; rows: string };
  }
}
