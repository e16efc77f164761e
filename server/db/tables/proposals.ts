import type { Acceptance, Proposal, ProposalBody } from "@shelftrail/domain/api/proposals";
import type { Generated } from "kysely";
import type { CompanyRow, Instant, Json } from "./columns";

export interface ProposalResult extends Pick<Proposal, "routes" | "alreadyPlanned"> {
  unplaced: Omit<Proposal["unplaced"][number], "reason">[];
}

declare module "." {
  interface Tables {
    proposals: CompanyRow & {
      id: Generated<string>;
      createdBy: string;
      createdAt: Instant;
      startsOn: string;
      endsOn: string;
      promoterCount: number;
      storeCount: number;
      request: Json<ProposalBody>;
      status: Generated<Proposal["status"]>;
      progress: Generated<number>;
      attempts: Generated<number>;
      result: Json<ProposalResult> | null;
      acceptedAt: Instant | null;
      acceptance: Json<Acceptance> | null;
    };
  }
}
