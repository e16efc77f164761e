import { mediaUrlOf } from "@shelftrail/domain/api/media";
import { useQueries } from "@tanstack/react-query";
import { photoFileKeyOf } from "../services/queryService";
import { useServices } from "./useServices";

/** Where each photo can be seen: its file while the phone has one, or else the server. Null until known. */
export function usePhotoUrls(ids: readonly string[]) {
  const { photoFiles } = useServices();
  return useQueries({
    queries: ids.map((id) => ({
      queryKey: photoFileKeyOf(id),
      queryFn: async () => (await photoFiles.uriOf(id).catch(() => null)) ?? mediaUrlOf(id),
      networkMode: "always" as const,
      staleTime: Infinity,
      gcTime: 0,
    })),
  }).map(({ data }) => data ?? null);
}
