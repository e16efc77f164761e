import { createHash } from "node:crypto";

/** A number from 0 up to 1 that looks random and is always the same for the same words. */
export const chance = (...words: (string | number)[]) =>
  createHash("sha256").update(words.join(" ")).digest().readUInt32BE() / 2 ** 32;

export const pick = <Item>(items: readonly Item[], ...words: (string | number)[]) =>
  items[Math.floor(chance(...words) * items.length)];
