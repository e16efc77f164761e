import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import type { Point } from "@shelftrail/domain/rules/geo";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

const FIX_PATIENCE_MS = 15_000;
const GLANCE_PATIENCE_MS = 3_000;
const FIX_MAX_AGE_MS = 2 * MINUTE_MS;

/** Without `maximumAge`, a browser answers with its previous position. */
const ASKING = { accuracy: Location.Accuracy.High, maximumAge: 0 };
const QUIETLY = { ...ASKING, mayShowUserSettingsDialog: false };

const BROWSER_DENIED = 1;
const ACCURACY_DIALOG_DECLINED = "ERR_LOCATION_SETTINGS_UNSATISFIED";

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
  /** The position if one comes within 3 s. It shows no prompt and never rejects. */
  glance(near?: Point): Promise<Fix | null>;
  /** Whether permission is granted now. Shows no prompt. */
  isAllowed(): Promise<boolean>;
  /** Absent in a browser, which has no settings page to open. */
  openSettings?: () => Promise<void>;
}

const hasCode = (error: unknown, code: string | number) =>
  error instanceof Object && "code" in error && error.code === code;

/** Null once the time is up. The library has no timeout of its own, and can wait for ever indoors. */
function within<Result>(ms: number, work: Promise<Result>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeUp = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), ms)));
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}

const fixOf = ({ coords, mocked }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  mocked: mocked === true,
});

/**
 * Only iOS may answer with an old position. Elsewhere the date proves nothing: Android may take it
 * from the satellites' clock, and desktop Safari counts it from 2001.
 */
async function currentFix(options: Location.LocationOptions) {
  const location = await Location.getCurrentPositionAsync(options);
  const isOld = Platform.OS === "ios" && Date.now() - location.timestamp > FIX_MAX_AGE_MS;
  return isOld ? null : fixOf(location);
}

async function recentFix() {
  const location = await Location.getLastKnownPositionAsync({ maxAge: FIX_MAX_AGE_MS });
  return location && fixOf(location);
}

/** Android offers to turn on location or its network help. GPS can answer without that help. */
const askedFix = () =>
  currentFix(ASKING).catch(async (error: unknown) => {
    if (hasCode(error, ACCURACY_DIALOG_DECLINED) && (await Location.hasServicesEnabledAsync()))
      return currentFix(QUIETLY);
    throw error;
  });

async function locate(): Promise<PositionResult> {
  // A browser asks by itself, and the library's own request there waits for a position without end.
  const permission =
    Platform.OS === "web" ? undefined : await Location.requestForegroundPermissionsAsync();
  if (permission && permission.status !== Location.PermissionStatus.GRANTED)
    return { status: "denied" };

  const current = await within(FIX_PATIENCE_MS, askedFix()).catch((error: unknown) =>
    hasCode(error, BROWSER_DENIED) ? ("denied" as const) : null,
  );
  if (current === "denied") return { status: current };
  const fix = current ?? (await recentFix());
  if (!fix)
    return { status: (await Location.hasServicesEnabledAsync()) ? "no_fix" : "services_off" };
  const approximate =
    permission?.android?.accuracy === "coarse" || permission?.ios?.accuracy === "reduced";
  return { status: "found", fix, approximate };
}

const isAllowed = async () => (await Location.getForegroundPermissionsAsync()).granted;

async function glance() {
  let best: Fix | null = null;
  async function improve() {
    if (!(await isAllowed())) return;
    best = await recentFix();
    best = (await currentFix(QUIETLY)) ?? best;
  }
  await Promise.allSettled([within(GLANCE_PATIENCE_MS, improve())]);
  return best;
}

export const devicePosition: PositionService = {
  locate: () => locate().catch(() => ({ status: "no_fix" })),
  glance,
  isAllowed,
  openSettings: Platform.OS === "web" ? undefined : () => openSettings(),
};
