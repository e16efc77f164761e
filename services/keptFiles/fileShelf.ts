import { Directory, File, Paths } from "expo-file-system";
import type { Download } from "../api/client";
import { downloadToDisk } from "../downloadToDisk";

const folderOf = (userId: string) => new Directory(Paths.document, "kept", userId);

/** A file gets its name only once it is whole. */
async function shelve(userId: string, name: string, fill: (file: File) => unknown) {
  folderOf(userId).create({ intermediates: true, idempotent: true });
  const partial = new File(Paths.cache, `${name}.partial`);
  await fill(partial);
  await partial.move(new File(folderOf(userId), name));
}

/** Where a phone keeps each user's downloaded files. */
export const fileShelf = {
  async names(userId: string) {
    const folder = folderOf(userId);
    return folder.exists ? folder.list().map((file) => file.name) : [];
  },

  uriOf: async (userId: string, name: string) => new File(folderOf(userId), name).uri,

  save: (userId: string, name: string, download: Download) =>
    shelve(userId, name, (file) => downloadToDisk(download, file)),

  write: (userId: string, name: string, text: string) =>
    shelve(userId, name, (file) => file.write(text)),

  read: (userId: string, name: string) => new File(folderOf(userId), name).text(),

  remove: async (userId: string, name: string) => new File(folderOf(userId), name).delete(),
};

export type FileShelf = typeof fileShelf;
