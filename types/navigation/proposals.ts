/** The part of a proposal that is in view. */
export type ProposalFocus = { promoterId?: string; date?: string };

/** What a new proposal starts from: the choices of an earlier one, or a week's stores with no visit. */
type ProposalSeed = { like?: string; unvisited?: string };

/** Or the contracts, perhaps of one brand or of none. An address gives the flags as text. */
export type ContractsSeed = {
  contracts?: boolean;
  from?: string;
  to?: string;
  brand?: string;
  own?: boolean;
};

export type ProposalsParams = {
  TeamPlannerScreen:
    ({ proposalId?: string } & ProposalFocus & ProposalSeed & ContractsSeed) | undefined;
};
