import brands from "./brands";
import imports from "./imports";
import proposals from "./proposals";
import reports from "./reports";
import routes from "./routes";
import team from "./team";
import templates from "./templates";
import week from "./week";

export default { brands, imports, proposals, reports, routes, team, templates, week };
