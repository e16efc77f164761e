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

/** A pack with a print of its own, so that no two photos share their details. */
function pack(width: number, height: number, seed: string) {
  const point = (...key: number[]) =>
    `${Math.round(6 + chance(seed, "x", ...key) * (width - 12))},${Math.round(height * (0.2 + chance(seed, "y", ...key) * 0.55))}`;
  const print = [0, 1, 2].map(
    (shape) =>
      `<polygon points="${[0, 1, 2, 3].map((corner) => point(shape, corner)).join(" ")}" fill="${pick(PACKS, seed, shape)}"/>`,
  );
  return `<rect width="${width}" height="${height}" rx="${chance(seed, "round") * 14}" fill="${pick(PACKS, seed)}"/>
    <rect x="4" y="${height * 0.18}" width="${width - 8}" height="${height * 0.6}" rx="10" fill="#fff" opacity="${0.3 + chance(seed, "label") * 0.6}"/>
    ${print.join("")}<rect x="${width * 0.82}" width="${width * 0.18}" height="${height}" opacity=".15"/>`;
}

function stockedShelf(floor: number, seed: string) {
  let shapes = `<rect x="-100" y="${floor}" width="1400" height="28" fill="#e8e8e8"/>
    <rect x="-100" y="${floor + 28}" width="1400" height="36" opacity=".18"/>`;
  for (let x = -60; x < 1260; x += 8) {
    const product = `${seed} ${x}`;
    const width = Math.round(54 + chance(product, "width") * 56);
    const height = Math.round(95 + chance(product, "height") * 70);
    const drawn = pack(width, height, product);
    shapes += `<rect x="${x + 10}" y="${floor + 4}" width="${width * 0.7}" height="20" fill="#ffe14d"/>`;
    for (let left = pick([1, 2, 2, 3], product); left > 0; left--, x += width + 4)
      shapes += `<g transform="translate(${x} ${floor - height})">${drawn}</g>`;
  }
  return shapes;
}

export function shelfPhoto(seed: string) {
  const [top, gap] = [120 + chance(seed, "top") * 90, 205 + chance(seed, "gap") * 40];
  const shelves = [0, 1, 2, 3, 4].map((row) => stockedShelf(top + row * gap, `${seed} ${row}`));
  const tilt = chance(seed, "tilt") * 6 - 3;
  return toJpeg(
    960,
    720,
    `<rect width="960" height="720" fill="#a9a7a2"/><g transform="scale(0.8) rotate(${tilt} 600 450)">${shelves.join("")}</g>`,
  );
}

export const cropped = (shelf: Buffer) =>
  sharp(shelf).extract({ left: 110, top: 70, width: 760, height: 570 }).jpeg().toBuffer();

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
