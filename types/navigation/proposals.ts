/** The part of a proposal that is in view. */
export type ProposalFocus = { promoterId?: string; date?: string };

/** What a new proposal starts from: the choices of an earlier one, or a week's stores with no visit. */
type ProposalSeed = { like?: string; unvisited?: string };

export type ProposalsParams = {
  TeamPlannerScreen: ({ proposalId?: string } & ProposalFocus & ProposalSeed) | undefined;
};
