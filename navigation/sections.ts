import type english from "../locales/en/common";
import type { ScreenName } from "../types/navigation";
import type { IconName } from "../types/ui";
import { screensFor, type Viewer } from "./registry";

export interface Section {
  name: ScreenName;
  label: keyof typeof english.sections;
  icon: IconName;
  group: keyof typeof english.sectionGroups;
}

const section = (
  name: ScreenName,
  label: Section["label"],
  icon: IconName,
  group: Section["group"],
): Section => ({ name, label, icon, group });

/** In the order of the side rail, which follows a working day. A role sees those whose screens it may open. */
const SECTIONS = [
  section("TodayScreen", "today", "map-marker-path", "day"),
  section("MyVisitsScreen", "myVisits", "history", "day"),
  section("MyDocumentsScreen", "documents", "file-document-outline", "day"),
  section("DashboardScreen", "dashboard", "view-dashboard-outline", "day"),
  section("RoutesScreen", "routes", "map-marker-path", "day"),
  section("WeekBoardScreen", "week", "calendar-week", "plan"),
  section("TeamPlannerScreen", "teamPlanner", "auto-fix", "plan"),
  section("SchedulesScreen", "schedules", "calendar-sync-outline", "plan"),
  section("VisitHistoryScreen", "visits", "history", "report"),
  section("PhotoGalleryScreen", "photos", "image-multiple-outline", "report"),
  section("ReviewScreen", "review", "eye-check-outline", "report"),
  section("FindingsScreen", "findings", "barcode-scan", "report"),
  section("BrandsScreen", "brands", "tag-outline", "manage"),
  section("StoresScreen", "stores", "storefront-outline", "manage"),
  section("TeamScreen", "team", "account-group-outline", "manage"),
  section("TemplatesScreen", "templates", "clipboard-check-outline", "manage"),
  section("DocumentsScreen", "documents", "file-document-outline", "manage"),
  section("CompanySettingsScreen", "company", "cog-outline", "manage"),
  section("BadgeScreen", "badge", "badge-account-outline", "account"),
  section("BadgeCheckScreen", "badgeCheck", "qrcode-scan", "account"),
  section("ProfileScreen", "profile", "account-circle-outline", "account"),
];

const MORE = section("MoreScreen", "more", "dots-horizontal", "account");

const PROMOTER_TABS: ScreenName[] = [
  "TodayScreen",
  "MyVisitsScreen",
  "MyDocumentsScreen",
  "BadgeScreen",
  "ProfileScreen",
];
const OFFICE_TABS: ScreenName[] = [
  "DashboardScreen",
  "RoutesScreen",
  "StoresScreen",
  "DocumentsScreen",
];

/** These open on top like a detail, so that their form or camera closes when they are left. */
const STACKED: ScreenName[] = ["CompanySettingsScreen", "BadgeCheckScreen"];

/** Whether a screen lives in the tab navigator, where it keeps its state while another is shown. */
export const isKeptSection = (name: string) =>
  [...SECTIONS, MORE].some((each) => each.name === name && !STACKED.includes(each.name));

function sectionsFor(viewer: Viewer) {
  const screens = screensFor(viewer);
  return SECTIONS.filter(({ name }) => screens.some((screen) => screen.name === name));
}

export function sectionGroupsFor(viewer: Viewer, leftOut: Section[] = []) {
  const listed = sectionsFor(viewer).filter((each) => !leftOut.includes(each));
  return (["day", "plan", "report", "manage", "account"] as const)
    .map((group) => ({ group, sections: listed.filter((each) => each.group === group) }))
    .filter(({ sections }) => sections.length > 0);
}

export function tabsFor(viewer: Viewer) {
  const among = (names: ScreenName[]) =>
    sectionsFor(viewer).filter(({ name }) => names.includes(name));
  return viewer === "promoter" ? among(PROMOTER_TABS) : [...among(OFFICE_TABS), MORE];
}

export const homeOf = (viewer: Viewer) => (viewer ? tabsFor(viewer)[0].name : "SignInScreen");
