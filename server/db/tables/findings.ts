import type { FindingKind } from "@shelftrail/domain/api/findings";
import type { CompanyRow } from "./columns";

declare module "." {
  interface Tables {
    /** Only triggers write it. */
    findings: CompanyRow & {
      kind: FindingKind;
      visitId: string;
      productId: string;
      brandId: string | null;
      storeId: string;
      templateId: string;
      seenAt: string;
      date: string;
      expiresOn: string | null;
      priceCents: number | null;
      lastPriceCents: number | null;
    };
  }
}
