import type { Store } from "../api/stores";
import type { SentPosition } from "../api/sync";
import type { Visit, VisitFlag } from "../api/visits";
import { MINUTE_MS } from "./dates";
import { metresBetween } from "./geo";
import { stayMs } from "./visitTime";

const VAGUE_FIX_M = 200;
const FAR_BEYOND_RADIUS_M = 500;
const SHORT_VISIT_SHARE = 1 / 4;
export const OLD_PHOTO_MIN = 60;

type Pin = Pick<Store, "lat" | "lon" | "radiusM">;

export interface PinnedStore extends Pin, Pick<Store, "pinConfirmed"> {
  /** Pins that the store has had since the visit was published, which a phone may still show. */
  formerPins?: readonly Pin[];
}

export function withFlags<V extends Pick<Visit, "flags">>(
  visit: V,
  ...raised: (VisitFlag | false)[]
): V {
  const added = raised.filter((flag): flag is VisitFlag => flag && !visit.flags.includes(flag));
  return added.length ? { ...visit, flags: [...visit.flags, ...added] } : visit;
}

/** Where a phone was, measured from the store's pin, or from a former pin whose radius holds it. */
export function placeOf({ lat, lon, accuracyM }: SentPosition, store: PinnedStore) {
  if (typeof lat !== "number" || typeof lon !== "number") return null;
  const holds = (pin: Pin) => metresBetween({ lat, lon }, pin) <= pin.radiusM;
  const pin = [store, ...(store.formerPins ?? [])].find(holds) ?? store;
  const distM = metresBetween({ lat, lon }, pin);
  // iOS reports an unknown accuracy as a negative one.
  const accuracy = typeof accuracyM === "number" && accuracyM >= 0 ? accuracyM : null;
  return {
    lat,
    lon,
    accuracyM: accuracy,
    distM,
    outside: distM > pin.radiusM,
    /** Outside however wrong the fix may be. */
    clearlyOutside: distM - (accuracy ?? 0) > pin.radiusM,
    weak: accuracy !== null && accuracy > Math.max(pin.radiusM, VAGUE_FIX_M),
    atFormerPin: pin !== store,
  };
}
export type Place = NonNullable<ReturnType<typeof placeOf>>;

export function arrivalFlags(place: Place | null, store: PinnedStore): (VisitFlag | false)[] {
  if (!place) return ["no_position"];
  const away = place.weak ? place.clearlyOutside : place.outside;
  return [
    away && (store.pinConfirmed ? "outside_radius" : "pin_unconfirmed"),
    place.weak && "weak_position",
    place.atFormerPin && "pin_moved",
  ];
}

function leftFar({ checkInLat, checkInLon }: Visit, place: Place | null, store: PinnedStore) {
  const far = store.radiusM + FAR_BEYOND_RADIUS_M;
  if (!place || place.weak || !place.outside || place.distM <= far) return false;
  if (store.pinConfirmed) return true;
  // A guessed pin proves nothing, unless the check-in was as far from here.
  return (
    checkInLat !== null &&
    checkInLon !== null &&
    metresBetween(place, { lat: checkInLat, lon: checkInLon }) > far
  );
}

/** Nobody planned the minutes of a visit that has no route. */
const wasShort = (visit: Visit) =>
  visit.routeId !== null &&
  (stayMs(visit) ?? Infinity) < visit.plannedMin * MINUTE_MS * SHORT_VISIT_SHARE;

/** Of a visit that has just been checked out at `place`. */
export const departureFlags = (
  visit: Visit,
  place: Place | null,
  store: PinnedStore,
): (VisitFlag | false)[] => [
  leftFar(visit, place, store) && "left_far",
  wasShort(visit) && "short_visit",
];

export const isOldPhoto = (takenAt: string | null, { checkInAt }: Pick<Visit, "checkInAt">) =>
  takenAt !== null &&
  checkInAt !== null &&
  Date.parse(checkInAt) - Date.parse(takenAt) > OLD_PHOTO_MIN * MINUTE_MS;
