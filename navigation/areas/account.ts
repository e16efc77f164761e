import SignInScreen from "../../screens/Account/SignInScreen";
import type { Area } from "../area";

export const account: Area = {
  screens: [{ name: "SignInScreen", component: SignInScreen, path: "sign-in", access: "guest" }],
};
