import { serveThread } from "../jobs/thread";
import { parseSheet, type SheetUpload } from "../sheets/read/parseSheet";
import { teamSheet } from "./import/teamSheet";

await serveThread((upload: SheetUpload) => parseSheet(teamSheet, upload));
