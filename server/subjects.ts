import { accounts } from "./accounts";
import { addresses } from "./addresses";
import { badges } from "./badges";
import { brands } from "./brands";
import { clients } from "./clients";
import { contracts } from "./contracts";
import { contractSheets } from "./contracts/import";
import { documents } from "./documents";
import { findings } from "./findings";
import { media } from "./media";
import { notices } from "./notices";
import { planning } from "./planning";
import { routeSheets } from "./planning/import";
import { products } from "./products";
import { productSheets } from "./products/import";
import { reports } from "./reports";
import { reuse } from "./reuse";
import { review } from "./review";
import { roads } from "./roads";
import { routes } from "./routes";
import { statements } from "./statements";
import { stores } from "./stores";
import { team } from "./team";
import { templates } from "./templates";
import { visits } from "./visits";

const subjects = [
  notices,
  media,
  addresses,
  badges,
  accounts,
  stores,
  brands,
  products,
  templates,
  documents,
  roads,
  routes,
  visits,
  team,
  planning,
  routeSheets,
  contractSheets,
  productSheets,
  contracts,
  findings,
  reports,
  reuse,
  review,
  statements,
  clients,
];

export const handlers = subjects
  .flatMap((subject) => subject.handlers ?? [])
  .filter((handler) => handler.endpoint.path !== "/brands" || brands.handlers?.includes(handler));
export const jobs = subjects.flatMap((subject) => subject.jobs ?? []);
