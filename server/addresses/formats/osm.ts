import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import { houseNumberIn, type AddressPoint } from "../load/addressPoint";
import { NodePositions, osmElements, type OsmElement, type Tags } from "./osmElements";

/** Ways hold only their nodes' ids: one pass learns which nodes matter, and the next where they are. */
export const OSM_PASSES = 2;

const ADDRESS_TAGS = ["street", "place", "housenumber", "suburb", "city", "state", "postcode"];
const TAGS = ["name", "shop", "amenity", "highway", ...ADDRESS_TAGS.map((tag) => `addr:${tag}`)];

const SELLING_AMENITIES =
  /^(pharmacy|fuel|marketplace|restaurant|fast_food|cafe|bar|pub|veterinary)$/;
const NOT_STREETS =
  /^(platform|bus_stop|proposed|construction|services|rest_area|corridor|elevator|cycleway)$/;

/** Close enough together for a street's points to be seen as one stretch. */
const STREET_STEP_M = 150;
const STREET_NODES_APART = 4;

const shopName = ({ name = "", shop, amenity = "" }: Tags) =>
  shop || SELLING_AMENITIES.test(amenity) ? name : "";
const streetOfDoor = (tags: Tags) => tags["addr:street"] ?? tags["addr:place"] ?? "";
const isDoor = (tags: Tags) => Boolean(streetOfDoor(tags) || shopName(tags));
const isStreet = ({ name, highway }: Tags) =>
  Boolean(name && highway && !NOT_STREETS.test(highway));

/** A street is traced through some of its nodes, and a building placed between two opposite corners. */
function neededNodes(refs: readonly number[], tags: Tags): number[] {
  if (isStreet(tags))
    return refs.filter((_, i) => i % STREET_NODES_APART === 0 || i === refs.length - 1);
  return isDoor(tags) ? [refs[0], refs[(refs.length - 1) >> 1]] : [];
}

const doorAt = ({ lat, lon }: Point, tags: Tags): AddressPoint => ({
  lat,
  lon,
  number: houseNumberIn(tags["addr:housenumber"] ?? ""),
  street: streetOfDoor(tags),
  shop: shopName(tags),
  district: tags["addr:suburb"] ?? "",
  city: tags["addr:city"] ?? "",
  region: tags["addr:state"] ?? "",
  postcode: tags["addr:postcode"] ?? "",
});

const partWay = (from: Point, to: Point, share: number) => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: from.lon + (to.lon - from.lon) * share,
});

const trace = (corners: readonly Point[]) =>
  corners.flatMap((to, i) => {
    const from = corners[i - 1] ?? to;
    const steps = Math.ceil(metresBetween(from, to) / STREET_STEP_M) || 1;
    return Array.from({ length: steps }, (_, step) => partWay(from, to, (step + 1) / steps));
  });

function pointsOf(element: OsmElement, nodes: NodePositions): AddressPoint[] {
  const { tags = {} } = element;
  if (element.type === "node") return isDoor(tags) ? [doorAt(element, tags)] : [];
  if (element.type !== "way") return [];
  const corners = neededNodes(element.refs, tags).flatMap((id) => nodes.get(id) ?? []);
  if (isStreet(tags))
    return trace(corners).map((point) => doorAt(point, { "addr:street": tags.name }));
  return corners.length > 0
    ? [doorAt(partWay(corners[0], corners[corners.length - 1], 0.5), tags)]
    : [];
}

export async function* osmPoints(
  open: () => AsyncIterable<Buffer>,
): AsyncGenerator<AddressPoint[]> {
  const nodes = new NodePositions();
  for await (const block of osmElements(open(), TAGS)) {
    for (const element of block) {
      if (element.type !== "way" || !element.tags) continue;
      for (const id of neededNodes(element.refs, element.tags)) nodes.want(id);
    }
  }
  nodes.seal();

  // An extract lists its nodes before its ways.
  for await (const block of osmElements(open(), TAGS)) {
    for (const element of block) if (element.type === "node") nodes.offer(element.id, element);
    yield block.filter((element) => element.tags).flatMap((element) => pointsOf(element, nodes));
  }
}
