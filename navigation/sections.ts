import type english from "../locales/en/common";
import type { ScreenName } from "../types/navigation";
import type { IconName } from "../types/ui";
import type { Viewer } from "./addresses";

type Label = keyof typeof english.sections;

export interface Page {
  name: ScreenName;
  label: keyof typeof english.pages;
  icon: IconName;
}

/** An entry of the rail or the tab bar. Its pages, if it has several, show as tabs inside it. */
export interface Section {
  name: ScreenName;
  label: Label;
  icon: IconName;
  pages: Page[];
}

/** What a company has set up. A page with nothing to show for it stays out of its way. */
export interface InUse {
  brands?: boolean;
  products?: boolean;
}

const page = (name: ScreenName, label: Page["label"], icon: IconName): Page => ({
  name,
  label,
  icon,
});

function grouping(label: Label, icon: IconName, ...offered: (Page | false | undefined)[]): Section {
  const pages = offered.filter((each) => typeof each === "object");
  return { name: pages[0].name, label, icon, pages };
}

const section = (name: ScreenName, label: Label, icon: IconName): Section => ({
  name,
  label,
  icon,
  pages: [],
});

const BADGE = section("BadgeScreen", "badge", "badge-account-outline");
const BADGE_CHECK = section("BadgeCheckScreen", "badgeCheck", "qrcode-scan");
const PROFILE = section("ProfileScreen", "profile", "account-circle-outline");
const COMPANY = section("CompanySettingsScreen", "company", "cog-outline");
const MONTH = page("MonthScreen", "month", "receipt-text-outline");
const BRANDS = grouping(
  "brands",
  "tag-outline",
  page("BrandsScreen", "contracts", "tag-outline"),
  MONTH,
);
const MORE = section("MoreScreen", "more", "dots-horizontal");

/** In the order of the side rail, which follows a working day. */
export function sectionsFor(viewer: Viewer, { brands, products }: InUse = {}): Section[] {
  if (viewer === "promoter") {
    return [
      section("TodayScreen", "today", "map-marker-path"),
      section("MyVisitsScreen", "myVisits", "history"),
      section("MyDocumentsScreen", "documents", "file-document-outline"),
      BADGE,
      PROFILE,
    ];
  }
  return [
    section("DashboardScreen", "dashboard", "view-dashboard-outline"),
    grouping(
      "routes",
      "map-marker-path",
      page("RoutesScreen", "day", "map-marker-path"),
      page("WeekBoardScreen", "week", "calendar-week"),
      page("SchedulesScreen", "schedules", "calendar-sync-outline"),
      page("TeamPlannerScreen", "teamPlanner", "auto-fix"),
    ),
    grouping(
      "work",
      "history",
      page("VisitHistoryScreen", "history", "history"),
      page("PhotoGalleryScreen", "photos", "image-multiple-outline"),
      page("ReviewScreen", "review", "eye-check-outline"),
      products && page("FindingsScreen", "findings", "barcode-scan"),
      !brands && MONTH,
    ),
    ...(brands ? [BRANDS] : []),
    section("StoresScreen", "stores", "storefront-outline"),
    section("TeamScreen", "team", "account-group-outline"),
    section("TemplatesScreen", "templates", "clipboard-check-outline"),
    section("DocumentsScreen", "documents", "file-document-outline"),
  ];
}

/** The account menu. A company finds Brands there until it has its first. */
export function accountSectionsFor(viewer: Viewer, { brands }: InUse) {
  if (viewer === "promoter") return [BADGE_CHECK, PROFILE];
  return [
    BADGE,
    BADGE_CHECK,
    PROFILE,
    ...(brands ? [] : [BRANDS]),
    ...(viewer === "admin" ? [COMPANY] : []),
  ];
}

const OFFICE_TABS: Label[] = ["dashboard", "routes", "stores", "documents"];

export function tabsFor(viewer: Viewer) {
  const sections = sectionsFor(viewer);
  if (viewer === "promoter") return sections;
  return [...sections.filter(({ label }) => OFFICE_TABS.includes(label)), MORE];
}

export const holds = (entry: Section, name?: string) =>
  [entry, ...entry.pages].some((each) => each.name === name);

// Company settings and Badge check open on top like a detail, so that their form or camera closes.
const KEPT = [
  ...sectionsFor("promoter"),
  ...sectionsFor("admin", { brands: true, products: true }),
  MORE,
];

/** Whether a screen lives in the tab navigator, where it keeps its state while another is shown. */
export const isKeptSection = (name: string) => KEPT.some((each) => holds(each, name));

export const homeOf = (viewer: Viewer) => (viewer ? sectionsFor(viewer)[0].name : "SignInScreen");
