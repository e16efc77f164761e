import { createStore, del, get, keys, set } from "idb-keyval";
import type { Download } from "../api/client";

const files = createStore("shelftrail-kept", "files");
const objectUrls = new Map<string, string>();

/** Where a browser keeps each user's downloaded files. */
export const fileShelf = {
  names: async (userId: string) =>
    (await keys<string[]>(files)).flatMap(([owner, name]) => (owner === userId ? name : [])),

  async uriOf(userId: string, name: string) {
    const blob = (await get<Blob>([userId, name], files)) ?? new Blob();
    const uri = objectUrls.get(userId + name) ?? URL.createObjectURL(blob);
    objectUrls.set(userId + name, uri);
    return uri;
  },

  async save(userId: string, name: string, download: Download) {
    const { bytes, mime } = await download();
    await set([userId, name], new Blob([bytes], { type: mime }), files);
  },

  write: (userId: string, name: string, text: string) => set([userId, name], text, files),

  read: async (userId: string, name: string) => (await get<string>([userId, name], files)) ?? "",

  async remove(userId: string, name: string) {
    URL.revokeObjectURL(objectUrls.get(userId + name) ?? "");
    objectUrls.delete(userId + name);
    await del([userId, name], files);
  },
};
