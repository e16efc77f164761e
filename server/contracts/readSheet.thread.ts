import { serveThread } from "../jobs/thread";
import { parseSheet, type SheetUpload } from "../sheets/read/parseSheet";
import { contractSheet } from "./import/contractSheet";

await serveThread((upload: SheetUpload) => parseSheet(contractSheet, upload));
