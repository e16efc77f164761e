import type { Tabs } from "./ports";

/** A phone runs one copy of the app, and its background task shares that copy's outbox. */
export const tabs: Tabs = {
  alone: (_name, work) => work(),
  watch: () => () => undefined,
};
