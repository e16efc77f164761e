export type AccountParams = {
  SignInScreen: { next?: string } | undefined;
  CreateWorkspaceScreen: undefined;
  MagicLinkScreen: { code?: string } | undefined;
  SetPasswordScreen: { code?: string } | undefined;
  ConfirmEmailScreen: { code?: string } | undefined;
  ProfileScreen: undefined;
  ChangePasswordScreen: undefined;
  DeleteAccountScreen: undefined;
  MoreScreen: undefined;
};
