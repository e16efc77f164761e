import { importSubject } from "../../sheets/import/upload";
import { productExports } from "./exportProducts";
import { productImporter } from "./productImporter";

export const productSheets = importSubject(productImporter, productExports);
