import type { Language, Translated } from "@shelftrail/domain/language";
import { DAY_MS } from "@shelftrail/domain/rules/dates";
import type { SheetColumn } from "./layout";

// The XML of a workbook (ECMA-376), in pieces that can be streamed.

const PROLOG = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = "http://schemas.openxmlformats.org";
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const PART_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml";

/** Places in the list of cell formats. */
const STYLE = { title: 1, day: 2, moment: 3, number: 4, link: 5 };
const DAY_FORMAT: Translated = { en: "yyyy\\-mm\\-dd", pt: "dd/mm/yyyy" };
export const SERIAL_OF_1970 = 25_569;
const DEFAULT_WIDTH = 14;

const ENTITIES: Partial<Record<string, string>> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
};
const NEEDS_ESCAPE = /[&<>"\0-\x08\v\f\x0e-\x1f\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/g;

const escaped = (text: string) =>
  text.replace(
    NEEDS_ESCAPE,
    (found) =>
      ENTITIES[found] ?? `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
  );

const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : "") +
  String.fromCharCode(65 + (index % 26));

/** A cell from after its place on. */
function cellEnd(value: string | number, kind?: keyof typeof STYLE) {
  if (typeof value === "number") return ` s="${STYLE.number}"><v>${value}</v></c>`;
  const style = kind ? ` s="${STYLE[kind]}"` : "";
  if (kind === "day" || kind === "moment") {
    // A fraction of a millisecond keeps a rounded-down serial from showing as the minute before.
    const ms = kind === "day" ? Date.parse(value) : Date.parse(`${value.replace(" ", "T")}Z`) + 0.4;
    return `${style}><v>${ms / DAY_MS + SERIAL_OF_1970}</v></c>`;
  }
  const space = /^\s|\s$|\n/.test(value) ? ' xml:space="preserve"' : "";
  return `${style} t="inlineStr"><is><t${space}>${escaped(value)}</t></is></c>`;
}

/** The longest text that a formula may hold. */
const LONGEST_ARGUMENT = 255;

/** A formula, since a sheet holds only 65,530 links of the other kind. */
function linkEnd(url: string, label: string) {
  if (Math.max(url.length, label.length) > LONGEST_ARGUMENT) return cellEnd(label);
  const texts = [url, label].map((text) => escaped(`"${text.replaceAll('"', '""')}"`));
  return ` s="${STYLE.link}" t="str"><f>HYPERLINK(${texts.join()})</f><v>${escaped(label)}</v></c>`;
}

/** Makes the XML of rows. A value like the one above it, as most in a report are, is spelled only once. */
export function rowWriter<Row>(columns: readonly SheetColumn<Row>[]) {
  const lanes = columns.map((column, i) => ({
    column,
    start: `<c r="${letterOf(i)}`,
    above: null as unknown,
    end: "",
  }));
  return (row: Row, number: number) => {
    const place = `${number}"`;
    let xml = `<row r="${place}>`;
    for (const lane of lanes) {
      const value = lane.column.value(row);
      if (value === null || value === "") continue;
      if (value !== lane.above) lane.end = cellEnd(value, lane.column.kind);
      lane.above = value;
      const url = lane.column.link?.(row);
      xml += lane.start + place + (url ? linkEnd(url, String(value)) : lane.end);
    }
    return `${xml}</row>`;
  };
}

/** Column widths, and a title row that stays in view. */
export function sheetStart(columns: readonly SheetColumn<never>[]) {
  const widths = columns.map(
    ({ title, width = DEFAULT_WIDTH }, i) =>
      `<col min="${i + 1}" max="${i + 1}" width="${Math.max(width, title.length + 4)}" customWidth="1"/>`,
  );
  const titles = columns.map(({ title }, i) => `<c r="${letterOf(i)}1"${cellEnd(title, "title")}`);
  return (
    `${PROLOG}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">` +
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>' +
    `<cols>${widths.join("")}</cols><sheetData><row r="1">${titles.join("")}</row>`
  );
}

export const sheetEnd = (columns: number, rows: number) =>
  `</sheetData><autoFilter ref="A1:${letterOf(columns - 1)}${rows}"/></worksheet>`;

const underTitle = (numberFormat: number) =>
  `<xf numFmtId="${numberFormat}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1">
    <alignment horizontal="left"/></xf>`;

const styles = (language: Language) => `<styleSheet xmlns="${MAIN}">
  <numFmts count="2">
    <numFmt numFmtId="164" formatCode="${DAY_FORMAT[language]}"/>
    <numFmt numFmtId="165" formatCode="${DAY_FORMAT[language]} hh:mm"/>
  </numFmts>
  <fonts count="3">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font>
    <font><u/><sz val="11"/><color rgb="FF2F6FA8"/><name val="Calibri"/></font>
  </fonts>
  <fills count="3">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
    <fill><patternFill patternType="solid"><fgColor rgb="FF1F3759"/></patternFill></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="6">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    <xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
    ${[164, 165, 0].map(underTitle).join("")}
    <xf numFmtId="0" fontId="2" fillId="0" borderId="0" xfId="0" applyFont="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

function relationships(targets: readonly { type: string; path: string }[]) {
  const each = targets.map(
    ({ type, path }, i) =>
      `<Relationship Id="rId${i + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each.join("")}</Relationships>`;
}

export const sheetPath = (index: number) => `worksheets/sheet${index + 1}.xml`;

/** Every file of the workbook but its sheets. */
export function workbookFiles(sheetNames: readonly string[], language: Language) {
  const parts = [
    ...sheetNames.map((_, i) => ({ type: "worksheet", path: sheetPath(i) })),
    { type: "styles", path: "styles.xml" },
  ];
  const partTypes = [{ type: "sheet.main", path: "workbook.xml" }, ...parts].map(
    ({ type, path }) => `<Override PartName="/xl/${path}" ContentType="${PART_TYPE}.${type}+xml"/>`,
  );
  const sheets = sheetNames.map(
    (name, i) => `<sheet name="${escaped(name)}" sheetId="${i + 1}" r:id="rId${i + 1}"/>`,
  );
  return Object.entries({
    "[Content_Types].xml": `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>${partTypes.join("")}</Types>`,
    "_rels/.rels": relationships([{ type: "officeDocument", path: "xl/workbook.xml" }]),
    "xl/workbook.xml": `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}">
      <bookViews><workbookView/></bookViews><sheets>${sheets.join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": relationships(parts),
    "xl/styles.xml": styles(language),
  }).map(([name, xml]) => ({ name, xml: PROLOG + xml }));
}
