import type { MediaType } from "@shelftrail/domain/api/media";
import type { Generated } from "kysely";
import type { CompanyRow, DefaultInstant, Instant } from "./columns";

declare module "." {
  interface Tables {
    documents: CompanyRow & {
      id: Generated<string>;
      title: string;
      fileUrl: string;
      fileReplacedAt: Instant | null;
      version: Generated<number>;
      mime: MediaType;
      bytes: Generated<number>;
      audience: "all" | "selected";
      promoterIds: Generated<string[]>;
      expiresAt: string | null;
      neededAtDoor: Generated<boolean>;
      createdBy: string;
      createdAt: DefaultInstant;
    };
    documentReads: CompanyRow & { documentId: string; userId: string; readAt: Instant };
  }
}
