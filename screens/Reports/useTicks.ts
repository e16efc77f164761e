import { useState } from "react";

/** Which of the listed rows are ticked. A row that leaves the list no longer counts. */
export function useTicks(listedIds: readonly string[]) {
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const ids = listedIds.filter((id) => ticked.has(id));
  return {
    ids,
    all: ids.length > 0 && ids.length === listedIds.length,
    has: (id: string) => ticked.has(id),
    set: (id: string, on: boolean) =>
      setTicked(new Set(on ? [...ids, id] : ids.filter((other) => other !== id))),
    setAll: (on: boolean) => setTicked(new Set(on ? listedIds : [])),
  };
}

export type Ticks = ReturnType<typeof useTicks>;
