import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import sharp from "sharp";
import { chance, pick } from "./chance";

const PACKS = [
  "#b5482f",
  "#e0a030",
  "#2f6b4f",
  "#5b3a29",
  "#d9cdb4",
  "#2c5d8f",
  "#e2672a",
  "#7d9c3a",
];
const SKINS = ["#f0c8a0", "#d9a273", "#a8703f", "#75492a"];
const HAIR = ["#221a15", "#4a2f1d", "#73502c"];

const toJpeg = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();

function productRun(x: number, floor: number, seed: string) {
  const [colour, height] = [pick(PACKS, seed), 105 + chance(seed, "height") * 60];
  const packs = [0, 1, 2]
    .filter((i) => chance(seed, i) > 0.08)
    .map(
      (i) => `
    <g transform="translate(${x + i * 78} ${floor - height})">
      <rect width="72" height="${height}" rx="6" fill="${colour}"/><rect x="58" width="14" height="${height}" opacity=".15"/>
      <ellipse cx="34" cy="${height * 0.42}" rx="24" ry="19" fill="#fff" opacity=".85"/>
      <rect x="12" y="${height * 0.72}" width="44" height="7" fill="#fff" opacity=".6"/>
    </g>`,
    );
  return `${packs.join("")}<rect x="${x + 80}" y="${floor + 4}" width="70" height="22" fill="#ffe14d"/>`;
}

export function shelfPhoto(seed: string) {
  const shelves = [200, 420, 640, 860].map(
    (floor) => `
    <rect y="${floor - 190}" width="1200" height="40" opacity=".18"/><rect y="${floor}" width="1200" height="30" fill="#e8e8e8"/>
    ${[0, 1, 2, 3, 4].map((run) => productRun(6 + run * 240, floor, `${seed} ${floor} ${run}`)).join("")}`,
  );
  return toJpeg(1200, 900, `<rect width="1200" height="900" fill="#a9a7a2"/>${shelves.join("")}`);
}

export function portrait(name: string) {
  const [skin, hair] = [pick(SKINS, name), pick(HAIR, name, "hair")];
  const longHair = /^\S+a /.test(name)
    ? `<rect x="128" y="150" width="224" height="230" rx="70" fill="${hair}"/>`
    : "";
  return toJpeg(
    480,
    480,
    `
    <rect width="480" height="480" fill="#dfe7ee"/>${longHair}<circle cx="240" cy="185" r="108" fill="${hair}"/>
    <ellipse cx="240" cy="500" rx="185" ry="135" fill="#1f3759"/><rect x="205" y="290" width="70" height="105" rx="35" fill="${skin}"/>
    <ellipse cx="240" cy="225" rx="88" ry="104" fill="${skin}"/><path d="M148 205q10-100 92-95t92 95q-30-50-70-52q-70 12-114 52" fill="${hair}"/>
    <g fill="#2a1d15"><circle cx="206" cy="228" r="8"/><circle cx="274" cy="228" r="8"/></g>
    <path d="M210 276q30 26 60 0" stroke="#5c2a20" stroke-width="7" stroke-linecap="round" fill="none"/>`,
  );
}

export function letter(title: string, paragraphs: string[]) {
  const pdf = new PDFDocument({ size: "A4", margin: 64 });
  pdf.fillColor("#1f3759").fontSize(24).text(title).moveDown().fillColor("#333333").fontSize(14);
  for (const paragraph of paragraphs) pdf.text(paragraph, { lineGap: 4 }).moveDown();
  pdf.end();
  return buffer(pdf);
}
