import type { CompanyRow, Instant } from "./columns";

declare module "." {
  interface Tables {
    clientLinks: CompanyRow & {
      id: string;
      brandId: string;
      seed: string;
      tokenHash: string;
      createdAt: Instant;
    };
  }
}
