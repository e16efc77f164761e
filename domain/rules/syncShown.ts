import type { ChangeOf, VisitChange } from "../api/sync";
import type { AnsweredVisit } from "../api/visits";
import { defineProblem } from "../problem";
import { isComplete, type TaskTemplate } from "./tasks";

const unknownProduct = defineProblem("unknown_product", 422, {
  en: "This product is not on the task's list.",
  pt: "Este produto não está na lista da tarefa.",
});

/** A template at this version, or else at the newest that is known. */
export function versionOf(known: readonly TaskTemplate[], id: string, wanted?: number) {
  let newest: TaskTemplate | undefined;
  for (const template of known) {
    if (template.id !== id) continue;
    if (template.version === wanted) return template;
    if (template.version > (newest?.version ?? 0)) newest = template;
  }
  return newest;
}

/**
 * The template versions by which a change is judged: those that the phone showed.
 * `editedIds` were added to the stop or removed since it was published, so it may or may not have.
 */
export function templatesShown(
  change: VisitChange,
  visit: AnsweredVisit,
  editedIds: readonly string[],
  known: readonly TaskTemplate[],
): readonly TaskTemplate[] {
  const wasOnStop = (id: string) => visit.templateIds.includes(id) || editedIds.includes(id);
  const excused = (id: string) =>
    visit.tasks.find((task) => task.templateId === id && task.outcome === "not_done");
  const shownAt = (id: string, version?: number) => {
    const worked = visit.answers.find(({ templateId }) => templateId === id) ?? excused(id);
    return versionOf(known, id, version ?? worked?.templateVersion) ?? [];
  };

  function atEnd({ templateVersions: named }: ChangeOf<"checkout" | "skip">) {
    const counts = (template: TaskTemplate) =>
      excused(template.id) ||
      (named && editedIds.includes(template.id)
        ? template.id in named
        : visit.templateIds.includes(template.id)) ||
      isComplete(visit, template);
    return [...new Set([...visit.templateIds, ...editedIds])]
      .flatMap((id) => shownAt(id, named?.[id]))
      .filter(counts);
  }

  switch (change.type) {
    case "checkout":
    case "skip":
      return atEnd(change);
    case "not_done":
    case "undo_not_done": {
      const version = change.type === "not_done" ? change.templateVersion : undefined;
      return [change.templateId].filter(wasOnStop).flatMap((id) => shownAt(id, version));
    }
    default:
      return known.filter(({ id }) => wasOnStop(id));
  }
}

/** How many of a brand's products have been on a store's list ever since the visit was published. */
export interface SteadyList {
  brandId: string | null;
  products: number;
}

/** An end that does not say what the phone listed is held to the products that it must have. */
export function withProductCounts(
  change: VisitChange,
  templates: readonly TaskTemplate[],
  steadyLists?: readonly SteadyList[],
): VisitChange {
  if (!steadyLists || (change.type !== "checkout" && change.type !== "skip")) return change;
  const steady = templates.map(({ id, brandId = null }) => [
    id,
    steadyLists.find((list) => list.brandId === brandId)?.products ?? 0,
  ]);
  return { ...change, productCounts: { ...Object.fromEntries(steady), ...change.productCounts } };
}

export interface CitedProduct {
  id: string;
  brandId: string | null;
  /** So it may have had another brand when the phone listed it. */
  edited: boolean;
}

export function checkListed(
  { productId, templateId, templateVersion }: ChangeOf<"product">,
  templates: readonly TaskTemplate[],
  products: readonly CitedProduct[] = [],
) {
  const product = products.find(({ id }) => id === productId);
  const brandId = versionOf(templates, templateId, templateVersion)?.brandId ?? null;
  if (!product || (product.brandId !== brandId && !product.edited)) throw unknownProduct();
}
