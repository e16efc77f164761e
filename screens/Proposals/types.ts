import type { Proposal, ProposalRequest, ProposedRoute } from "@shelftrail/domain/api/proposals";

export type NamedNeed = ProposalRequest["needs"][number];
export type StoresById = ReadonlyMap<string, Proposal["stores"][number]>;

/** A promoter with their proposed routes. */
export type Workload = ProposalRequest["promoters"][number] & {
  color: string;
  routes: ProposedRoute[];
};

/** What the map and the list beside it both show. */
export interface TeamView {
  workloads: Workload[];
  chosen?: Workload;
  stores: StoresById;
  onChoose(promoterId?: string): void;
}
