import { Asset } from "expo-asset";
import library from "pdfjs-dist/legacy/build/pdf.min.mjs";
import worker from "pdfjs-dist/legacy/build/pdf.worker.min.mjs";

/** pdf.js, which ships as two files beside the bundle. */
export const pdfScripts = () => ({
  library: Asset.fromModule(library),
  worker: Asset.fromModule(worker),
});
