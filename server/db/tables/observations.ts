import type { ObservedValue } from "@shelftrail/domain/api/observations";
import type { CompanyRow, Instant } from "./columns";

declare module "." {
  interface Tables {
    observations: CompanyRow &
      Required<ObservedValue> & {
        visitId: string;
        templateId: string;
        templateVersion: number;
        stepId: string;
        productId: string;
        storeId: string;
        date: string;
        answeredAt: Instant;
        clientId: string;
      };
  }
}
