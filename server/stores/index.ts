import { followImport, importJob } from "../sheets/import/longImport";
import { importHandler } from "../sheets/import/upload";
import type { Subject } from "../subject";
import { storeExports } from "./export";
import { storeImporter } from "./import/storeImporter";
import { pinSuggestionHandlers } from "./pinSuggestions";
import { recordHandlers } from "./records";
import { searchHandlers } from "./search";

export const stores: Subject = {
  handlers: [
    ...searchHandlers,
    ...recordHandlers,
    ...pinSuggestionHandlers,
    ...storeExports,
    importHandler(storeImporter),
    followImport,
  ],
  jobs: [importJob(storeImporter)],
};
