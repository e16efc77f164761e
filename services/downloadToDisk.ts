import axios, { type AxiosAdapter } from "axios";
import { File, type Directory } from "expo-file-system";
import type { Download } from "./api/client";

/**
 * Writes a reply straight to a phone's disk, since a large one does not fit a cheap phone's memory.
 * In a folder, the file takes the name that the server gives it.
 */
export async function downloadToDisk(
  download: Download,
  target: File | Directory,
): Promise<string> {
  let uri = "";
  const stream: AxiosAdapter = async (config) => {
    ({ uri } = await File.downloadFileAsync(axios.getUri(config), target, {
      idempotent: true,
      headers: config.headers.toJSON(true) as Record<string, string>,
      signal: config.signal as AbortSignal,
      onProgress: ({ bytesWritten: loaded, totalBytes }) =>
        config.onDownloadProgress?.({
          loaded,
          bytes: 0,
          lengthComputable: totalBytes > 0,
          progress: totalBytes > 0 ? loaded / totalBytes : undefined,
        }),
    }));
    return { status: 200, statusText: "OK", headers: {}, data: null, config };
  };

  // Streaming cannot read a refusal or wait out a weak signal. An ordinary request does both.
  await download(stream).catch(async () => {
    const { bytes, name } = await download();
    const file = target instanceof File ? target : new File(target, name.replace(/[/\\]/g, "-"));
    file.create({ overwrite: true });
    file.write(new Uint8Array(bytes));
    uri = file.uri;
  });
  return uri;
}
