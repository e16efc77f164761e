export type ProposalsParams = {
  TeamPlannerScreen: { proposalId?: string } | undefined;
};
