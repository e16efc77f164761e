import type { Endpoint } from "./endpoint";

/** A call's subject is the first part of its path. */
const subjectOf = ({ path }: Endpoint) => path.split("/")[1];

/** Everything that counts, names or bills visits. */
const VISITS = [
  ...["routes", "week", "placements", "proposals", "today", "dashboard", "visits", "exceptions"],
  ...["review", "photos", "reports", "findings", "coverage", "contracts", "statements", "months"],
];
/** A person's page counts their routes, and a pin's suggestion rests on visits. */
const PLAN = [...VISITS, "schedules", "absences", "users", "stores"];

/** What else a write to each subject can change. */
const ALSO_CHANGES: Record<string, string[]> = {
  absences: PLAN,
  placements: PLAN,
  proposals: PLAN,
  routes: PLAN,
  schedules: PLAN,
  visits: PLAN,
  week: PLAN,
  exceptions: VISITS,
  review: VISITS,
  stores: [...PLAN, "brands"],
  templates: [...VISITS, "schedules", "brands"],
  brands: [...VISITS, "templates", "products"],
  contracts: [...PLAN, "brands"],
  products: ["brands", "findings", "today", "visits"],
  months: ["statements"],
  rates: ["statements", "months"],
  company: [...PLAN, "me", "badges", "roads"],
  users: [...PLAN, "me", "badges", "documents", "rates"],
  me: ["users", "badges"],
  badges: ["users", "me"],
};

/** The starts of the paths whose replies a write makes stale. Any write may be logged. */
export function pathsChangedBy(endpoint: Endpoint) {
  if (endpoint.method === "GET") return [];
  const own = subjectOf(endpoint);
  return [own, "audit", ...(ALSO_CHANGES[own] ?? [])].map((subject) => `/${subject}`);
}
