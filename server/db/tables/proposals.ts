import type {
  Acceptance,
  Proposal,
  ProposalBody,
  ProposedRoute,
} from "@shelftrail/domain/api/proposals";
import type { Generated } from "kysely";
import type { CompanyRow, Instant, Json } from "./columns";

export interface ProposalResult extends Pick<Proposal, "alreadyPlanned"> {
  /** Results stored by version 1.0 have no `waits`. */
  routes: (Omit<ProposedRoute, "waits"> & Partial<ProposedRoute>)[];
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
