import { LOCALE_TAGS } from "@shelftrail/domain/language";
import { percentDone } from "@shelftrail/domain/rules/completion";
import { STATUS_NAMES } from "@shelftrail/domain/visitWords";
import sharp from "sharp";
import type { Book } from "./contents";
import { dayFormat, INK, PAGE, rule, TEXT_WIDTH, write, type Paper } from "./paper";

const { margin } = PAGE;
const COVER_PICTURE_HEIGHT = 430;
const COVER_BAND_BOTTOM = 660;

export const periodOf = ({ language, summary }: Book) =>
  dayFormat(language, "long").formatRange(new Date(summary.from), new Date(summary.to));

/** What the book is about: its brand, or else its store or chain, or else the company's work. */
export const subjectOf = ({ selection, summary, company }: Book) =>
  (selection.brand && (selection.terms.at(0)?.brand ?? selection.brand)) ??
  (selection.storeId && summary.table.at(0)?.name) ??
  selection.chain ??
  company.name;

export async function drawCover(paper: Paper, book: Book) {
  const { words, language, selection, photos } = book;
  paper.rect(0, 0, PAGE.width, COVER_BAND_BOTTOM).fill(INK.heading);
  if (photos.length > 0) {
    const picture = await sharp(photos[0].path, { autoOrient: true, failOn: "none" })
      .resize(Math.round(2 * PAGE.width), 2 * COVER_PICTURE_HEIGHT)
      .flatten({ background: INK.white })
      .jpeg()
      .toBuffer();
    paper.image(picture, 0, 0, { width: PAGE.width, height: COVER_PICTURE_HEIGHT });
  }
  paper.rect(0, COVER_BAND_BOTTOM, PAGE.width, 6).fill(INK.accent);
  write(paper, words.photoBook, margin, COVER_PICTURE_HEIGHT + 48, { size: 16, color: INK.pale });
  const title = { size: 36, bold: true, color: INK.white, lines: 2 };
  const below = write(paper, subjectOf(book), margin, COVER_PICTURE_HEIGHT + 74, title);
  write(paper, periodOf(book), margin, below + 8, { size: 16, color: INK.white });

  const facts = [
    [words.preparedBy, book.company.name],
    [words.issued, dayFormat(language, "long").format(new Date(book.today))],
    [words.timesIn, book.company.timezone.replaceAll("_", " ")],
    [words.store, selection.storeId && photos.at(0)?.storeName],
    [words.chain, selection.chain],
    [words.promoter, selection.promoterId && photos.at(0)?.promoterName],
    [words.status, selection.status && STATUS_NAMES[language][selection.status]],
  ].filter((fact): fact is string[] => Boolean(fact[1]));
  facts.forEach(([label, value], i) => {
    const x = margin + ((i % 3) * TEXT_WIDTH) / 3;
    const y = COVER_BAND_BOTTOM + 36 + Math.floor(i / 3) * 46;
    write(paper, label, x, y, { size: 9, color: INK.muted });
    write(paper, value, x, y + 14, { size: 12, bold: true, width: TEXT_WIDTH / 3 - 14, lines: 2 });
  });
}

export function drawSummary(paper: Paper, { words, language, summary, photos }: Book) {
  const count = new Intl.NumberFormat(LOCALE_TAGS[language], { maximumFractionDigits: 1 }).format;
  const share = (tally: { done: number; planned: number }) => `${percentDone(tally)}%`;
  write(paper, words.summary, margin, PAGE.top, { size: 22, bold: true, color: INK.heading });

  const tileWidth = (TEXT_WIDTH - 2 * 12) / 3;
  [
    [count(summary.planned), words.visitsPlanned],
    [count(summary.done), words.visitsDone],
    [share(summary), words.completion],
    [count(summary.storesVisited), words.storesVisited],
    [count(summary.hours), words.hoursInStore],
    [count(photos.length), words.photos],
  ].forEach(([figure, label], i) => {
    const x = margin + (i % 3) * (tileWidth + 12);
    const y = 90 + Math.floor(i / 3) * 86;
    paper.roundedRect(x, y, tileWidth, 74, 6).fill(INK.ground);
    write(paper, figure, x + 14, y + 13, { size: 26, bold: true, color: INK.heading });
    write(paper, label, x + 14, y + 48, { color: INK.muted });
  });

  const line = (y: number, [name, ...figures]: string[], color?: string) => {
    write(paper, name, margin, y, { width: 215, color });
    [250, 320, 485].forEach((x, i) =>
      write(paper, figures[i], x, y, { width: 70, align: "right", color }),
    );
    rule(paper, y + 18);
  };
  line(284, [words[summary.tableBy], words.planned, words.done, words.completion], INK.muted);
  summary.table.forEach((row, i) => {
    const y = 309 + i * 25;
    line(y, [row.name ?? words.others, count(row.planned), count(row.done), share(row)]);
    paper.rect(415, y + 3, 100, 6).fill(INK.line);
    if (row.done > 0) paper.rect(415, y + 3, percentDone(row), 6).fill(INK.done);
  });
  if (photos.length === 0)
    write(paper, words.noPhotos, margin, 324 + summary.table.length * 25, { color: INK.muted });
}
