import type { Tags } from "../../addresses/formats/osmElements";
import type { NetworkName } from "../graph";

// What OpenStreetMap's tags say about who may go where, and how fast.

/** From the most specific key to the most general. The first that is set decides. */
const ACCESS_KEYS: Record<NetworkName, string[]> = {
  car: ["motorcar", "motor_vehicle", "vehicle"],
  motorcycle: ["motorcycle", "motor_vehicle", "vehicle"],
  foot: ["foot"],
};
const MODE_KEYS = [...new Set(Object.values(ACCESS_KEYS).flat())];

export const ROAD_TAGS = [
  ..."highway route junction oneway access area service motorroad surface tunnel duration sidewalk".split(
    " ",
  ),
  ..."maxspeed maxspeed:forward maxspeed:backward barrier locked type restriction except".split(
    " ",
  ),
  ...MODE_KEYS.flatMap((key) => [
    key,
    `oneway:${key}`,
    `restriction:${key}`,
    `${key}:forward`,
    `${key}:backward`,
  ]),
];

/** For a road with no speed limit on the map. */
const USUAL_KMH = new Map(
  Object.entries({
    motorway: 90,
    motorway_link: 55,
    trunk: 70,
    trunk_link: 45,
    primary: 55,
    primary_link: 40,
    secondary: 48,
    secondary_link: 35,
    tertiary: 40,
    tertiary_link: 30,
    unclassified: 33,
    residential: 28,
    road: 25,
    living_street: 12,
    service: 15,
    track: 10,
  }),
);
const MINOR_ROAD = /^(unclassified|residential|road|living_street|service|track)$/;
const FOOTPATH = /^(footway|path|pedestrian|steps|corridor|platform|elevator)$/;
/** Open only to those whom a tag of their own lets in. */
const RESERVED = /^(cycleway|bridleway|busway|footway|path|pedestrian)$/;
const UNPAVED = /^(unpaved|dirt|earth|ground|gravel|sand|mud|grass)$/;
const WALKING_KMH = 5;
const FERRY_KMH = 12;
const KM_A_MILE = 1.609;

const ALLOWED = /\b(yes|designated|permissive|official|unknown)\b/;
/** Allowed to those who have business there. */
const ALLOWED_TO_VISIT = /\b(destination|customers|delivery|discouraged)\b/;

const firstOf = (tags: Tags, keys: readonly string[]) => keys.map((key) => tags[key]).find(Boolean);
const ownAccess = (tags: Tags, network: NetworkName) => firstOf(tags, ACCESS_KEYS[network]);
const lets = (access: string) => ALLOWED.test(access) || ALLOWED_TO_VISIT.test(access);

/** How one network may use a way. */
export interface WayUse {
  /** Along the way and against it. 0 where that is forbidden. */
  kmh: [number, number];
  /** Above 1, a route takes it only to save that much time. */
  dislike: number;
  stoppable: boolean;
  /** A ferry's whole crossing, where the map gives it. */
  seconds?: number;
}

function isOpen(tags: Tags, network: NetworkName) {
  const { highway = "", route, access } = tags;
  const own = ownAccess(tags, network);
  if (route === "ferry") return lets(own ?? access ?? (network === "foot" ? "yes" : "no"));
  const isRoad = USUAL_KMH.has(highway);
  if (network !== "foot") {
    if (tags.area === "yes" || tags.service === "emergency_access") return false;
    return own ? lets(own) && (isRoad || RESERVED.test(highway)) : isRoad && lets(access ?? "yes");
  }
  const isWalked = isRoad || FOOTPATH.test(highway);
  if (own) return lets(own) && (isWalked || RESERVED.test(highway));
  return (
    isWalked && !highway.startsWith("motorway") && tags.motorroad !== "yes" && lets(access ?? "yes")
  );
}

/** Whether it may be used along its nodes, and against them. */
function directionsOf(tags: Tags, network: NetworkName) {
  const keys = ACCESS_KEYS[network];
  const implied =
    /^(roundabout|circular)$/.test(tags.junction ?? "") || tags.highway === "motorway";
  const general = network === "foot" ? "no" : (tags.oneway ?? (implied ? "yes" : "no"));
  const oneway =
    firstOf(
      tags,
      keys.map((key) => `oneway:${key}`),
    ) ?? general;
  const allows = (side: string) =>
    lets(
      firstOf(
        tags,
        keys.map((key) => `${key}:${side}`),
      ) ?? "yes",
    );
  return [
    allows("forward") && !/^(-1|reverse|reversible)$/.test(oneway),
    allows("backward") && !/^(yes|true|1|reversible)$/.test(oneway),
  ];
}

