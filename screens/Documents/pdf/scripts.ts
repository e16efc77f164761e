import { Asset } from "expo-asset";
import library from "pdfjs-dist/legacy/build/pdf.min.mjs";
import worker from "pdfjs-dist/legacy/build/pdf.worker.min.mjs";
import { Platform } from "react-native";

/** pdf.js, which ships as two files beside the bundle. */
export const pdfScripts = () => ({
  library: Asset.fromModule(library),
  worker: Asset.fromModule(worker),
});

/** Brings them into a browser's cache, so that a kept PDF opens with no signal. A phone has them already. */
export function fetchPdfScriptsAhead() {
  if (Platform.OS !== "web") return;
  void Promise.allSettled(
    Object.values(pdfScripts()).map(async ({ uri }) => (await fetch(uri)).blob()),
  );
}
