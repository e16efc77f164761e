import { groupBy } from "@shelftrail/domain/rules/groupBy";
import type { NetworkName } from "../graph";
import { restrictionOf } from "../osm/rules";
import type { CutMap } from "./streets";

const LONGEST_MANOEUVRE = 40;

/** Each restriction as the runs of arcs that it is about: the last of its "from" way, to the first of its "to". */
function manoeuvres(
  { streets: { junctionOf }, wayOf, junctionAt, restrictions }: CutMap,
  network: NetworkName,
) {
  const named = new Set(
    restrictions.flatMap(({ members }) =>
      members.flatMap(({ type, ref }) => (type === "way" ? ref : [])),
    ),
  );
  const segmentsOf = groupBy(
    [...wayOf.keys()].filter((segment) => named.has(wayOf[segment].id)),
    (segment) => wayOf[segment].id,
  );
  /** A way's arcs from end to end, each way round. */
  function runsOf({ ref }: { ref: number }) {
    const along = (segmentsOf.get(ref) ?? []).map((segment) => 2 * segment);
    return along.length > 0 ? [along, along.map((arc) => arc + 1).reverse()] : [];
  }
  const singly = (way: { ref: number }) =>
    runsOf(way)
      .flat()
      .map((arc) => [arc]);
  const endOf = (run: readonly number[]) => junctionOf[run[run.length - 1] ^ 1];
  const joined = (runs: number[][], next: number[][]) =>
    runs
      .slice(0, LONGEST_MANOEUVRE)
      .flatMap((run) =>
        next.filter(([arc]) => junctionOf[arc] === endOf(run)).map((more) => [...run, ...more]),
      );

  return restrictions.flatMap(({ tags, members }) => {
    const kind = restrictionOf(tags, network);
    const [from, via, to] = ["from", "via", "to"].map((wanted) =>
      members.filter(({ role }) => role === wanted),
    );
    if (!kind || via.length === 0) return [];
    const entries = from.flatMap(singly);
    const approaches =
      via[0].type === "node"
        ? entries.filter((run) => endOf(run) === junctionAt.get(via[0].ref))
        : via.map(runsOf).reduce(joined, entries);
    // On one way, a restriction is about turning round and not about going on.
    const turnsRound = kind === "no" && via[0].type === "node" && from[0]?.ref === to[0]?.ref;
    return joined(approaches, to.flatMap(singly))
      .filter(
        (arcs) => arcs.length <= LONGEST_MANOEUVRE && (!turnsRound || arcs[0] === (arcs[1] ^ 1)),
      )
      .map((arcs) => ({ kind, arcs }));
  });
}

/** Tells, from the arcs that one has just come by, which of them still matter and where one may go on. */
export function turnRules(map: CutMap, network: NetworkName, isOpen: (arc: number) => boolean) {
  const begun = new Set<string>();
  const forbidden = new Set<string>();
  const obliged = new Map<string, number[]>();
  const firstArcs = new Set<number>();
  for (const { kind, arcs } of manoeuvres(map, network)) {
    if (!arcs.every(isOpen)) continue;
    firstArcs.add(arcs[0]);
    if (kind === "no") forbidden.add(arcs.join());
    for (let length = 1; length < arcs.length; length++) {
      const start = arcs.slice(0, length).join();
      begun.add(start);
      if (kind === "only") obliged.set(start, [...(obliged.get(start) ?? []), arcs[length]]);
    }
  }
  const endings = (arcs: readonly number[]) => arcs.map((_, first) => arcs.slice(first));

  return {
    allows: (history: readonly number[], arc: number) =>
      endings(history).every(
        (came) =>
          !forbidden.has(`${came},${arc}`) && (obliged.get(came.join())?.includes(arc) ?? true),
      ),
    remembered: (history: readonly number[], arc: number) =>
      history.length > 0 || firstArcs.has(arc)
        ? endings([...history, arc]).find((came) => begun.has(came.join()))
        : undefined,
  };
}
