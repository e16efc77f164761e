import { importSubject } from "../../sheets/import/upload";
import { contractImporter } from "./contractImporter";

export const contractSheets = importSubject(contractImporter);
