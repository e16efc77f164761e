import type { Database } from "../../server/db/database";
import { buildRegion } from "../../server/roads/build/buildRegion";
import { cutIntoStreets } from "../../server/roads/build/streets";
import { readMap } from "../../server/roads/osm/readMap";
import { saveRegion } from "../../server/roads/storedRegions";
import { inventedMap } from "./inventedMap";

export { RIVER_LON } from "./inventedMap";

export async function loadDemoRoads({ addressPool }: Database) {
  const region = buildRegion(cutIntoStreets(await readMap([inventedMap()])));
  await saveRegion(addressPool, "demo", region);
}
