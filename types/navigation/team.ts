export type TeamParams = {
  TeamScreen: undefined;
  InviteScreen: undefined;
  MemberScreen: { userId: string };
  CompanySettingsScreen: undefined;
};
