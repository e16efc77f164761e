import { pinsTheDoor, type AddressHit } from "@shelftrail/domain/api/geocode";
import type { PinSource } from "@shelftrail/domain/api/stores";
import type { Point } from "@shelftrail/domain/rules/geo";
import { keyOf, wordsOf } from "../addresses/words/normalise";

export type Pin = Point & { pinConfirmed: boolean; pinSource: PinSource };
type Pinned = Pin & { address: string };

export const pinOf = ({ lat, lon, pinConfirmed, pinSource }: Pin): Pin => ({
  lat,
  lon,
  pinConfirmed,
  pinSource,
});

export const pinAt = (hit: AddressHit) =>
  pinOf({ ...hit, pinConfirmed: pinsTheDoor(hit) && !hit.doubtful, pinSource: "address" });

/** What all spellings of an address have in common. */
export const addressKey = (address: string) => keyOf(wordsOf(address));

/** Whether one address key is the other with more before or after it, such as its town. */
export const oneExtendsOther = (a: string, b: string) =>
  [
    [a, b],
    [b, a],
  ].some(([long, short]) => long.startsWith(`${short} `) || long.endsWith(` ${short}`));

/** What a new text does to a store's address. Another spelling does nothing. */
function changeOf({ address }: Pinned, written: string) {
  if (!written || written === address) return undefined;
  const [before, after] = [address, written].map(addressKey);
  if (before === after) return undefined;
  return !before || oneExtendsOther(before, after) ? "completes" : "moves";
}

/** An address is looked up once: looking again could give another guess. */
export const followsAddress = (store: Pinned, written: string) =>
  store.pinSource === "address" && changeOf(store, written) !== undefined;

/** A pin that came from the address follows it to `hit`. Any other waits to be confirmed. */
export function pinAfterAddress(store: Pinned, written: string, hit: AddressHit | undefined): Pin {
  const change = changeOf(store, written);
  const found = hit && followsAddress(store, written) ? pinAt(hit) : undefined;
  if (change !== "moves")
    return found && (found.pinConfirmed || !store.pinConfirmed) ? found : pinOf(store);
  const pinSource = store.pinSource === "address" ? "address" : "former_address";
  return found ?? { ...pinOf(store), pinConfirmed: false, pinSource };
}
