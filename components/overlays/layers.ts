import { useEffect, useId, useSyncExternalStore } from "react";
import { createListeners } from "../../utils/listeners";

/** The open dialogs, menus and viewers, lowest first. */
const open: string[] = [];
const changes = createListeners();

export const useHasLayers = () => useSyncExternalStore(changes.subscribe, () => open.length > 0);

/** Counts its caller among the layers, and says whether a later one lies over it. */
export function useIsCovered() {
  const id = useId();
  useEffect(() => {
    open.push(id);
    changes.tell();
    return () => {
      open.splice(open.indexOf(id), 1);
      changes.tell();
    };
  }, [id]);
  return useSyncExternalStore(changes.subscribe, () => open.slice(0, -1).includes(id));
}
