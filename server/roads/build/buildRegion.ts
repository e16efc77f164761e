import type { NetworkName, Region } from "../graph";
import { contract } from "./contract";
import { plainGraph } from "./plainGraph";
import type { CutMap } from "./streets";

/** Prepares a map for fast searches, by each way of travelling. */
export function buildRegion(map: CutMap, onProgress: (share: number) => void = () => {}): Region {
  const build = (network: NetworkName, from: number, to: number) =>
    contract(plainGraph(map, network), (share) => onProgress(from + share * (to - from)));
  return {
    box: map.box,
    streets: map.streets,
    car: build("car", 0, 0.25),
    motorcycle: build("motorcycle", 0.25, 0.5),
    foot: build("foot", 0.5, 1),
  };
}
