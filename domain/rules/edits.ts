import { dequal } from "dequal";

type Fields = Record<string, unknown>;

export interface MergeRules<Name extends string = string> {
  /** Lists in which order means nothing. Two people's additions and removals both hold. */
  sets?: readonly Name[];
  /** Fields that make one value, such as a latitude and a longitude. The first names the group. */
  together?: readonly (readonly Name[])[];
}

const lacking = (list: unknown, others: unknown) =>
  (list as unknown[]).filter((item) => !(others as unknown[]).includes(item));

const pick = (fields: Fields, names: readonly string[]) =>
  Object.fromEntries(names.map((name) => [name, fields[name]]));

function groupsOf(fields: Fields, { together = [] }: MergeRules) {
  const groupOf = (name: string) => together.find((group) => group.includes(name)) ?? [name];
  return [...new Set(Object.keys(fields).map(groupOf))];
}

function differ(a: Fields, b: Fields, group: readonly string[], { sets = [] }: MergeRules) {
  const read = (fields: Fields, name: string) =>
    sets.includes(name) ? new Set(fields[name] as unknown[]) : (fields[name] ?? null);
  return group.some((name) => !dequal(read(a, name), read(b, name)));
}

/** The fields of `typed` that are not as they were `seen`. */
export const editsBetween = (seen: Fields, typed: Fields, rules: MergeRules = {}): Fields =>
  pick(
    typed,
    groupsOf(typed, rules)
      .filter((group) => differ(seen, typed, group, rules))
      .flat(),
  );

/**
 * Lays one person's edits over a record that another has changed since it was `seen`. Where both
 * gave a field different values, it is among the `clashes` and not among the `edits`.
 */
export function mergeEdits(seen: Fields, current: Fields, mine: Fields, rules: MergeRules = {}) {
  const edits: Fields = {};
  const clashes: { name: string; mine: Fields }[] = [];
  for (const group of groupsOf(mine, rules)) {
    const [name] = group;
    if (rules.sets?.includes(name)) {
      const kept = lacking(current[name], lacking(seen[name], mine[name]));
      edits[name] = [...kept, ...lacking(lacking(mine[name], seen[name]), kept)];
    } else if (differ(seen, current, group, rules) && differ(current, mine, group, rules)) {
      clashes.push({ name, mine: pick(mine, group) });
    } else {
      Object.assign(edits, pick(mine, group));
    }
  }
  return { edits: editsBetween(current, edits, rules), clashes };
}
