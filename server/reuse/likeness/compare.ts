import { sumOf } from "@shelftrail/domain/rules/sum";
import { blur, minus, shadeAt, type Grey } from "./grey";
import { spotsIn } from "./spots";
import { mirrored, SPOTS_A_PICTURE, wordOf } from "./words";

interface Point {
  x: number;
  y: number;
}
type Pair = [from: Point, to: Point];

/** Scales and turns by `cos` and `sin`, then shifts. No change of viewpoint fits this; an edit does. */
interface Placement extends Point {
  cos: number;
  sin: number;
}

const MOST_BITS_APART = 5;
const PAIRS_TRIED = 12;
const FITS_WITHIN_PX = 1.2;
const LEAST_PAIRS = 4;
const TILE_PX = 20;
const LEAST_TILES = 12;
/** Below this spread of shades a tile is blank, and is like any other. */
const LEAST_DETAIL = 2;

const place = ({ cos, sin, ...shift }: Placement, { x, y }: Point) => ({
  x: shift.x + x * cos - y * sin,
  y: shift.y + x * sin + y * cos,
});

/** The placement that lays each pair's first point nearest its second. */
function fit(pairs: Pair[]): Placement {
  const [from, to] = [0, 1].map((side) => ({
    x: sumOf(pairs, (pair) => pair[side].x) / pairs.length,
    y: sumOf(pairs, (pair) => pair[side].y) / pairs.length,
  }));
  const arms = pairs.map(([a, b]) => [a.x - from.x, a.y - from.y, b.x - to.x, b.y - to.y]);
  const spread = sumOf(arms, ([x, y]) => x * x + y * y);
  const cos = sumOf(arms, ([x, y, u, v]) => x * u + y * v) / spread;
  const sin = sumOf(arms, ([x, y, u, v]) => x * v - y * u) / spread;
  const turned = place({ cos, sin, x: 0, y: 0 }, from);
  return { cos, sin, x: to.x - turned.x, y: to.y - turned.y };
}

/** The placement on which most pairs agree. The likeliest pairs come first. */
function agreedBy(pairs: Pair[]) {
  const fitting = (placement: Placement) =>
    pairs.filter(([from, to]) => {
      const { x, y } = place(placement, from);
      return Math.hypot(x - to.x, y - to.y) < FITS_WITHIN_PX;
    });
  const tried = pairs.slice(0, PAIRS_TRIED);
  const best = tried
    .flatMap((first, i) => tried.slice(0, i).map((second) => fitting(fit([first, second]))))
    .reduce((most, each) => (each.length > most.length ? each : most), []);
  return best.length < LEAST_PAIRS ? undefined : fit(fitting(fit(best)));
}

function bitsApart(a: number, b: number) {
  let count = 0;
  for (let rest = a ^ b; rest; rest &= rest - 1) count++;
  return count;
}

/** Fine detail alone, which light and contrast do not change. */
const detailOf = (picture: Grey, scale: number) =>
  minus(blur(picture, 0.8 * scale), blur(picture, 2.5 * scale));

/** The correlation of each tile that has detail in both pictures. */
function tileScores(a: Grey, b: Grey, placement: Placement, facing: number) {
  const scale = Math.hypot(placement.cos, placement.sin);
  if (!(scale > 0.4 && scale < 2.5)) return [];
  const [first, second] = [detailOf(a, Math.max(1, 1 / scale)), detailOf(b, Math.max(1, scale))];
  const { cos, sin } = placement;

  function scoreOf(left: number, top: number) {
    let [both, firstOnly, secondOnly] = [0, 0, 0];
    for (let y = top; y < top + TILE_PX; y++) {
      for (let x = left; x < left + TILE_PX; x++) {
        const u = placement.x + facing * x * cos - y * sin;
        const v = placement.y + facing * x * sin + y * cos;
        if (u < -1 || v < -1 || u > b.width || v > b.height) return [];
        const here = first.pixels[y * a.width + x];
        const there = shadeAt(second, u, v);
        both += here * there;
        firstOnly += here * here;
        secondOnly += there * there;
      }
    }
    const isBlank = Math.min(firstOnly, secondOnly) < (LEAST_DETAIL * TILE_PX) ** 2;
    return isBlank ? [] : [both / Math.sqrt(firstOnly * secondOnly)];
  }

  const scores: number[] = [];
  for (let top = 0; top + TILE_PX <= a.height; top += TILE_PX)
    for (let left = 0; left + TILE_PX <= a.width; left += TILE_PX)
      scores.push(...scoreOf(left, top));
  return scores;
}

/** A picture, ready to be compared with several others. */
export const studied = (picture: Grey) => ({
  picture,
  spots: spotsIn(picture, 3 * SPOTS_A_PICTURE).map((spot) => ({
    x: spot.x,
    y: spot.y,
    word: wordOf(spot),
  })),
});
type Studied = ReturnType<typeof studied>;

/**
 * Lays one picture over the other by their common spots. `score`, up to 1, is the likeness that three
 * tiles in four reach, so a shelf that was worked on and taken again from one spot scores low.
 * `moved` says whether one had to be cropped, turned or mirrored for that.
 */
export function likenessOf(a: Studied, b: Studied) {
  const [same, mirror] = [1, -1].map((facing) => {
    const pairs = a.spots
      .flatMap(({ x, y, word }) =>
        b.spots.flatMap((other) => {
          const apart = bitsApart(facing > 0 ? word : mirrored(word), other.word);
          const pair: Pair = [{ x: facing * x, y }, other];
          return apart > MOST_BITS_APART ? [] : { apart, pair };
        }),
      )
      .sort((one, other) => one.apart - other.apart);
    const placement = agreedBy(pairs.map(({ pair }) => pair));
    const scores = placement ? tileScores(a.picture, b.picture, placement, facing) : [];
    if (!placement || scores.length < LEAST_TILES) return { score: 0, moved: true };
    const stays = (corner: Point) => {
      const { x, y } = place(placement, corner);
      return Math.hypot(x - corner.x, y - corner.y) < 0.5;
    };
    return {
      score: scores.sort((low, high) => low - high)[Math.floor(scores.length / 4)],
      moved:
        facing < 0 || !stays({ x: 0, y: 0 }) || !stays({ x: a.picture.width, y: a.picture.height }),
    };
  });
  return same.score >= mirror.score ? same : mirror;
}
