import type {
  Acceptance,
  Proposal,
  ProposalBody,
  ProposedRoute,
} from "@shelftrail/domain/api/proposals";
import type { Generated } from "kysely";
import type { CompanyRow, Instant, Json } from "./columns";

export type StoredRequest = ProposalBody & { promoterIds: string[] };

interface StoredRoute extends Omit<ProposedRoute, "added"> {
  /** The stops that the day still had to make. */
  pendingIds: string[];
  /** `line` is the contract's id or the store's, and `after` how many of `pendingIds` come first. */
  added: (ProposedRoute["added"][number] & { line: string; after: number })[];
}

export interface ProposalResult extends Pick<Proposal, "alreadyPlanned" | "distanceBasis"> {
  routes: StoredRoute[];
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
      request: Json<StoredRequest>;
      status: Generated<Proposal["status"]>;
      progress: Generated<number>;
      attempts: Generated<number>;
      result: Json<ProposalResult> | null;
      acceptedAt: Instant | null;
      acceptance: Json<Acceptance> | null;
    };
  }
}
