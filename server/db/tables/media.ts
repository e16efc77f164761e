import type { MediaType, PhotoSource } from "@shelftrail/domain/api/media";
import type { CompanyRow, DefaultInstant } from "./columns";

declare module "." {
  interface Tables {
    media: CompanyRow & {
      id: string;
      uploaderId: string;
      mime: MediaType;
      bytes: number;
      sha256: string;
      takenAt: string | null;
      source: PhotoSource | null;
      createdAt: DefaultInstant;
    };
  }
}
