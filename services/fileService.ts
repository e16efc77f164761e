import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";
import type { DownloadedFile, LocalFile } from "./api/client";

export const deviceFiles = {
  /** React Native streams a part of this shape from disk; the DOM's types only know of blobs. */
  formPart: async ({ uri, name, mime }: LocalFile) =>
    ({ uri, name, type: mime }) as unknown as Blob,

  /** Offers the file to the share sheet, from where it can be saved or sent. */
  async save({ bytes, name, mime }: DownloadedFile) {
    const file = new File(Paths.cache, name.replace(/[/\\]/g, "-"));
    file.create({ overwrite: true });
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
  },

  async forgetPictures() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

export type FileService = typeof deviceFiles;
