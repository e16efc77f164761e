import { Readable } from "node:stream";
import { setImmediate as letOthersRun } from "node:timers/promises";
import type { Billing, BrandStatement } from "@shelftrail/domain/api/statements";
import { LOCALE_TAGS, type Language } from "@shelftrail/domain/language";
import { hasAmount, ownMissed } from "@shelftrail/domain/rules/billing";
import { dayIn } from "@shelftrail/domain/rules/dates";
import { moneyIn } from "@shelftrail/domain/rules/money";
import { BILLING_LEGEND, ENTRY_NAMES } from "@shelftrail/domain/rules/statementWords";
import { dayFormat, INK, newPaper, PAGE, rule, TEXT_WIDTH, write } from "../reports/book/paper";
import type { Month } from "./month";
import { monthName, WORDS } from "./words";

const { margin } = PAGE;
const COUNTED = ["billed", "extra", "short", "notDone"] as const;
const WIDTH = { name: 210, count: 50, amount: TEXT_WIDTH - 210 - COUNTED.length * 50 };
const ROW_HEIGHT = 29;

async function* pdfBytes(statement: BrandStatement & Month, language: Language) {
  const { companyName, closedAt, adjustments } = statement;
  const [words, names] = [WORDS[language], ENTRY_NAMES[language]];
  const count = new Intl.NumberFormat(LOCALE_TAGS[language]).format;
  const amountOf = (figures: Billing) =>
    hasAmount(figures) ? moneyIn(statement.currency, language).format(figures.amountCents) : "–";
  const subject = statement.brand ?? companyName;
  const period = monthName(statement.month, language);
  const paper = newPaper(`${words.statement} · ${subject} · ${period}`, companyName, language);
  const small = { size: 8, color: INK.muted };
  let y = PAGE.top;
  let page = 0;

  function drawFooter() {
    const line = [...new Set([subject, period, companyName])].join("  ·  ");
    write(paper, line, margin, PAGE.bottom + 12, { ...small, width: TEXT_WIDTH - 40 });
    write(paper, String((page += 1)), margin, PAGE.bottom + 12, { ...small, align: "right" });
  }

  function drawRow([name, ...cells]: string[], lettering = {}, below = "") {
    write(paper, name, margin, y + (below ? 0 : 5), { ...lettering, width: WIDTH.name - 5 });
    if (below) write(paper, below, margin, y + 12, { ...small, width: WIDTH.name - 5 });
    cells.forEach((cell, column) => {
      const width = column < COUNTED.length ? WIDTH.count : WIDTH.amount;
      const x = margin + WIDTH.name + column * WIDTH.count;
      write(paper, cell, x, y + 5, { ...lettering, width, align: "right" });
    });
    rule(paper, y + ROW_HEIGHT - 4);
    y += ROW_HEIGHT;
  }

  const cellsOf = (figures: Billing) => [
    ...COUNTED.map((kind) => count(figures[kind])),
    amountOf(figures),
  ];
  const drawTableHead = () =>
    drawRow([words.store, ...COUNTED.map((kind) => names[kind]), words.amount], {
      ...small,
      size: 9,
    });

  function drawSummary() {
    paper.rect(0, 0, PAGE.width, 132).fill(INK.heading);
    write(paper, `${words.statement}  ·  ${companyName}`, margin, 34, {
      size: 12,
      color: INK.pale,
    });
    write(paper, subject, margin, 54, { size: 26, bold: true, color: INK.white });
    write(paper, period, margin, 92, { size: 14, color: INK.white });
    const closedOn = closedAt && new Date(dayIn(statement.timezone, closedAt));
    if (closedOn)
      write(
        paper,
        `${words.closedOn} ${dayFormat(language, "long").format(closedOn)}`,
        margin,
        148,
      );
    else write(paper, words.provisional, margin, 148, { color: INK.warning });

    const tiles = [
      ...COUNTED.slice(0, 3).map((kind) => [count(statement[kind]), names[kind]]),
      [amountOf(statement), words.amount],
    ];
    tiles.forEach(([figure, label], place) => {
      const x = margin + place * 108;
      const width = place < 3 ? 98 : TEXT_WIDTH - 3 * 108;
      paper.roundedRect(x, 172, width, 62, 6).fill(INK.ground);
      write(paper, figure, x + 12, 183, { size: 20, bold: true, color: INK.heading, width });
      write(paper, label, x + 12, 211, { color: INK.muted, width });
    });

    y = 246;
    const reasons = statement.reasons.map(
      (own) => `${own.reason ?? words.otherReason} ${count(own.count)}`,
    );
    const remarks = [
      reasons.length > 0 && `${names.notDone}: ${reasons.join(" · ")}`,
      ownMissed(statement) !== 0 && `${names.missed}: ${count(ownMissed(statement))}`,
      hasAmount(statement) &&
        statement.unpriced !== 0 &&
        `${words.unpriced}: ${count(statement.unpriced)}`,
    ];
    y = write(paper, BILLING_LEGEND[language], margin, y, { ...small, lines: 2 }) + 10;
    for (const remark of remarks)
      if (remark) y = write(paper, remark, margin, y, { lines: 12 }) + 4;
    y += 10;
  }

  drawSummary();
  drawFooter();
  drawTableHead();
  drawRow([words.total, ...cellsOf(statement)], { bold: true });
  if (adjustments) drawRow([words.adjustments, ...cellsOf(adjustments)], { color: INK.warning });
  for (const store of statement.stores) {
    if (y + ROW_HEIGHT > PAGE.bottom) {
      paper.addPage();
      y = PAGE.top;
      drawFooter();
      drawTableHead();
      await letOthersRun();
    }
    const branch = [store.storeCode, store.storeAddress].filter(Boolean).join(" · ");
    drawRow([store.storeName, ...cellsOf(store)], {}, branch);
  }
  paper.end();
  yield* paper;
}

export const statementPdf = (statement: BrandStatement & Month, language: Language) =>
  Readable.from(pdfBytes(statement, language), { objectMode: false });
