import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import type { Point } from "@shelftrail/domain/rules/geo";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

const FIX_PATIENCE_MS = 15_000;
const FIX_MAX_AGE_MS = 2 * MINUTE_MS;

export interface Fix extends Point {
  accuracyM: number | null;
  mocked: boolean;
}

export type PositionResult =
  /** `approximate`: the app was only allowed a position that can be kilometres off. */
  | { status: "found"; fix: Fix; approximate: boolean }
  | { status: "denied" | "services_off" | "no_fix" };

export interface PositionService {
  /** Asks for permission if needed and never rejects. `near` is where the user should be, such as a store. */
  locate(near?: Point): Promise<PositionResult>;
  /** Whether permission is granted now. Shows no prompt. */
  isAllowed(): Promise<boolean>;
  /** Absent in a browser, which has no settings page to open. */
  openSettings?: () => Promise<void>;
}

/** Android gives only a fresh one, and may date it by the satellites' clock instead of the phone's. */
const isFresh = ({ timestamp }: Location.LocationObject) =>
  Platform.OS === "android" || Date.now() - timestamp <= FIX_MAX_AGE_MS;

/** The library has no timeout of its own, and can wait for ever indoors. */
async function freshLocation() {
  // Without `maximumAge`, a browser answers with its previous position.
  const options = { accuracy: Location.Accuracy.High, maximumAge: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const current = await Promise.race([
    Location.getCurrentPositionAsync(options).catch(() => null),
    new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), FIX_PATIENCE_MS))),
  ]);
  clearTimeout(timer);
  if (current && isFresh(current)) return current;
  return Location.getLastKnownPositionAsync({ maxAge: FIX_MAX_AGE_MS });
}

async function locate(): Promise<PositionResult> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (permission.status !== Location.PermissionStatus.GRANTED) return { status: "denied" };

  // Asked first, because Android then offers to turn location services on.
  const location = await freshLocation();
  if (!location) {
    return { status: (await Location.hasServicesEnabledAsync()) ? "no_fix" : "services_off" };
  }
  const { latitude, longitude, accuracy } = location.coords;
  return {
    status: "found",
    fix: { lat: latitude, lon: longitude, accuracyM: accuracy, mocked: location.mocked === true },
    approximate:
      permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced",
  };
}

export const devicePosition: PositionService = {
  locate: () => locate().catch(() => ({ status: "no_fix" })),
  isAllowed: async () => (await Location.getForegroundPermissionsAsync()).granted,
  openSettings: Platform.OS === "web" ? undefined : () => Linking.openSettings(),
};
