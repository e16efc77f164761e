import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import { useHasLayers } from "../../components/overlays/layers";
import { useIsShown } from "../../hooks";

export const cardIdOf = (visitId: string) => `review-${visitId}`;

const STEPS: Partial<Record<string, number>> = { j: 1, k: -1 };

/** In a browser, J and K move through the list, and the given keys act on the item that they reach. */
export function useReviewKeys<Item extends { id: string }>(
  items: readonly Item[],
  actions: Partial<Record<string, (item: Item) => void>>,
) {
  const [place, setPlace] = useState<{ id?: string; index: number }>({ index: 0 });
  const [used, setUsed] = useState(false);
  // It stays with its item when others come or go, and passes to the next when that one goes.
  const found = items.findIndex(({ id }) => id === place.id);
  const index = found >= 0 ? found : Math.min(place.index, items.length - 1);
  const current = index >= 0 ? items[index] : undefined;
  if (current && (current.id !== place.id || index !== place.index))
    setPlace({ id: current.id, index });

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const key = event.key.toLowerCase();
    const step = STEPS[key];
    const act = event.repeat ? undefined : actions[key];
    if (!current || !(step || act) || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    setUsed(true);
    act?.(current);
    if (step && items[index + step]) setPlace({ id: items[index + step].id, index: index + step });
  });

  const listening = [useIsShown(), !useHasLayers(), Platform.OS === "web"].every(Boolean);
  useEffect(() => {
    if (!listening) return;
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener("keydown", listener);
    return () => window.removeEventListener("keydown", listener);
  }, [listening]);

  useEffect(() => {
    if (used && place.id)
      document.getElementById(cardIdOf(place.id))?.scrollIntoView({ block: "nearest" });
  }, [used, place.id]);

  return current;
}
