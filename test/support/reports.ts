import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

export async function everyPage(user, endpoint, query = {}) {
  const items = [];
  let cursor;
  do {
    const page = await user.call(endpoint, { query: { limit: 2, ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export async function reportFile(user, file, query = {}, language = "en") {
  const path = `/reports/${file}?${new URLSearchParams(query)}`;
  return (await user.send("GET", path, undefined, { "accept-language": language })).body;
}

export const csvRows = async (user, name, ...more) =>
  Papa.parse(String(await reportFile(user, `${name}.csv`, ...more)), {
    header: true,
    skipEmptyLines: true,
  }).data;

export function hyperlinksIn(workbook) {
  const sheet = strFromU8(unzipSync(workbook)["xl/worksheets/sheet1.xml"]);
  return [...sheet.matchAll(/HYPERLINK\(&quot;(.*?)&quot;/g)].map(([, link]) => link);
}

/** The text of each page of a photo book. */
export async function bookPages(user, query = {}) {
  const book = await getDocument(new Uint8Array(await reportFile(user, "photos.pdf", query)))
    .promise;
  const pages = [];
  for (let number = 1; number <= book.numPages; number++) {
    const { items } = await (await book.getPage(number)).getTextContent();
    pages.push(
      items
        .map(({ str }) => str)
        .join(" ")
        .replace(/\s+/g, " "),
    );
  }
  return pages;
}
