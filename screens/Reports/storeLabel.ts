/** A store's name with what tells it from its chain's other branches. */
export const storeLabel = (name: string | null, branch: string | null) =>
  [name, branch].filter(Boolean).join(", ");
