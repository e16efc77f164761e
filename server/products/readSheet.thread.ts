import { serveThread } from "../jobs/thread";
import { parseSheet, type SheetUpload } from "../sheets/read/parseSheet";
import { productSheet } from "./import/productSheet";

await serveThread((upload: SheetUpload) => parseSheet(productSheet, upload));
