import type * as PdfJs from "pdfjs-dist";

const page = globalThis as { pdfjsLib?: typeof PdfJs };

const run = (src: string) =>
  new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement("script"), { type: "module", src, onload, onerror }),
    );
  });

/** Runs pdf.js's scripts in this page, once. */
export async function startPdfJs(scriptUrls: readonly string[]) {
  if (!page.pdfjsLib) await Promise.all(scriptUrls.map(run));
  if (!page.pdfjsLib) throw new Error("pdf.js did not start");
  return page.pdfjsLib;
}
