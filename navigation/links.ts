import { findFocusedRoute, getPathFromState, getStateFromPath } from "@react-navigation/native";
import type { getActionFromState, InitialState, LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import { APP_SCHEME, WEB_BASE_PATH } from "../constants/env";
import type { StackParams } from "../types/navigation";
import { actionFor, type Place } from "./navigationRef";
import { ADDRESSES, mayOpen, parentOf, screenNamed, type Address, type Viewer } from "./addresses";
import { homeOf, isKeptSection } from "./sections";
import { trail } from "./trail";

const BASE = new RegExp(`^${WEB_BASE_PATH}(?=[/?]|$)`);

/** Only the addresses in question, since the library compiles a pattern for each that it is given. */
const pathsWhere = (fits: (address: Address) => boolean) => ({
  screens: Object.fromEntries(ADDRESSES.filter(fits).map(({ name, path }) => [name, path])),
});
const firstWordOf = (path: string) => /[^/?]+/.exec(path)?.[0];

const pathOfPlace = ({ name, params }: Place) =>
  getPathFromState(
    { routes: [{ name, params }] },
    pathsWhere((address) => address.name === name),
  );

export function pathOfState(state: InitialState | undefined) {
  const place = state && findFocusedRoute(state);
  return place && screenNamed(place.name) ? pathOfPlace(place) : "/";
}

function readPath(path: string): Place | undefined {
  try {
    const inApp = path.replace(BASE, "");
    const word = decodeURIComponent(firstWordOf(inApp) ?? "");
    const paths = pathsWhere((address) => firstWordOf(address.path) === word);
    return getStateFromPath(inApp, paths)?.routes[0];
  } catch {
    // A broken percent-escape.
    return undefined;
  }
}

/** Where a path leads this viewer: there, to sign-in and then there, or else home. */
export function placeOf(path: string, viewer: Viewer): Place {
  const asked = readPath(path);
  const screen = asked && screenNamed(asked.name);
  if (!screen) return { name: homeOf(viewer) };
  if (mayOpen(viewer, screen.access)) return { name: asked.name, params: asked.params };
  if (!viewer) return { name: homeOf(viewer), params: { next: pathOfPlace(asked) } };
  const { next = "/" } = (asked.params ?? {}) as { next?: unknown };
  return placeOf(String(next), viewer);
}

const routeTo = (place: Place) =>
  isKeptSection(place.name) ? { name: "Sections", state: { routes: [place] } } : place;

export const keepTrail = (state: InitialState | undefined) =>
  trail.write(state?.routes.map((route) => pathOfState({ routes: [route] })) ?? []);

/** The state that a reload interrupted at this path, so that Back still leads where it did. */
function resumedAt(path: string, viewer: Viewer) {
  const places = trail.read().map((each) => placeOf(each, viewer));
  const last = places.at(-1);
  const fits = viewer && last && pathOfPlace(last) === pathOfPlace(placeOf(path, viewer));
  return fits ? { routes: places.map(routeTo) } : undefined;
}

/** The screens that were open, if a reload came before the browser's address had followed them. */
export const stateAheadOfAddress = (viewer: Viewer) =>
  trail.isAheadOfAddress() ? resumedAt(trail.read().at(-1) ?? "/", viewer) : undefined;

/** The navigation state that shows a path, with somewhere for Back to lead. */
export function stateOf(path: string, viewer: Viewer) {
  const place = placeOf(path, viewer);
  const home = homeOf(viewer);
  if (!viewer) return { routes: place.name === home ? [place] : [{ name: home }, place] };

  if (isKeptSection(place.name)) return { routes: [routeTo(place)] };
  const parent = screenNamed(parentOf(place));
  const beneath =
    parent && isKeptSection(parent.name) && mayOpen(viewer, parent.access) ? parent.name : home;
  return { routes: [routeTo({ name: beneath }), place] };
}

export const linkingFor = (viewer: Viewer): LinkingOptions<StackParams> => ({
  prefixes: [APP_SCHEME],
  getStateFromPath: (path) => resumedAt(path, viewer) ?? stateOf(path, viewer),
  // A link that arrives while the app runs adds to what is open, and resets nothing.
  getActionFromState: (state) => {
    const place = findFocusedRoute(state);
    return place && (actionFor(place) as ReturnType<typeof getActionFromState>);
  },
  getPathFromState: (state) => (Platform.OS === "web" ? WEB_BASE_PATH : "") + pathOfState(state),
});
