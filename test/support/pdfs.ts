import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import PdfDocument from "pdfkit";
import { jpeg } from "./pictures";

/** A manual with a heading and a picture on each page. Noise after each picture brings it to about `bytes`. */
export async function manual({ pages = 3, bytes = 0, ...options } = {}) {
  const pdf = new PdfDocument({ size: "A4", autoFirstPage: false, ...options });
  const picture = await jpeg();
  const noise = Math.max(0, Math.floor(bytes / pages) - picture.length - 1000);
  for (let page = 1; page <= pages; page++) {
    pdf.addPage().fontSize(28).text(`Shelf layout ${page}`);
    pdf.fontSize(13).text("Face every pack to the front, with the nearest expiry date first.");
    pdf.image(Buffer.concat([picture, randomBytes(noise)]), 72, 160, { width: 450 });
  }
  pdf.end();
  return buffer(pdf);
}
