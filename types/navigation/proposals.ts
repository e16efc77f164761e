/** The part of a proposal that is in view. */
export type ProposalFocus = { promoterId?: string; date?: string };

export type ProposalsParams = {
  TeamPlannerScreen: ({ proposalId?: string } & ProposalFocus) | undefined;
};
