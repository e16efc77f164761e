/** Only a browser reloads, so a phone keeps no trail. */
export const trail = {
  read: (): string[] => [],
  write(_paths: string[]) {},
  isAheadOfAddress: () => false,
};
