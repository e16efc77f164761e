import type { Role } from "@shelftrail/domain/api/users";
import { roleAllows } from "@shelftrail/domain/rules/access";
import type { ScreenEntry } from "./area";
import { account } from "./areas/account";
import { badge } from "./areas/badge";
import { brands } from "./areas/brands";
import { documents } from "./areas/documents";
import { field } from "./areas/field";
import { imports } from "./areas/imports";
import { proposals } from "./areas/proposals";
import { reports } from "./areas/reports";
import { routes } from "./areas/routes";
import { stores } from "./areas/stores";
import { team } from "./areas/team";
import { templates } from "./areas/templates";
import { week } from "./areas/week";

const AREAS = [
  account,
  badge,
  brands,
  documents,
  field,
  imports,
  proposals,
  reports,
  routes,
  stores,
  team,
  templates,
  week,
];

const SCREENS = AREAS.flatMap((area) => area.screens);

/** More is drawn from this registry, so only its address is kept here. */
export const ADDRESSES: Omit<ScreenEntry, "component">[] = [
  ...SCREENS,
  { name: "MoreScreen", path: "more", access: "office" },
];

/** The role of whoever is signed in. */
export type Viewer = Role | null;

export function mayOpen(viewer: Viewer, access: ScreenEntry["access"]) {
  if (access === "guest") return viewer === null;
  return viewer ? roleAllows(viewer, access) : access === "public";
}

export const screenNamed = (name?: string) => ADDRESSES.find((screen) => screen.name === name);

export function parentOf({ name, params }: { name: string; params?: object }) {
  const parent = screenNamed(name)?.parent;
  return typeof parent === "function" ? parent({ ...params }) : parent;
}

export const screensFor = (viewer: Viewer) =>
  SCREENS.filter(({ access }) => mayOpen(viewer, access));

export const companionsFor = (viewer: Viewer) =>
  AREAS.flatMap((area) => area.companions ?? []).filter(({ access }) => mayOpen(viewer, access));
