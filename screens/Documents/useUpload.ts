import { mediaUrl, uploadMedia } from "@shelftrail/domain/api/media";
import { useEffect, useRef, useState } from "react";
import { useServices } from "../../hooks";
import type { LocalFile } from "../../services/api/client";

/** Sends a file once, however often its form is saved. Leaving the screen stops it. */
export function useUpload() {
  const { api } = useServices();
  const [progress, setProgress] = useState<number>();
  const sent = useRef(new Map<string, { url: string; name: string }>());
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function urlOf(file: LocalFile) {
    const known = mediaUrl.safeParse(file.uri).data ?? sent.current.get(file.uri)?.url;
    if (known) return known;
    running.current = new AbortController();
    setProgress(0);
    const { url } = await api
      .upload(uploadMedia, file, {}, { onProgress: setProgress, signal: running.current.signal })
      .finally(() => setProgress(undefined));
    sent.current.set(file.uri, { url, name: file.name });
    return url;
  }

  const nameOf = (url: string) => [...sent.current.values()].find((file) => file.url === url)?.name;

  return { urlOf, nameOf, progress };
}