function drivingKmh(tags: Tags, side: string) {
  const { highway = "", surface = "" } = tags;
  const usual = USUAL_KMH.get(highway) ?? 10;
  const [, limit, miles] =
    /^(\d+(?:\.\d+)?) ?(mph)?/.exec(tags[`maxspeed:${side}`] ?? tags.maxspeed ?? "") ?? [];
  const signed = Number(limit) * (miles ? KM_A_MILE : 1) || usual;
  // Nobody keeps up the limit in a side street, or on a dirt road.
  return Math.max(
    3,
    Math.min(
      signed,
      MINOR_ROAD.test(highway) ? usual * 1.2 : 120,
      UNPAVED.test(surface) ? usual * 0.7 : 120,
    ),
  );
}

/** From `MM`, `HH:MM` or `HH:MM:SS`. */
function secondsIn(duration = "") {
  const [hours, minutes, seconds = 0] = (duration.includes(":") ? duration : `0:${duration}`)
    .split(":")
    .map(Number);
  return Math.min(86_400, hours * 3600 + minutes * 60 + seconds) || undefined;
}

function dislikeOf(tags: Tags, network: NetworkName) {
  const { highway = "", service = "" } = tags;
  const toVisit = ALLOWED_TO_VISIT.test(ownAccess(tags, network) ?? tags.access ?? "");
  if (network === "foot") return toVisit || /^(driveway|alley)$/.test(service) ? 2 : 1;
  if (toVisit || /^(driveway|parking_aisle|drive-through)$/.test(service)) return 4;
  return MINOR_ROAD.test(highway) ? 1.2 : 1;
}

export function wayUse(tags: Tags, network: NetworkName): WayUse | null {
  if (!isOpen(tags, network)) return null;
  const { highway = "" } = tags;
  const isFerry = tags.route === "ferry";
  const kmhOf = (side: string) => {
    if (isFerry) return FERRY_KMH;
    return network !== "foot"
      ? drivingKmh(tags, side)
      : WALKING_KMH / (highway === "steps" ? 2 : 1);
  };
  const [along, against] = directionsOf(tags, network);
  return {
    kmh: [along ? kmhOf("forward") : 0, against ? kmhOf("backward") : 0],
    dislike: dislikeOf(tags, network),
    stoppable:
      !isFerry &&
      !highway.startsWith("motorway") &&
      tags.motorroad !== "yes" &&
      tags.tunnel !== "yes",
    seconds: isFerry ? secondsIn(tags.duration) : undefined,
  };
}

const WALLS = /^(wall|fence|hedge|retaining_wall|ditch)$/;
/** Any other barrier stops vehicles, unless its tags say otherwise. */
const OPENS_FOR_VEHICLES =
  /gate$|^(no|entrance|toll_booth|border_control|cattle_grid|height_restrictor|sally_port|arch|kerb)$/;
const FOOT_GATES = /^(kissing|wicket)_gate$/;

export function blocks(tags: Tags, network: NetworkName) {
  const { barrier, locked } = tags;
  if (!barrier) return false;
  const own = ownAccess(tags, network);
  if (own) return !lets(own);
  if (locked === "yes" || !lets(tags.access ?? "yes")) return true;
  return network === "foot"
    ? WALLS.test(barrier)
    : FOOT_GATES.test(barrier) || !OPENS_FOR_VEHICLES.test(barrier);
}

/** Whether a relation forbids its turn to a network, or every other. Those for certain hours are not read. */
export function restrictionOf(tags: Tags, network: NetworkName): "no" | "only" | undefined {
  const keys = ACCESS_KEYS[network];
  const isExempt = tags.except?.split(";").some((key) => keys.includes(key.trim()));
  const isGeneral = ["restriction", ...keys.map((key) => `restriction:${key}`)].includes(
    tags.type ?? "",
  );
  const rule =
    firstOf(
      tags,
      keys.map((key) => `restriction:${key}`),
    ) ?? (isGeneral ? tags.restriction : "");
  if (network === "foot" || isExempt || rule?.endsWith("_on_red")) return undefined;
  return (["no", "only"] as const).find((kind) => rule?.startsWith(`${kind}_`));
}
