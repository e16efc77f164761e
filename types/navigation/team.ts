export type TeamFilterParams = { q?: string; role?: string; status?: string; attention?: string };

export type TeamParams = {
  TeamScreen: TeamFilterParams | undefined;
  InviteScreen: undefined;
  LogScreen: { topic?: string; userId?: string } | undefined;
  MemberScreen: { userId: string };
  CompanySettingsScreen: undefined;
};
