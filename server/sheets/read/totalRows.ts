import { folded } from "@shelftrail/domain/rules/folded";
import { sumOf } from "@shelftrail/domain/rules/sum";
import type { Line } from "./grid";

const LABEL =
  /^(grand |sub-? ?)?(total|totais|totales|totals|soma|suma|sum)( de? \w+| geral| general)?\b[ :=\d]*$/;
const FIGURE = /^(R\$)?\P{L}*$/u;
/** Of the rows that a subtotal is checked against. */
const LONGEST_PART = 500;

function numberIn(cell = "") {
  const marks = cell.replace(/[^-\d.,]/g, "");
  return Number(marks.replace(/[.,](?=.*[.,])/g, "").replace(",", ".")) || 0;
}

/** Whether a figure is the sum or the count of the cells above it. */
function sumsUp(figure: string, above: readonly string[]) {
  const sum = sumOf(above, numberIn);
  const filled = above.filter(Boolean).length;
  return [sum, filled, above.length].some((total) => Math.abs(total - numberIn(figure)) < 0.01);
}

/** Leaves out sums under the list or its parts. Total is also a chain, so that word alone is not enough. */
export function withoutTotals(lines: readonly Line[]): Line[] {
  const kept: Line[] = [];
  let partStart = 0;
  for (const [index, line] of lines.entries()) {
    const label = line.cells.find(Boolean) ?? "";
    const isCandidate =
      /^(grand |sub|total|s[ou]m|totais)/i.test(label) &&
      LABEL.test(folded(label)) &&
      line.cells.every((cell) => cell === label || FIGURE.test(cell));
    const addsUp = (from: number) =>
      line.cells.some((cell, column) => {
        const above = () => kept.slice(from).map(({ cells }) => cells[column]);
        return cell && cell !== label && sumsUp(cell, above());
      });
    const isLast = index === lines.length - 1;
    const isTotal =
      isCandidate &&
      (folded(label) !== "total" ||
        line.cells.filter(Boolean).length === 1 ||
        (kept.length - partStart < LONGEST_PART && addsUp(partStart)) ||
        (isLast && addsUp(0)));
    if (isTotal) partStart = kept.length;
    else kept.push(line);
  }
  return kept;
}
