import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { skipToken, useQueries, useQuery } from "@tanstack/react-query";
import { KEPT_NOW, pictureToKeep } from "../services/keptFiles";
import { useServices } from "./useServices";

const FIRST_PAUSE_MS = 2_000;
const LONGEST_PAUSE_MS = 10 * MINUTE_MS;

/** Its `data` is a local URI for a `/media/:id` URL: fetched once, and then there with no signal. */
export function useKeptFile(url: string | null | undefined) {
  const { keptFiles } = useServices();
  return useQuery({
    queryKey: ["kept file", url],
    queryFn: url ? () => keptFiles.keep({ url }) : skipToken,
  });
}

/** Fetches things one by one for when there is no signal, and goes back for any that did not come. */
export function useKeptAhead<Wanted>(
  wanted: readonly Wanted[],
  keep: (one: Wanted) => Promise<unknown>,
) {
  useQuery({
    queryKey: ["kept ahead", wanted],
    async queryFn({ client, signal }) {
      const failures: unknown[] = [];
      for (const one of wanted)
        if (!signal.aborted) await keep(one).catch((error) => failures.push(error));
      void client.invalidateQueries({ queryKey: KEPT_NOW });
      if (failures.length > 0) throw failures[0];
      return wanted.length;
    },
    enabled: wanted.length > 0,
    networkMode: "online",
    staleTime: LONGEST_PAUSE_MS,
    gcTime: 0,
    retry: false,
    refetchInterval: ({ state }) =>
      state.status === "error" &&
      Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** (state.errorUpdateCount - 1)),
  });
}

/** Where each picture can be seen: its kept file if there is one, or else the server. */
export function useKeptPictures(urls: readonly string[], size: "full" | "thumb") {
  const { keptFiles } = useServices();
  return useQueries({
    queries: urls.map((url) => ({
      queryKey: [...KEPT_NOW, url, size],
      queryFn: async () => (await keptFiles.uriOf(pictureToKeep(url, size).name)) ?? url,
      networkMode: "always" as const,
    })),
  }).map(({ data, isError }, index) => (isError ? urls[index] : data));
}
