import type { PositionService } from "../../services/position";

export type PositionMode = "store" | "away" | "real";

const AVENIDA_PAULISTA = { lat: -23.5614, lon: -46.6559 };
const METRES_PER_DEGREE = 111_195;
const METRES_NORTH = { store: 12, away: 400 };

/** Places the phone at the store in question, 400 m from it, or where it really is. */
export function simulatedPosition(real: PositionService) {
  let mode: PositionMode = "store";
  const service: PositionService = {
    ...real,
    isAllowed: async () => mode !== "real" || real.isAllowed(),
    async locate(near = AVENIDA_PAULISTA) {
      if (mode === "real") return real.locate(near);
      const lat = near.lat + METRES_NORTH[mode] / METRES_PER_DEGREE;
      return {
        status: "found",
        fix: { lat, lon: near.lon, accuracyM: 10, mocked: false },
        approximate: false,
      };
    },
  };
  return { ...service, mode: () => mode, setMode: (next: PositionMode) => void (mode = next) };
}

export type SimulatedPosition = ReturnType<typeof simulatedPosition>;
