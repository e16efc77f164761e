import type { Fix, PositionService } from "../../services/position";

export type PositionMode = "store" | "away" | "real";

const AVENIDA_PAULISTA = { lat: -23.5614, lon: -46.6559 };
const METRES_PER_DEGREE = 111_195;
const METRES_NORTH = { store: 12, away: 400 };

const fixAt = (mode: keyof typeof METRES_NORTH, near = AVENIDA_PAULISTA): Fix => ({
  lat: near.lat + METRES_NORTH[mode] / METRES_PER_DEGREE,
  lon: near.lon,
  accuracyM: 10,
  mocked: false,
});

/** Places the phone at the store in question, 400 m from it, or where it really is. */
export function simulatedPosition(real: PositionService) {
  let mode: PositionMode = "store";
  const service: PositionService = {
    ...real,
    isAllowed: async () => mode !== "real" || real.isAllowed(),
    locate: async (near) =>
      mode === "real"
        ? real.locate(near)
        : { status: "found", fix: fixAt(mode, near), approximate: false },
    glance: async (near) => (mode === "real" ? real.glance(near) : fixAt(mode, near)),
  };
  return { ...service, mode: () => mode, setMode: (next: PositionMode) => void (mode = next) };
}

export type SimulatedPosition = ReturnType<typeof simulatedPosition>;
