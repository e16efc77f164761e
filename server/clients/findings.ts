import type { Finding } from "@shelftrail/domain/api/findings";
import { mediaIdOf } from "@shelftrail/domain/api/media";
import { moneyIn } from "@shelftrail/domain/rules/money";
import type { Tx } from "../db/transaction";
import { storesByProduct } from "../findings/figures";
import { pageOfFindings } from "../findings/list";
import { html, type Piece } from "../notices/html";
import { thumbnail } from "./photos";
import { joined, nextPage, notice, table, type View } from "./view";

const FINDINGS_A_PAGE = 50;
const PRODUCTS_SHOWN = 8;

function evidenceOf({ words, day, count, edition, language }: View, found: Finding) {
  const { inARow, backOn, expiresOn, lastPriceCents, priceCents } = found;
  if (found.kind === "near_expiry") return expiresOn && `${words.expiresOn} ${day(expiresOn)}`;
  if (found.kind === "price_jump") {
    const money = moneyIn(edition.company.currency, language);
    return [lastPriceCents, priceCents].map((cents) => money.format(cents ?? 0)).join(" → ");
  }
  return joined(
    inARow !== null && inARow > 1 && `${words.inARow} ${count(inARow)}`,
    backOn && `${words.backOn} ${day(backOn)}`,
  );
}

export async function findings(tx: Tx, view: View): Promise<Piece> {
  const { filter, asked, words, count, day } = view;
  const page = await pageOfFindings(tx, {
    ...filter,
    latest: true,
    cursor: asked.cursor,
    limit: FINDINGS_A_PAGE,
  });
  if (page.items.length === 0) return notice(words.nothingFound);

  const commonest = asked.cursor
    ? []
    : (await storesByProduct(tx, filter)).slice(0, PRODUCTS_SHOWN);
  const rows = page.items.map((found) => [
    html`<b>${joined(found.productName, found.competitor && words.competitor)}</b>
      <p class="amiss">${joined(words.kinds[found.kind], evidenceOf(view, found))}</p>
      <small>${joined(day(found.date), found.storeName, found.storeAddress)}</small>`,
    found.photoUrl && thumbnail(view, found.visitId, mediaIdOf(found.photoUrl), found.storeName),
  ]);
  return [
    commonest.length > 0 && [
      html`<h2>${words.mostFound}</h2>`,
      table(
        [words.product, words.stores],
        commonest.map(({ productName, kind, stores }) => [
          html`<b>${productName}</b><small>${words.kinds[kind]}</small>`,
          count(stores),
        ]),
      ),
    ],
    html`<h2>${words.latestFound}</h2>`,
    table([words.product, words.photo], rows),
    nextPage(view, page.nextCursor),
  ];
}
