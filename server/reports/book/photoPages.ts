import { EXCEPTION_NAMES } from "@shelftrail/domain/visitWords";
import type { Sharp } from "sharp";
import { workAhead } from "../../jobs/workAhead";
import type { PhotoRow } from "../photos";
import type { Book } from "./contents";
import { dayFormat, INK, PAGE, TEXT_WIDTH, write, type Paper } from "./paper";
import { pictureOf } from "./picture";

const GAP = 15;
const CELL_WIDTH = (TEXT_WIDTH - GAP) / 2;
/** A page takes two rows of upright photos, or three of wide ones. */
const HEIGHTS = { upright: 298, wide: 178, caption: 62, heading: 28 };
/** 216 dots an inch, at which a price tag can be read. */
const PIXELS_PER_POINT = 3;

const shrink = (picture: Sharp) =>
  picture.resize(Math.round(CELL_WIDTH * PIXELS_PER_POINT), HEIGHTS.upright * PIXELS_PER_POINT, {
    fit: "inside",
    kernel: "cubic",
    withoutEnlargement: true,
  });

/** Pairs of photos, each of one day. The next few are being shrunk meanwhile. */
async function* rowsOf(book: Book) {
  const withPicture = async (photo: PhotoRow) => ({
    ...photo,
    picture: await pictureOf(book, photo, shrink),
  });
  let row: Awaited<ReturnType<typeof withPicture>>[] = [];
  for await (const photo of workAhead(book.photos, 2, withPicture)) {
    if (row.length === 2 || row.some(({ date }) => date !== photo.date)) {
      yield row;
      row = [];
    }
    row.push(photo);
  }
  if (row.length > 0) yield row;
}

/** Lays the photos out day by day, uncropped. It pauses after each row, for the pages to be sent. */
export async function* drawPhotos(paper: Paper, book: Book, turnPage: () => void) {
  const { language, localTime, selection, words } = book;
  const [fullDay, shortDay] = [dayFormat(language, "full"), dayFormat(language, "medium")];

  function timeOf({ takenAt }: PhotoRow) {
    if (!takenAt) return words.timeUnknown;
    const [day, time] = localTime(takenAt).split(" ");
    return `${shortDay.format(new Date(day))}, ${time}`;
  }

  function caption(photo: PhotoRow, x: number, y: number) {
    const small = { size: 8.5, width: CELL_WIDTH };
    const mark = photo.afterDeactivation && EXCEPTION_NAMES[language].after_deactivation;
    const lines = [
      [photo.storeBranch],
      [timeOf(photo), photo.source === "gallery" && words.fromGallery, photo.promoterName],
      [mark, !selection.brand && photo.brand, photo.label],
    ].map((parts) => parts.filter(Boolean).join(" · "));
    write(paper, photo.storeName, x, y + 5, { bold: true, color: INK.heading, width: CELL_WIDTH });
    lines.filter(Boolean).forEach((line, i) => {
      const color = mark && line === lines[2] ? INK.warning : INK.muted;
      write(paper, line, x, y + 18 + 11 * i, { ...small, color });
    });
  }

  let y = PAGE.bottom;
  let day = "";
  for await (const row of rowsOf(book)) {
    const height = row.some(({ picture }) => picture && picture.info.height > picture.info.width)
      ? HEIGHTS.upright
      : HEIGHTS.wide;
    const newDay = row[0].date !== day;
    const newPage = y + (newDay ? HEIGHTS.heading : 0) + height + HEIGHTS.caption > PAGE.bottom;
    day = row[0].date;
    if (newPage) {
      turnPage();
      y = PAGE.top;
    }
    if (newDay || newPage) {
      const heading = fullDay.format(new Date(day)).replace(/^./, (first) => first.toUpperCase());
      if (newDay) paper.outline.addItem(heading);
      write(paper, heading, PAGE.margin, y, { size: 14, bold: true, color: INK.heading });
      y += HEIGHTS.heading;
    }
    row.forEach((photo, i) => {
      const x = PAGE.margin + i * (CELL_WIDTH + GAP);
      paper.rect(x, y, CELL_WIDTH, height).fill(INK.ground);
      if (photo.picture) {
        paper.image(photo.picture.data, x, y, {
          fit: [CELL_WIDTH, height],
          align: "center",
          valign: "center",
        });
      } else {
        const gap = { color: INK.warning, width: CELL_WIDTH - 60, lines: 3 };
        write(paper, words.photoMissing, x + 30, y + height / 2 - 12, { ...gap, align: "center" });
      }
      caption(photo, x, y + height);
    });
    y += height + HEIGHTS.caption;
    yield;
  }
}
