import { findingKind } from "@shelftrail/domain/api/findings";
import { LOCALE_TAGS } from "@shelftrail/domain/language";
import { moneyIn } from "@shelftrail/domain/rules/money";
import { sumOf } from "@shelftrail/domain/rules/sum";
import type { Book } from "./contents";
import type { ProductFindings } from "./findings";
import { dayFormat, INK, PAGE, rule, write, type Paper } from "./paper";

const { margin } = PAGE;
/** As many as let all three kinds fit one page. */
const PRODUCTS_A_KIND = 6;
const ROW_HEIGHT = 27;
const COLUMNS = { stores: 222, times: 262, latest: 320 };

export function drawFindings(
  paper: Paper,
  { words, language, company }: Book,
  findings: ProductFindings[],
) {
  const count = new Intl.NumberFormat(LOCALE_TAGS[language]).format;
  const money = moneyIn(company.currency, language).format;
  const day = (date: string) => dayFormat(language, "medium").format(new Date(date));

  function evidence({ kind, expiresOn, priceCents, lastPriceCents }: ProductFindings) {
    if (kind === "price_jump")
      return `${money(priceCents ?? 0)}, ${words.wasPriced} ${money(lastPriceCents ?? 0)}`;
    return kind === "near_expiry" && expiresOn && `${words.expires} ${day(expiresOn)}`;
  }

  function line(y: number, [product, stores, times, latest]: string[], color?: string) {
    const small = { size: 9, color };
    write(paper, product, margin, y, { ...small, width: 180, lines: 2 });
    write(paper, stores, COLUMNS.stores, y, { ...small, width: 40, align: "right" });
    write(paper, times, COLUMNS.times, y, { ...small, width: 40, align: "right" });
    write(paper, latest, COLUMNS.latest, y, { ...small, width: 235 });
  }

  write(paper, words.findings, margin, PAGE.top, { size: 22, bold: true, color: INK.heading });
  let y = 86;
  for (const kind of findingKind.options) {
    const products = findings.filter((found) => found.kind === kind);
    const heading = `${words[kind]}: ${count(sumOf(products, ({ times }) => times))}`;
    write(paper, heading, margin, y, { size: 14, bold: true, color: INK.heading });
    y += 22;
    if (products.length > 0) {
      line(y, [words.product, words.stores, words.times, words.latest], INK.muted);
      y += 18;
    }
    for (const found of products.slice(0, PRODUCTS_A_KIND)) {
      const store = [found.storeName, found.storeBranch].filter(Boolean).join(", ");
      const detail = [day(found.date), evidence(found)].filter(Boolean).join(" · ");
      rule(paper, y - 3);
      line(y, [found.productName, count(found.stores), count(found.times), store]);
      write(paper, detail, COLUMNS.latest, y + 11, { size: 8, color: INK.muted, width: 235 });
      y += ROW_HEIGHT;
    }
    if (products.length > PRODUCTS_A_KIND) {
      const more = `${words.moreProducts}: ${count(products.length - PRODUCTS_A_KIND)}`;
      write(paper, more, margin, y, { size: 9, color: INK.muted });
    }
    y += 28;
  }
}
