import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import { chainKey, codeKey } from "@shelftrail/domain/rules/storeKeys";
import { compareNames, nameKey, type Likeness } from "../../sheets/import/likeness";
import { addressKey, oneExtendsOther } from "../pins";

/** What tells one store from another, as a row or the store itself has it. */
interface Traits {
  code: string;
  chain: string;
  /** Empty for a name such as "Loja 1", which says no more than the code. */
  name: string;
  address: string;
  points: Point[];
}

export type Verdict = "same" | "unclear" | "new";

const JUST_A_NUMBER = /^((loja|lj|store|shop|tienda|pdv|filial|sucursal|unidade) )?(no? )?\d+$/;
const SAME_DOOR_M = 30;
const SAME_BLOCK_M = 200;

export function traitsOf(
  described: { code?: string | null; chain?: string | null; name: string; address: string },
  points: (Point | null | undefined)[],
): Traits {
  const name = nameKey(described.name);
  return {
    code: codeKey(described.code ?? ""),
    chain: chainKey(described.chain),
    name: described.code && JUST_A_NUMBER.test(name) ? "" : name,
    address: addressKey(described.address),
    points: points.flatMap((point) => point ?? []),
  };
}

const streetOf = (address: string) => address.replace(/ ?\b\d+/, "").trim();

function compareAddresses(a: string, b: string): Likeness {
  if (!a || !b) return "unknown";
  // Without a house number it may be a whole street or town.
  if (a === b || oneExtendsOther(a, b)) return /\d/.test(a) && /\d/.test(b) ? "same" : "unknown";
  return streetOf(a) === streetOf(b) || compareNames(a, b) === "close" ? "close" : "different";
}

const digitsOf = ({ lat, lon }: Point) => [lat, lon].map((degrees) => Math.abs(degrees).toFixed(6));

/** A latitude or longitude that is repeated to its last digit shows a slip in the other. */
function comparePoints(ours: Point[], theirs: Point[]): Likeness {
  const metres = Math.min(...ours.flatMap((a) => theirs.map((b) => metresBetween(a, b))));
  if (metres === Infinity) return "unknown";
  if (metres <= SAME_DOOR_M) return "same";
  const kept = ours.flatMap(digitsOf);
  if (theirs.flatMap(digitsOf).some((digits) => kept.includes(digits))) return "close";
  return metres <= SAME_BLOCK_M ? "related" : "different";
}

function compare(row: Traits, store: Traits) {
  const both = [
    compareAddresses(row.address, store.address),
    comparePoints(row.points, store.points),
  ];
  const place = (["same", "close", "related", "different"] as const).find((likeness) =>
    both.includes(likeness),
  );
  return {
    chain: compareNames(row.chain, store.chain),
    name: compareNames(row.name, store.name),
    /** The better of what the address and the coordinates say. */
    place: place ?? ("unknown" as const),
    placeIsDisputed: both.includes("different"),
    placeIsTwiceSame: both.every((likeness) => likeness === "same"),
  };
}

const isAlike = (likeness: Likeness) => likeness === "same" || likeness === "close";

/** For a store that has the row's code. Chains number their stores alike, so the rest must fit too. */
function judgeByCode(row: Traits, store: Traits, isUnnamed: boolean): Verdict {
  const { chain, name, place, placeIsDisputed } = compare(row, store);
  if (chain === "different" || chain === "related")
    return place === "same" && name !== "different" ? "unclear" : "new";
  const staysPut =
    place === "same" || place === "unknown" || (chain === "same" && !placeIsDisputed);
  const keepsName =
    isAlike(name) || (chain === "same" ? name !== "different" : isUnnamed && !row.chain);
  return staysPut || keepsName ? "same" : "unclear";
}

/** For a store with no code in common. `nameIsTelling` if no other store or row has that name. */
function judgeByLooks(row: Traits, store: Traits, nameIsTelling: boolean): Verdict {
  const { chain, name, place, placeIsDisputed, placeIsTwiceSame } = compare(row, store);
  if (chain === "different") return "new";
  if (row.code && store.code) return name === "same" && placeIsTwiceSame ? "unclear" : "new";
  if (name === "same") {
    if (nameIsTelling)
      return place === "same" || (place === "close" && !placeIsDisputed) ? "same" : "unclear";
    if (place === "same") return placeIsDisputed ? "unclear" : "same";
    if (place === "close" && row.address !== "" && row.address === store.address) return "same";
    return placeIsDisputed ? "new" : "unclear";
  }
  if (placeIsDisputed && place !== "same") return "new";
  if (name === "close") return place === "same" && !placeIsDisputed ? "same" : "unclear";
  return placeIsTwiceSame || (name === "related" && place === "same") ? "unclear" : "new";
}

export const judge = (
  row: Traits,
  store: Traits,
  { isUnnamed = false, nameIsTelling = false },
): Verdict =>
  row.code && row.code === store.code
    ? judgeByCode(row, store, isUnnamed)
    : judgeByLooks(row, store, nameIsTelling);

/** Two that `judge` may take for one store share at least one of these keys. */
export const meetingKeys = ({ code, name, address, points }: Traits) => [
  ...(code ? [`code ${code}`] : []),
  ...(name ? [`name ${name}`] : []),
  ...(address ? [`address ${address}`, `street ${name}\n${streetOf(address)}`] : []),
  ...points.flatMap((point) => [
    `spot ${point.lat.toFixed(4)} ${point.lon.toFixed(4)}`,
    `block ${name}\n${point.lat.toFixed(2)} ${point.lon.toFixed(2)}`,
    ...digitsOf(point).map((digits) => `digits ${name}\n${digits}`),
  ]),
];
