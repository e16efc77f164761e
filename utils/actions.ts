import type { Action, Actions } from "../types/ui";

export const offered = (actions: Actions = []) =>
  actions.filter((action): action is Action => Boolean(action));
