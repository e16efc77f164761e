import { downloadMedia, mediaIdOf } from "@shelftrail/domain/api/media";
import { noSession } from "@shelftrail/domain/api/problems";
import { defineProblem, Problem } from "@shelftrail/domain/problem";
import type { ApiClient, Download } from "../api/client";
import { NoAnswer, Refusal } from "../api/errors";
import type { SessionService } from "../session/sessionService";
import type { FileShelf } from "./fileShelf";

const noRoom = defineProblem("no_room_for_file", 507, {
  en: "This file could not be saved on the device. Free some space and try again.",
  pt: "Não foi possível salvar este arquivo no aparelho. Libere espaço e tente de novo.",
});

export type OnProgress = (fraction: number) => void;

interface Dependencies {
  api: ApiClient;
  session: SessionService;
  shelf: FileShelf;
}

/** Stored files that the signed-in user can open with no signal. They go when that user signs out. */
export function createKeptFiles({ api, session, shelf }: Dependencies) {
  const arriving = new Map<string, Promise<string>>();
  const watchers = new Map<string, OnProgress>();

  function owner() {
    const userId = session.current()?.user.id;
    if (!userId) throw noSession();
    return userId;
  }

  async function discard(userId: string, unwanted: (name: string) => boolean = () => true) {
    const names = (await shelf.names(userId)).filter(unwanted);
    await Promise.allSettled(names.map((name) => shelf.remove(userId, name)));
  }

  async function fetchUnlessKept(userId: string, url: string, name: string) {
    if (!(await shelf.names(userId)).includes(name)) {
      const download: Download = async (adapter) => {
        const file = await api.download(downloadMedia, {
          params: { id: mediaIdOf(url) },
          asUser: userId,
          adapter,
          onProgress: (fraction) => watchers.get(userId + name)?.(fraction),
        });
        if (owner() !== userId) throw noSession();
        return file;
      };
      await shelf.save(userId, name, download).catch((error: unknown) => {
        throw [NoAnswer, Refusal, Problem].some((kind) => error instanceof kind) ? error : noRoom();
      });
    }
    return shelf.uriOf(userId, name);
  }

  session.onSignOut((userId) => discard(userId));

  return {
    /** The local URI of a `/media/:id` URL. It is downloaded once, however many ask. */
    async keep(url: string, name = mediaIdOf(url), onProgress?: OnProgress) {
      const key = owner() + name;
      if (onProgress) watchers.set(key, onProgress);
      const uri =
        arriving.get(key) ??
        fetchUnlessKept(owner(), url, name).finally(() => {
          arriving.delete(key);
          watchers.delete(key);
        });
      arriving.set(key, uri);
      return uri;
    },
    names: async () => shelf.names(owner()),
    discard: async (unwanted: (name: string) => boolean) => discard(owner(), unwanted),
  };
}
