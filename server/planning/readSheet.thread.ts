import { serveThread } from "../jobs/thread";
import { parseSheet, type SheetUpload } from "../sheets/read/parseSheet";
import { routeSheet } from "./import/routeSheet";

await serveThread((upload: SheetUpload) => parseSheet(routeSheet, upload));
