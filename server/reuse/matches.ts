import type { Transact } from "../http/handler";
import { runThread } from "../jobs/thread";
import type { likenessOf } from "./likeness/compare";
import type { Grey } from "./likeness/grey";
import { greyOf } from "./likeness/print";
import type { wordsOf } from "./likeness/words";
import { filePrint, findCandidates, type PhotoUse, type Print } from "./prints";

type Likeness = ReturnType<typeof likenessOf>;

const SAME_PICTURE = 0.9;
/** Within a visit, a retake from the same spot is honest, so only the unchanged picture counts. */
const UNCHANGED = 0.98;

function isReuse([a, b]: PhotoUse[], { score, moved }: Likeness) {
  const sameBytes = a.sha256 === b.sha256;
  if (a.visitId !== b.visitId) return sameBytes || score >= SAME_PICTURE;
  return (
    new Set([...a.steps, ...b.steps]).size > 1 && (sameBytes || (score >= UNCHANGED && !moved))
  );
}

/** Files these prints, and gives each pair of uses of one picture, earliest originals first. */
export async function findMatches(transact: Transact, prints: Print[], signal?: AbortSignal) {
  const greysOf = (some: Print[]) => Promise.all(some.map(({ print }) => greyOf(print)));
  const words = await runThread<Grey[], ReturnType<typeof wordsOf>[]>(
    "reuse/words",
    await greysOf(prints),
    { signal },
  );
  const candidates = await transact(async (tx) => {
    await Promise.all(prints.map((print, i) => filePrint(tx, print, words[i].filed)));
    return Promise.all(prints.map((print, i) => findCandidates(tx, print, words[i].sought)));
  });
  const pairs = prints.flatMap((print, i) =>
    candidates[i].filter(({ steps }) => steps.length > 0).map((other) => [print, other]),
  );

  const greys: Grey[][] = [];
  for (const pair of pairs) greys.push(await greysOf(pair));
  const likenesses =
    pairs.length > 0
      ? await runThread<Grey[][], Likeness[]>("reuse/compare", greys, { signal })
      : [];
  const inTurn = (a: PhotoUse, b: PhotoUse) => (a.turn < b.turn ? -1 : 1);
  return [
    ...pairs.filter((pair, i) => isReuse(pair, likenesses[i])).map((pair) => pair.sort(inTurn)),
    ...prints.filter(({ steps }) => steps.length > 1).map((print) => [print, print]),
  ]
    .sort(([a], [b]) => inTurn(a, b))
    .map(([original, copy]) => ({ original, copy }));
}
