export type BadgeParams = {
  BadgeScreen: undefined;
  /** A scanned code brings its `token`. */
  BadgeCheckScreen: { id?: string; token?: string } | undefined;
};
