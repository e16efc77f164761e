import { Directory, File, Paths } from "expo-file-system";
import type { Download } from "../api/client";
import { downloadToDisk } from "../downloadToDisk";

const folderOf = (userId: string) => new Directory(Paths.document, "kept", userId);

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
    await downloadToDisk(download, partial);
    await partial.move(new File(folderOf(userId), name));
  },

  remove: async (userId: string, name: string) => new File(folderOf(userId), name).delete(),
};

export type FileShelf = typeof fileShelf;
