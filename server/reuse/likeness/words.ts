import { shadeAt, type Grey } from "./grey";
import { spotsIn, type Spot } from "./spots";

// A word is 31 bits that describe the surroundings of a spot: whether it is light, and the signs of
// 30 slow waves across it. A copy of a picture shares several words with it, and a stranger none.

export const SPOTS_A_PICTURE = 40;
const SAMPLES = 16;
const SIZES_ACROSS = 10;
const TURNS_DEGREES = [0, -4, 4];
/** The signs of the faintest waves may have flipped in a copy, so both are looked up. */
const DOUBTFUL_BITS = 2;

const upTo = (count: number) => Array.from({ length: count }, (_, i) => i);
const HIGHEST = 8;
/** Waves that are even both ways only say again that there is a spot in the middle. */
const WAVES = upTo(HIGHEST + 1)
  .flatMap((across) => upTo(HIGHEST + 1 - across).map((down) => ({ across, down })))
  .filter(({ across, down }) => across % 2 || down % 2);
const COSINES = upTo(HIGHEST + 1).map((wave) =>
  upTo(SAMPLES).map((i) => Math.cos((Math.PI * wave * (i + 0.5)) / SAMPLES)),
);
const bitsWhere = (flags: boolean[]) => flags.reduce((bits, on, i) => bits | (+on << i), 0);
const FLIPPED_BY_MIRROR = bitsWhere(WAVES.map(({ across }) => across % 2 === 1));

function dot(a: number[], b: number[]) {
  let sum = 0;
  for (let i = 0; i < SAMPLES; i++) sum += a[i] * b[i];
  return sum;
}

function wavesAround({ x, y, size, ground }: Spot, degrees: number) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  const offsets = upTo(SAMPLES).map((i) => ((i + 0.5) / SAMPLES - 0.5) * SIZES_ACROSS * size);
  const rows = offsets.map((dy) =>
    offsets.map((dx) => shadeAt(ground, x + dx * cos - dy * sin, y + dx * sin + dy * cos)),
  );
  const alongRows = COSINES.map((cosine) => rows.map((row) => dot(row, cosine)));
  return WAVES.map(({ across, down }) => dot(alongRows[across], COSINES[down]));
}

const signsOf = (spot: Spot, waves: number[]) =>
  bitsWhere([...waves, spot.contrast].map((value) => value > 0));

export const wordOf = (spot: Spot) => signsOf(spot, wavesAround(spot, 0));

export const mirrored = (word: number) => word ^ FLIPPED_BY_MIRROR;

/** What a spot's word may be in another version of its picture that faces the same way. */
export const likelyWordsOf = (spot: Spot) =>
  TURNS_DEGREES.flatMap((degrees) => {
    const waves = wavesAround(spot, degrees);
    return upTo(waves.length)
      .sort((a, b) => Math.abs(waves[a]) - Math.abs(waves[b]))
      .slice(0, DOUBTFUL_BITS)
      .reduce(
        (words, bit) => words.flatMap((word) => [word, word ^ (1 << bit)]),
        [signsOf(spot, waves)],
      );
  });

/** The words under which a picture is filed, and those under which its other versions may be. */
export function wordsOf(picture: Grey) {
  const spots = spotsIn(picture, SPOTS_A_PICTURE);
  const likely = spots.flatMap(likelyWordsOf);
  return {
    filed: [...new Set(spots.map(wordOf))],
    sought: [...new Set([...likely, ...likely.map(mirrored)])],
  };
}
