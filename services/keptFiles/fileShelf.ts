import axios, { type AxiosAdapter } from "axios";
import { Directory, File, Paths } from "expo-file-system";
import type { Download } from "../api/client";

const folderOf = (userId: string) => new Directory(Paths.document, "kept", userId);

/** Writes the reply straight to disk: in memory, 20 MB would be copied more often than a cheap phone can bear. */
const streamTo =
  (file: File): AxiosAdapter =>
  async (config) => {
    await File.downloadFileAsync(axios.getUri(config), file, {
      idempotent: true,
      headers: { Authorization: String(config.headers.Authorization) },
      signal: config.signal as AbortSignal,
      onProgress: ({ bytesWritten: loaded, totalBytes }) =>
        config.onDownloadProgress?.({
          loaded,
          bytes: 0,
          lengthComputable: totalBytes > 0,
          progress: totalBytes > 0 ? loaded / totalBytes : undefined,
        }),
    });
    return { status: 200, statusText: "OK", headers: {}, data: null, config };
  };

/** Where a phone keeps each user's downloaded files. */
export const fileShelf = {
  async names(userId: string) {
    const folder = folderOf(userId);
    return folder.exists ? folder.list().map((file) => file.name) : [];
  },

  uriOf: async (userId: string, name: string) => new File(folderOf(userId), name).uri,

  /** The file gets its name only once it is whole. */
  async save(userId: string, name: string, download: Download) {
    folderOf(userId).create({ intermediates: true, idempotent: true });
    const partial = new File(Paths.cache, `${name}.partial`);
    // Streaming cannot read a refusal or wait out a weak signal. An ordinary request does both.
    await download(streamTo(partial)).catch(async () => {
      const { bytes } = await download();
      partial.create({ overwrite: true });
      partial.write(new Uint8Array(bytes));
    });
    await partial.move(new File(folderOf(userId), name));
  },

  remove: async (userId: string, name: string) => new File(folderOf(userId), name).delete(),
};

export type FileShelf = typeof fileShelf;
