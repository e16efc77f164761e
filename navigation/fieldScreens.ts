/* eslint-disable @typescript-eslint/no-require-imports -- An import would run every screen's code at the start. */

/** What a promoter may open, which must all be there with no signal. */
export const FIELD_SCREENS = {
  ChangePasswordScreen: () => require("../screens/Account/ChangePasswordScreen"),
  ConfirmEmailScreen: () => require("../screens/Account/ConfirmEmailScreen"),
  DeleteAccountScreen: () => require("../screens/Account/DeleteAccountScreen"),
  MagicLinkScreen: () => require("../screens/Account/MagicLinkScreen"),
  ProfileScreen: () => require("../screens/Account/ProfileScreen"),
  SetPasswordScreen: () => require("../screens/Account/SetPasswordScreen"),
  SignInScreen: () => require("../screens/Account/SignInScreen"),
  BadgeCheckScreen: () => require("../screens/Badge/BadgeCheckScreen"),
  BadgeScreen: () => require("../screens/Badge/BadgeScreen"),
  DocumentViewerScreen: () => require("../screens/Documents/DocumentViewerScreen"),
  MyDocumentsScreen: () => require("../screens/Documents/MyDocumentsScreen"),
  AddVisitScreen: () => require("../screens/Field/AddVisitScreen"),
  MyVisitsScreen: () => require("../screens/Field/MyVisitsScreen"),
  ShelfScreen: () => require("../screens/Field/ShelfScreen"),
  TaskScreen: () => require("../screens/Field/TaskScreen"),
  TodayScreen: () => require("../screens/Field/TodayScreen"),
  UnsentWorkScreen: () => require("../screens/Field/UnsentWorkScreen"),
  VisitScreen: () => require("../screens/Field/VisitScreen"),
  PromoterMonthScreen: () => require("../screens/Statements/PromoterMonthScreen"),
};
