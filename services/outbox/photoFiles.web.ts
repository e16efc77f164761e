import { createStore, del, get, set } from "idb-keyval";
import type { PhotoFiles } from "./ports";

const photos = createStore("shelftrail-outbox", "photos");
const objectUrls = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  async keep(id, temporaryUri) {
    await set(id, await (await fetch(temporaryUri)).blob(), photos);
    objectUrls.set(id, temporaryUri);
  },
  async uriOf(id) {
    const blob = await get<Blob>(id, photos);
    if (!blob) return null;
    const uri = objectUrls.get(id) ?? URL.createObjectURL(blob);
    objectUrls.set(id, uri);
    return uri;
  },
  async remove(id) {
    await del(id, photos);
    URL.revokeObjectURL(objectUrls.get(id) ?? "");
    objectUrls.delete(id);
  },
};
