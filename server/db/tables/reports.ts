import type { CompanyRow, Instant } from "./columns";

declare module "." {
  interface Tables {
    lateNotices: CompanyRow & {
      supervisorId: string;
      date: string;
      promoterIds: string[];
      toldAt: Instant;
    };
  }
}
