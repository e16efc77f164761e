export type BadgeParams = {
  BadgeScreen: undefined;
  BadgeCheckScreen: undefined;
};
