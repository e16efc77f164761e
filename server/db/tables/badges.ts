import type { Generated } from "kysely";
import type { CompanyRow } from "./columns";

declare module "." {
  interface Tables {
    badges: CompanyRow & {
      id: string;
      userId: string;
      issuedAt: string;
      validUntil: string;
      status: Generated<"valid" | "revoked">;
      replaced: Generated<boolean>;
    };
  }
}
