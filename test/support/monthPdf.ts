import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

export async function pdfPages(bytes) {
  const pdf = await getDocument(new Uint8Array(bytes)).promise;
  const textOf = async (_, index) => {
    const { items } = await (await pdf.getPage(index + 1)).getTextContent();
    return items
      .map(({ str }) => str)
      .join(" ")
      .replace(/\s+/g, " ");
  };
  return Promise.all(Array.from({ length: pdf.numPages }, textOf));
}
