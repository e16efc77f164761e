import type { Access } from "@shelftrail/domain/api/endpoint";
import type { Role } from "@shelftrail/domain/api/users";
import { roleAllows } from "@shelftrail/domain/rules/access";
import type { ScreenName } from "../types/navigation";

export interface Address {
  name: ScreenName;
  path: string;
  /** As for endpoints, or `guest` for only those who are not signed in. */
  access: Access | "guest";
  /** For a detail: the section that it belongs to, where Back leads when a link opened it. */
  parent?: ScreenName | ((params: Record<string, unknown>) => ScreenName);
}

const at = (
  name: ScreenName,
  path: string,
  access: Address["access"],
  parent?: Address["parent"],
): Address => ({ name, path, access, parent });

const IMPORTED_INTO = new Map<unknown, ScreenName>([
  ["team", "TeamScreen"],
  ["schedules", "SchedulesScreen"],
  ["contracts", "BrandsScreen"],
  ["products", "BrandsScreen"],
]);
const parentOfImport: Address["parent"] = ({ kind }) => IMPORTED_INTO.get(kind) ?? "StoresScreen";

export const ADDRESSES = [
  at("SignInScreen", "sign-in", "guest"),
  at("CreateWorkspaceScreen", "new-workspace", "guest"),
  at("MagicLinkScreen", "magic", "public"),
  at("SetPasswordScreen", "invite", "public"),
  at("ConfirmEmailScreen", "confirm", "public"),
  at("ProfileScreen", "profile", "member"),
  at("ChangePasswordScreen", "profile/password", "member", "ProfileScreen"),
  at("DeleteAccountScreen", "profile/delete", "member", "ProfileScreen"),
  at("BadgeScreen", "badge", "member"),
  at("BadgeCheckScreen", "badge-check", "member"),
  at("BrandsScreen", "brands", "office"),
  at("BrandScreen", "brands/:brandId", "office", "BrandsScreen"),
  at("FindingsScreen", "findings", "office"),
  at("MyDocumentsScreen", "my-documents", "promoter"),
  at("DocumentViewerScreen", "read/:documentId", "member", "MyDocumentsScreen"),
  at("DocumentsScreen", "documents", "office"),
  at("DocumentEditorScreen", "documents/edit/:documentId?", "office", "DocumentsScreen"),
  at("DocumentDetailScreen", "documents/:documentId", "office", "DocumentsScreen"),
  at("TodayScreen", "today", "promoter"),
  at("VisitScreen", "visit/:visitId", "promoter"),
  at("TaskScreen", "visit/:visitId/task/:templateId", "promoter"),
  at("ShelfScreen", "visit/:visitId/task/:templateId/products/:stepId", "promoter"),
  at("AddVisitScreen", "add-visit", "promoter"),
  at("UnsentWorkScreen", "unsent", "promoter"),
  at("MyVisitsScreen", "my-visits", "promoter"),
  at("SheetImportScreen", "import/:kind", "office", parentOfImport),
  at("TeamPlannerScreen", "team-planner/:proposalId?", "office"),
  at("DashboardScreen", "dashboard", "office"),
  at("ExceptionsScreen", "exceptions", "office", "DashboardScreen"),
  at("VisitHistoryScreen", "visits", "office"),
  at("VisitDetailScreen", "visits/:visitId", "office", "VisitHistoryScreen"),
  at("AnswerSummaryScreen", "answers", "office", "VisitHistoryScreen"),
  at("ReviewScreen", "review", "office"),
  at("PhotoGalleryScreen", "photos", "office"),
  at("RoutesScreen", "routes", "office"),
  at("RoutePlannerScreen", "routes/plan/:routeId?", "office", "RoutesScreen"),
  at("StoresScreen", "stores", "office"),
  at("StoreEditorScreen", "stores/edit/:storeId?", "office", "StoresScreen"),
  at("PinReviewScreen", "stores/pins", "office", "StoresScreen"),
  at("TeamScreen", "team", "office"),
  at("InviteScreen", "team/invite", "admin", "TeamScreen"),
  at("LogScreen", "team/log", "admin", "TeamScreen"),
  at("MemberScreen", "team/:userId", "office", "TeamScreen"),
  at("CompanySettingsScreen", "company", "admin"),
  at("TemplatesScreen", "templates", "office"),
  at("TemplateEditorScreen", "templates/edit/:templateId?", "office", "TemplatesScreen"),
  at("WeekBoardScreen", "week", "office"),
  at("SchedulesScreen", "schedules", "office"),
  at("ScheduleEditorScreen", "schedules/edit/:scheduleId?", "office", "SchedulesScreen"),
  at("AbsenceScreen", "absence", "office", "WeekBoardScreen"),
  at("MonthScreen", "month", "office"),
  at("BrandMonthScreen", "month/:month/brand/:brandId", "office", "MonthScreen"),
  at("PromoterMonthScreen", "month/:month/promoter/:promoterId", "member", "MonthScreen"),
  at("MoreScreen", "more", "office"),
];

/** The role of whoever is signed in. */
export type Viewer = Role | null;

export function mayOpen(viewer: Viewer, access: Address["access"]) {
  if (access === "guest") return viewer === null;
  return viewer ? roleAllows(viewer, access) : access === "public";
}

export const screenNamed = (name?: string) => ADDRESSES.find((screen) => screen.name === name);

export function parentOf({ name, params }: { name: string; params?: object }) {
  const parent = screenNamed(name)?.parent;
  return typeof parent === "function" ? parent({ ...params }) : parent;
}

export const screensFor = (viewer: Viewer) =>
  ADDRESSES.filter(({ access }) => mayOpen(viewer, access));
