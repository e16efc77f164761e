import type { MediaType } from "@shelftrail/domain/api/media";
import type { Generated } from "kysely";
import type { CompanyRow, Instant } from "./columns";

declare module "." {
  interface Tables {
    documents: CompanyRow & {
      id: Generated<string>;
      title: string;
      fileUrl: string;
      mime: MediaType;
      audience: "all" | "selected";
      promoterIds: Generated<string[]>;
      expiresAt: string | null;
      createdBy: string;
    };
    documentReads: CompanyRow & { documentId: string; userId: string; readAt: Instant };
  }
}
