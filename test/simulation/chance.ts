import { createHash } from "node:crypto";

/** The same names give the same draws. */
export function chanceOf(...names) {
  let draws = 0;
  const next = () =>
    createHash("sha1")
      .update(`${names}:${(draws += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const below = (count) => Math.floor(next() * count);
  return {
    below,
    happens: (probability) => next() < probability,
    pick: (list) => list[below(list.length)],
  };
}
