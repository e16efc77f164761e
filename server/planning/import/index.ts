import { importSubject } from "../../sheets/import/upload";
import { routeExports } from "./exportRoutes";
import { routeImporter } from "./routeImporter";

export const routeSheets = importSubject(routeImporter, routeExports);
