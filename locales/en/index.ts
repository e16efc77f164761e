import account from "./account";
import badge from "./badge";
import brands from "./brands";
import common from "./common";
import documents from "./documents";
import field from "./field";
import imports from "./imports";
import proposals from "./proposals";
import reports from "./reports";
import routes from "./routes";
import statements from "./statements";
import stores from "./stores";
import team from "./team";
import templates from "./templates";
import week from "./week";

export default {
  account,
  badge,
  brands,
  common,
  documents,
  field,
  imports,
  proposals,
  reports,
  routes,
  statements,
  stores,
  team,
  templates,
  week,
};
