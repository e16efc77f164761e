import ChangePasswordScreen from "../../screens/Account/ChangePasswordScreen";
import ConfirmEmailScreen from "../../screens/Account/ConfirmEmailScreen";
import CreateWorkspaceScreen from "../../screens/Account/CreateWorkspaceScreen";
import DeleteAccountScreen from "../../screens/Account/DeleteAccountScreen";
import MagicLinkScreen from "../../screens/Account/MagicLinkScreen";
import PasswordPrompt from "../../screens/Account/PasswordPrompt";
import ProfileRefresher from "../../screens/Account/ProfileRefresher";
import ProfileScreen from "../../screens/Account/ProfileScreen";
import PushLink from "../../screens/Account/PushLink";
import SetPasswordScreen from "../../screens/Account/SetPasswordScreen";
import SignInScreen from "../../screens/Account/SignInScreen";
import type { Area } from "../area";

export const account: Area = {
  screens: [
    { name: "SignInScreen", component: SignInScreen, path: "sign-in", access: "guest" },
    {
      name: "CreateWorkspaceScreen",
      component: CreateWorkspaceScreen,
      path: "new-workspace",
      access: "guest",
    },
    { name: "MagicLinkScreen", component: MagicLinkScreen, path: "magic", access: "public" },
    { name: "SetPasswordScreen", component: SetPasswordScreen, path: "invite", access: "public" },
    {
      name: "ConfirmEmailScreen",
      component: ConfirmEmailScreen,
      path: "confirm",
      access: "public",
    },
    { name: "ProfileScreen", component: ProfileScreen, path: "profile", access: "member" },
    {
      name: "ChangePasswordScreen",
      component: ChangePasswordScreen,
      path: "profile/password",
      access: "member",
      parent: "ProfileScreen",
    },
    {
      name: "DeleteAccountScreen",
      component: DeleteAccountScreen,
      path: "profile/delete",
      access: "member",
      parent: "ProfileScreen",
    },
  ],
  companions: [
    { component: ProfileRefresher, access: "member" },
    { component: PushLink, access: "member" },
    { component: PasswordPrompt, access: "member" },
  ],
};
