import { Readable } from "node:stream";
import type { Book } from "./contents";
import { drawFindings } from "./findingsPage";
import { drawCover, drawSummary, periodOf, subjectOf } from "./frontPages";
import { INK, newPaper, PAGE, rule, TEXT_WIDTH, write } from "./paper";
import { drawPhotos } from "./photoPages";

async function* bookBytes(book: Book) {
  const subject = subjectOf(book);
  const paper = newPaper(`${book.words.photoBook} · ${subject}`, book.company.name, book.language);
  const footer = [...new Set([subject, periodOf(book), book.company.name])].join("  ·  ");
  let page = 1;
  function turnPage() {
    const small = { size: 8, color: INK.muted };
    rule(paper.addPage(), PAGE.bottom + 4);
    write(paper, footer, PAGE.margin, PAGE.bottom + 12, { ...small, width: TEXT_WIDTH - 40 });
    write(paper, String((page += 1)), PAGE.margin, PAGE.bottom + 12, { ...small, align: "right" });
  }

  await drawCover(paper, book);
  turnPage();
  drawSummary(paper, book);
  if (book.findings) {
    turnPage();
    drawFindings(paper, book, book.findings);
  }
  // The document never waits for its reader, so the next row is drawn only once this one is taken.
  const rows = drawPhotos(paper, book, turnPage);
  while (!(await rows.next()).done) yield paper.read();
  paper.end();
  yield* paper;
}

export const writeBook = (book: Book) => Readable.from(bookBytes(book), { objectMode: false });
