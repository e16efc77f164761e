import { serveThread } from "../jobs/thread";
import { parseSheet, type SheetUpload } from "../sheets/read/parseSheet";
import { storeSheet } from "./import/storeSheet";

await serveThread((upload: SheetUpload) => parseSheet(storeSheet, upload));
