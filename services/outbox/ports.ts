import type { PhotoItem } from "./format";

// What the outbox is handed. Nothing here or behind it needs React or a phone, so Node can run it.

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Durable photo files by id. No path is ever stored, since iOS moves the app's folder on update. */
export interface PhotoFiles {
  /** Takes a photo out of the temporary place where the camera left it. */
  keep(id: string, temporaryUri: string): Promise<void>;
  /** Null when there is no such file. */
  uriOf(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
}

/** When and how a photo was made, as far as that is known. */
export type PhotoFacts = Pick<PhotoItem, "takenAt" | "source">;

export interface PickedPhoto extends PhotoFacts {
  uri: string;
}

/** Whatever answered, which may be a proxy or a Wi-Fi login page. */
export interface Reply {
  status: number;
  body: unknown;
}

/** Both calls reject when nothing answers. */
export interface Transport {
  sendChanges(body: { sentAt: string; changes: unknown[] }): Promise<Reply>;
  sendPhoto(
    photo: PhotoFacts & { id: string },
    uri: string,
    onProgress: (fraction: number) => void,
  ): Promise<Reply>;
}

export interface Clock {
  now(): Date;
  /** Returns the function that cancels it. */
  after(ms: number, work: () => unknown): () => void;
}

/** Other copies of the app on the same storage: a browser's tabs. */
export interface Tabs {
  /** Runs `work` while no other tab runs work of that name. */
  alone(name: string, work: () => Promise<void>): Promise<void>;
  /** Tells of each key that another tab writes. Returns the function that stops it. */
  watch(listener: (key: string) => void): () => void;
}

export interface OutboxPorts {
  storage: KeyValueStorage;
  files: PhotoFiles;
  transport: Transport;
  clock: Clock;
  tabs: Tabs;
  isOnline(): boolean;
}
