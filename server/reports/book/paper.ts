import { createRequire } from "node:module";
import { LOCALE_TAGS, type Language } from "@shelftrail/domain/language";
import PDFDocument from "pdfkit";

export type Paper = PDFKit.PDFDocument;

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 40, top: 44, bottom: 796 };
export const TEXT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const INK = {
  heading: "#1f3759",
  accent: "#347ab8",
  pale: "#b9d3ea",
  body: "#333333",
  muted: "#666666",
  done: "#008000",
  warning: "#c2410c",
  line: "#dddddd",
  ground: "#f2f5f8",
  white: "#ffffff",
};

const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve("@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf");
const BOLD = resolve("@expo-google-fonts/roboto/600SemiBold/Roboto_600SemiBold.ttf");

export const newPaper = (title: string, author: string, language: Language): Paper =>
  new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: REGULAR,
    lang: LOCALE_TAGS[language],
    displayTitle: true,
    info: { Title: title, Author: author, Creator: "Shelftrail" },
  });

interface Lettering {
  size?: number;
  color?: string;
  bold?: boolean;
  width?: number;
  lines?: number;
  align?: "left" | "center" | "right";
}

/** Writes text that is cut with an ellipsis after its lines, and returns where it ends. */
export function write(paper: Paper, text: string, x: number, y: number, lettering: Lettering = {}) {
  const { size = 10, color = INK.body, bold, width = TEXT_WIDTH, lines = 1, align } = lettering;
  paper.font(bold ? BOLD : REGULAR, size).fillColor(color);
  const height = (lines + 0.5) * paper.currentLineHeight(true);
  const plain = text.replace(/[\s\p{Emoji_Presentation}\ufe0f]+/gu, " ").trim();
  return paper.text(plain, x, y, { width, height, align, ellipsis: true }).y;
}

export const rule = (paper: Paper, y: number) =>
  paper.rect(PAGE.margin, y, TEXT_WIDTH, 0.5).fill(INK.line);

export const dayFormat = (language: Language, dateStyle: "full" | "long" | "medium") =>
  new Intl.DateTimeFormat(LOCALE_TAGS[language], { dateStyle, timeZone: "UTC" });
