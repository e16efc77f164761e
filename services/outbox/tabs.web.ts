import type { Tabs } from "./ports";

export const tabs: Tabs = {
  // Plain HTTP has no locks. Two tabs may then both send a change, which the server stores once.
  alone: async (name, work) => (navigator.locks ? navigator.locks.request(name, work) : work()),
  watch(listener) {
    const tell = ({ key }: StorageEvent) => key && listener(key);
    addEventListener("storage", tell);
    return () => removeEventListener("storage", tell);
  },
};
