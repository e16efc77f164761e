import { z } from "zod";
import { explain } from "../validation";
import { travelMode } from "./records";

const speedBand = z.object({
  upToKm: z.number().positive().max(20_000).nullable(),
  kmh: z.number().min(1).max(200),
});
export type SpeedBand = z.infer<typeof speedBand>;

const risesToOpenEnd = (bands: SpeedBand[]) =>
  bands.at(-1)?.upToKm === null &&
  bands.slice(1).every((band, i) => (band.upToKm ?? Infinity) > (bands[i].upToKm ?? Infinity));

/** Average speeds by the straight-line length of a leg. */
export const speedBands = z
  .array(speedBand)
  .min(1)
  .max(10)
  .refine(
    risesToOpenEnd,
    explain({
      en: "Distances must rise, and the last speed must have no upper distance.",
      pt: "As distâncias devem crescer, e a última velocidade não pode ter distância máxima.",
    }),
  );

export const speedTable = z.record(travelMode, speedBands);
export type SpeedTable = z.infer<typeof speedTable>;

const byLegLength = (near: number, town: number, far: number): SpeedBand[] => [
  { upToKm: 2, kmh: near },
  { upToKm: 15, kmh: town },
  { upToKm: null, kmh: far },
];

export const DEFAULT_SPEEDS: SpeedTable = {
  car: byLegLength(15, 25, 50),
  motorcycle: byLegLength(18, 30, 50),
  transit: byLegLength(6, 14, 25),
  walk: [{ upToKm: null, kmh: 4 }],
};
