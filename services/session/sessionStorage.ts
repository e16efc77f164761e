import type { Session } from "@shelftrail/domain/api/accounts";
import { company } from "@shelftrail/domain/api/company";
import { tolerant } from "@shelftrail/domain/api/tolerant";
import { user } from "@shelftrail/domain/api/records";

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Identity = Pick<Session, "user" | "company" | "signedOut">;

/** Gives an identity that an older version stored the fields that it lacks. */
export const completed = (stored: Identity): Identity => ({
  ...stored,
  user: tolerant(user).safeParse(stored.user).data ?? stored.user,
  company: tolerant(company).safeParse(stored.company).data ?? stored.company,
});

export interface Tokens extends Pick<Session, "accessToken" | "refreshToken"> {
  receivedAt: number;
}

/** A sign-out that the server has not heard of yet. */
type Farewell = Pick<Session, "refreshToken">;

export function slot<Value>(store: KeyValueStore | undefined, name: string) {
  const key = `shelftrail.session.${name}`;
  return {
    read: async (): Promise<Value | null> => JSON.parse((await store?.getItem(key)) ?? "null"),
    write: async (value: Value | null) =>
      value === null ? store?.removeItem(key) : store?.setItem(key, JSON.stringify(value)),
  };
}

/** Without `secrets`, as in a browser, no token is ever written down. */
export const createSessionStorage = (storage: KeyValueStore, secrets?: KeyValueStore) => ({
  identity: slot<Identity>(storage, "identity"),
  tokens: slot<Tokens>(secrets, "tokens"),
  farewell: slot<Farewell>(secrets ?? storage, "farewell"),
});
