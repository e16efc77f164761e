import { chance } from "../../dev/server/demo/chance";

/** The same names give the same draws. */
export function chanceOf(...names) {
  let draws = 0;
  const next = () => chance(...names, (draws += 1));
  const below = (count) => Math.floor(next() * count);
  return {
    below,
    happens: (probability) => next() < probability,
    pick: (list) => list[below(list.length)],
  };
}
