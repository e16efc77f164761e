import type { FieldChanges, LoggedAction } from "@shelftrail/domain/api/audit";
import type { GeneratedAlways } from "kysely";
import type { CompanyRow, DefaultInstant, DefaultJson } from "./columns";

declare module "." {
  interface Tables {
    auditLog: CompanyRow & {
      id: GeneratedAlways<number>;
      at: DefaultInstant;
      action: LoggedAction;
      actorId: string;
      userId: string | null;
      visitId: string | null;
      changes: DefaultJson<FieldChanges>;
      note: string | null;
    };
  }
}
