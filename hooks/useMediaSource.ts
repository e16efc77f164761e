import { downloadMedia, mediaIdOf, mediaUrl } from "@shelftrail/domain/api/media";
import { useQuery } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import { useServices } from "./useServices";

/** What an image needs to load a `/media/:id` URL or a local URI. Undefined until that is known. */
export function useMediaSource(url: string, size: "full" | "thumb"): ImageSource | undefined {
  const { api, session, secrets } = useServices();
  const stored = mediaUrl.safeParse(url).success;
  // A browser sends its cookie instead.
  const needsToken = stored && secrets !== undefined;
  const { data: headers } = useQuery({
    queryKey: ["media headers"],
    // With no signal there may be no token, and the image may still be in the disk cache.
    queryFn: () => session.authorised(async (given) => given).catch(() => ({})),
    enabled: needsToken,
    networkMode: "always",
    refetchOnReconnect: true,
    staleTime: 0,
  });

  if (!stored) return { uri: url };
  if (needsToken && !headers) return undefined;
  const uri = api.urlOf(downloadMedia, { params: { id: mediaIdOf(url) }, query: { size } });
  return needsToken ? { uri, headers, cacheKey: uri } : { uri };
}
