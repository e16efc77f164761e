import { LOCALE_TAGS } from "@shelftrail/domain/language";
import { percentDone } from "@shelftrail/domain/rules/completion";
import { statusName } from "../columns";
import type { Book } from "./contents";
import { dayFormat, INK, PAGE, rule, TEXT_WIDTH, write, type Paper } from "./paper";
import { pictureOf } from "./picture";

const { margin } = PAGE;
const COVER_PICTURE_HEIGHT = 430;
const COVER_BAND_BOTTOM = 660;
const TRIED_FOR_COVER = 5;
const TABLE = { top: 296, row: 26 };

export const periodOf = ({ language, summary }: Book) =>
  dayFormat(language, "long").formatRange(new Date(summary.from), new Date(summary.to));

/** What the book is about: its brand, or else its store or chain, or else the company's work. */
export const subjectOf = ({ selection, summary, company }: Book) =>
  selection.brand?.name ??
  (selection.storeId && summary.table.at(0)?.name) ??
  selection.chain ??
  company.name;

export async function drawCover(paper: Paper, book: Book) {
  const { words, language, selection, photos } = book;
  paper.rect(0, 0, PAGE.width, COVER_BAND_BOTTOM).fill(INK.heading);
  for (const photo of photos.slice(0, TRIED_FOR_COVER)) {
    const picture = await pictureOf(book, photo, (whole) =>
      whole.resize(Math.round(2 * PAGE.width), 2 * COVER_PICTURE_HEIGHT),
    );
    if (!picture) continue;
    paper.image(picture.data, 0, 0, { width: PAGE.width, height: COVER_PICTURE_HEIGHT });
    break;
  }
  paper.rect(0, COVER_BAND_BOTTOM, PAGE.width, 6).fill(INK.accent);
  write(paper, words.photoBook, margin, COVER_PICTURE_HEIGHT + 48, { size: 16, color: INK.pale });
  const title = { size: 36, bold: true, color: INK.white, lines: 2 };
  const below = write(paper, subjectOf(book), margin, COVER_PICTURE_HEIGHT + 74, title);
  write(paper, periodOf(book), margin, below + 8, { size: 16, color: INK.white });

  const store = selection.storeId && book.summary.table.at(0);
  const facts = [
    [words.preparedBy, book.company.name],
    [words.issued, dayFormat(language, "long").format(new Date(book.today))],
    [words.timesIn, book.company.timezone.replaceAll("_", " ")],
    [words.store, store && [store.name, store.branch].filter(Boolean).join(", ")],
    [words.chain, selection.chain],
    [words.promoter, selection.promoterId && photos.at(0)?.promoterName],
    [words.status, selection.status && statusName(book, selection.status)],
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

  const remarks = [
    summary.offPlan > 0 && `${words.offPlanVisits}: ${count(summary.offPlan)}.`,
    summary.unknownTimes > 0 && `${words.unknownTimes}: ${count(summary.unknownTimes)}.`,
    summary.statedTimes > 0 && `${words.statedTimes}: ${count(summary.statedTimes)}.`,
    photos.length === 0 && words.noPhotos,
  ];
  write(paper, remarks.filter(Boolean).join(" "), margin, 258, {
    size: 8.5,
    color: INK.muted,
    lines: 3,
  });

  const line = (y: number, figures: string[], color?: string) => {
    [250, 320, 485].forEach((x, i) =>
      write(paper, figures[i], x, y, { width: 70, align: "right", color }),
    );
    rule(paper, y + 19);
  };
  write(paper, words[summary.tableBy], margin, TABLE.top, { color: INK.muted });
  line(TABLE.top, [words.planned, words.done, words.completion], INK.muted);
  summary.table.forEach((row, i) => {
    const y = TABLE.top + (i + 1) * TABLE.row;
    write(paper, row.name ?? words.others, margin, row.branch ? y - 4.5 : y, { width: 235 });
    if (row.branch)
      write(paper, row.branch, margin, y + 7.5, { width: 235, size: 7.5, color: INK.muted });
    line(y, [count(row.planned), count(row.done), share(row)]);
    paper.rect(415, y + 3, 100, 6).fill(INK.line);
    if (row.done > 0) paper.rect(415, y + 3, percentDone(row), 6).fill(INK.done);
  });
}
