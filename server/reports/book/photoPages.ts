import { EXCEPTION_NAMES } from "@shelftrail/domain/visitWords";
import sharp from "sharp";
import { workAhead } from "../../jobs/workAhead";
import type { Book, BookPhoto } from "./contents";
import { dayFormat, INK, PAGE, TEXT_WIDTH, write, type Paper } from "./paper";

const GAP = 15;
const CELL_WIDTH = (TEXT_WIDTH - GAP) / 2;
/** A page takes two rows of upright photos, or three of wide ones. */
const HEIGHTS = { upright: 305, wide: 184, caption: 56, heading: 28 };
/** 216 dots an inch, at which a price tag can be read. */
const PIXELS_PER_POINT = 3;

const shrink = ({ path }: BookPhoto) =>
  sharp(path, { autoOrient: true, failOn: "none" })
    .resize(Math.round(CELL_WIDTH * PIXELS_PER_POINT), HEIGHTS.upright * PIXELS_PER_POINT, {
      fit: "inside",
      kernel: "cubic",
      withoutEnlargement: true,
    })
    .flatten({ background: INK.white })
    .jpeg({ quality: 72 })
    .toBuffer({ resolveWithObject: true });

const withPicture = async (photo: BookPhoto) => ({ ...photo, ...(await shrink(photo)) });

/** Pairs of photos, each of one day. Three are shrunk at a time, which leaves a thread for uploads. */
async function* rowsOf(photos: readonly BookPhoto[]) {
  let row: Awaited<ReturnType<typeof withPicture>>[] = [];
  for await (const photo of workAhead(photos, 2, withPicture)) {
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
  const { language, localTime, selection } = book;
  const [fullDay, shortDay] = [dayFormat(language, "full"), dayFormat(language, "medium")];

  function caption(photo: BookPhoto, x: number, y: number) {
    const [day, time] = localTime(photo.takenAt).split(" ");
    const small = { size: 8.5, color: INK.muted, width: CELL_WIDTH };
    const mark = photo.afterDeactivation && EXCEPTION_NAMES[language].after_deactivation;
    const about = [mark, !selection.brand && photo.brand, photo.label].filter(Boolean).join(" · ");
    write(paper, photo.storeName, x, y + 6, { bold: true, color: INK.heading, width: CELL_WIDTH });
    write(
      paper,
      `${shortDay.format(new Date(day))}, ${time} · ${photo.promoterName}`,
      x,
      y + 20,
      small,
    );
    write(paper, about, x, y + 32, mark ? { ...small, color: INK.warning } : small);
  }

  let y = PAGE.bottom;
  let day = "";
  for await (const row of rowsOf(book.photos)) {
    const height = row.some(({ info }) => info.height > info.width)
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
      paper.image(photo.data, x, y, {
        fit: [CELL_WIDTH, height],
        align: "center",
        valign: "center",
      });
      caption(photo, x, y + height);
    });
    y += height + HEIGHTS.caption;
    yield;
  }
}
