import { openClientBook } from "@shelftrail/domain/api/clientLinks";
import type { Tx } from "../db/transaction";
import { html, type Piece } from "../notices/html";
import { photoPage, type PhotoRow } from "../reports/photos";
import { joined, nextPage, notice, type View } from "./view";

const PHOTOS_A_PAGE = 40;

export function thumbnail({ photoPath }: View, visitId: string, mediaId: string, label: string) {
  const path = photoPath(visitId, mediaId);
  return html`<a href="${path}"><img src="${path}?size=thumb" alt="${label}" loading="lazy" /></a>`;
}

function tile(view: View, photo: PhotoRow) {
  const { words, edition } = view;
  const [day, time] = photo.takenAt
    ? edition.localTime(photo.takenAt).split(" ")
    : [photo.date, words.timeUnknown];
  const source = photo.source === "gallery" && words.fromGallery;
  return html`<figure>
    ${thumbnail(view, photo.visitId, photo.id, joined(photo.storeName, photo.label))}
    <figcaption>
      ${photo.storeName}
      <small>${photo.storeBranch}</small>
      <small>${joined(photo.label, `${view.day(day)}, ${time}`, source, photo.promoterName)}</small>
    </figcaption>
  </figure>`;
}

export async function photos(tx: Tx, view: View): Promise<Piece> {
  const { edition, asked, words } = view;
  const page = await photoPage(tx, edition.selection, {
    cursor: asked.cursor,
    limit: PHOTOS_A_PAGE,
  });
  const pictures = page.items.filter(({ mime }) => mime !== "application/pdf");
  if (pictures.length === 0 && !page.nextCursor && !asked.cursor) return notice(words.noPhotos);
  return [
    html`<a class="button filled" href="${view.linkTo({}, openClientBook)}">${words.book}</a>`,
    html`<div class="photos">${pictures.map((photo) => tile(view, photo))}</div>`,
    nextPage(view, page.nextCursor),
  ];
}
