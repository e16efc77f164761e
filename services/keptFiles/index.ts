import { downloadMedia, mediaIdOf } from "@shelftrail/domain/api/media";
import { noSession } from "@shelftrail/domain/api/problems";
import { defineProblem, Problem } from "@shelftrail/domain/problem";
import type { ApiClient, Download } from "../api/client";
import { NoAnswer, Refusal } from "../api/errors";
import type { SessionService } from "../session/sessionService";
import type { FileShelf } from "./fileShelf";
import { createKeptReplies } from "./replies";

const noRoom = defineProblem("no_room_for_file", 507, {
  en: "This file could not be saved on the device. Free some space and try again.",
  pt: "Não foi possível salvar este arquivo no aparelho. Libere espaço e tente de novo.",
});

export type OnProgress = (fraction: number) => void;

interface FileToKeep {
  /** `/media/:id` */
  url: string;
  /** By default its id. */
  name?: string;
  size?: "full" | "thumb";
}

/** The start of the key of each query that tells what is kept. */
export const KEPT_NOW = ["kept now"];

export const PICTURE_PREFIX = "picture-";

/** A picture that belongs to the plan, and is kept for as long as the plan has it. */
export const pictureToKeep = (url: string, size: "full" | "thumb") => ({
  url,
  size,
  name: `${PICTURE_PREFIX}${size}-${mediaIdOf(url)}`,
});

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

  async function fetchUnlessKept(userId: string, name: string, { url, size }: FileToKeep) {
    if (!(await shelf.names(userId)).includes(name)) {
      const download: Download = async (adapter) => {
        const file = await api.download(downloadMedia, {
          params: { id: mediaIdOf(url) },
          query: { size },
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
    /** The local URI of a file. It is downloaded once, however many ask. */
    async keep(file: FileToKeep, onProgress?: OnProgress) {
      const { name = mediaIdOf(file.url) } = file;
      const key = owner() + name;
      if (onProgress) watchers.set(key, onProgress);
      const uri =
        arriving.get(key) ??
        fetchUnlessKept(owner(), name, file).finally(() => {
          arriving.delete(key);
          watchers.delete(key);
        });
      arriving.set(key, uri);
      return uri;
    },
    replies: createKeptReplies(shelf, owner, discard),
    names: async () => shelf.names(owner()),
    /** Null unless it is kept already. */
    uriOf: async (name: string) =>
      (await shelf.names(owner())).includes(name) ? shelf.uriOf(owner(), name) : null,
    /** Drops the files whose names have this prefix, but for those that are `wanted`. */
    keepOnly: async (prefix: string, wanted: readonly string[]) =>
      discard(owner(), (name) => name.startsWith(prefix) && !wanted.includes(name)),
  };
}
