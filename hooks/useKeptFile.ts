import { skipToken, useQuery } from "@tanstack/react-query";
import { useServices } from "./useServices";

/** Its `data` is a local URI for a `/media/:id` URL: fetched once, and then there with no signal. */
export function useKeptFile(url: string | null | undefined) {
  const { keptFiles } = useServices();
  return useQuery({
    queryKey: ["kept file", url],
    queryFn: url ? () => keptFiles.keep(url) : skipToken,
  });
}
