import { DAY_MS } from "@shelftrail/domain/rules/dates";
import { SERIAL_OF_1970 } from "../xlsxParts";
import type { CellBudget } from "./grid";
import type { ReadPart, XmlReader } from "./xlsxArchive";

const DAYS_FROM_1900_TO_1904 = 1462;
const BUILT_IN_DATE_FORMAT = /^(1[4-9]|2[0-2]|4[5-7])$/;

const unescaped = (text: string) =>
  text.replace(/_x([\da-fA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Gathers what each `holder` element holds, without its formula or its guide to pronunciation. */
export function valueReader(holder: string, budget: CellBudget, onValue: (text: string) => void) {
  let [value, inValue, inGuide] = ["", false, false];
  return {
    open(tag: string) {
      inGuide ||= tag === "rPh";
      inValue = !inGuide && (tag === "t" || tag === "v");
    },
    text(more) {
      if (inValue) budget.spendText((value += more), more.length);
    },
    close(tag) {
      inValue = false;
      inGuide &&= tag !== "rPh";
      if (tag !== holder) return;
      onValue(unescaped(value));
      value = "";
    },
  } satisfies XmlReader;
}

export function readSharedTexts(readPart: ReadPart, path: string, budget: CellBudget) {
  const texts: string[] = [];
  readPart(
    path,
    valueReader("si", budget, (text) => {
      budget.spendCells(1);
      texts.push(text);
    }),
  );
  return texts;
}

/** What a cell's format makes of a number: a date or time, or so many digits at least. */
export type NumberFormat = "date" | number;

function formatOf(id: string, code = ""): NumberFormat {
  const marks = code.replace(/"[^"]*"|\\.|\[[^\]]*\]|general/gi, "");
  if (BUILT_IN_DATE_FORMAT.test(id) || /[dmyh]/i.test(marks)) return "date";
  return /^0{2,20}$/.test(marks) ? marks.length : 0;
}

/** By the index that a cell gives as its style. */
export function readNumberFormats(readPart: ReadPart, path: string, budget: CellBudget) {
  const codes = new Map<string | undefined, string | undefined>();
  const formats: NumberFormat[] = [];
  let list = "";
  readPart(path, {
    open(tag, attribute) {
      budget.spendCells(1);
      if (/^(numFmts|cellXfs|cellStyleXfs|dxfs)$/.test(tag)) list = tag;
      if (tag === "numFmt" && list === "numFmts")
        codes.set(attribute("numFmtId"), attribute("formatCode")?.slice(0, 255));
      if (tag !== "xf" || list !== "cellXfs") return;
      const id = attribute("numFmtId") ?? "0";
      formats.push(formatOf(id, codes.get(id)));
    },
  });
  return formats;
}

/** A day as `YYYY-MM-DD`, or a time as `HH:MM`. Excel's fractions of a day may fall a hair short. */
function serialText(serial: number, from1904: boolean) {
  const days = serial - SERIAL_OF_1970 + (from1904 ? DAYS_FROM_1900_TO_1904 : 0);
  const moment = new Date(days * DAY_MS + 500).toJSON() ?? "";
  return serial <= 1 ? moment.slice(11, 16) : moment.slice(0, 10);
}

export function numberText(written: string, format: NumberFormat = 0, from1904: boolean) {
  const value = Number(written);
  if (Number.isNaN(value)) return written;
  if (format === "date") return serialText(value, from1904);
  return Number.isInteger(value) && value >= 0 ? String(value).padStart(format, "0") : `${value}`;
}
