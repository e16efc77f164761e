import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";
import type { Download, LocalFile } from "./api/client";
import { downloadToDisk } from "./downloadToDisk";

export const deviceFiles = {
  /** React Native streams a part of this shape from disk; the DOM's types only know of blobs. */
  formPart: async ({ uri, name, mime }: LocalFile) =>
    ({ uri, name, type: mime }) as unknown as Blob,

  /** Pasted rows, as a file to upload. */
  fromText(text: string, name: string): LocalFile {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    return { uri: file.uri, name, mime: "text/csv" };
  },

  /** Offers the file to the share sheet, from where it can be saved or sent. */
  async save(download: Download) {
    await shareAsync(await downloadToDisk(download, Paths.cache));
  },

  async forgetPictures() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

export type FileService = typeof deviceFiles;
