import { mergeEdits } from "@shelftrail/domain/rules/edits";
import { isWorked, sameIds } from "@shelftrail/domain/rules/routePlan";
import { dayEdits, stopEdits, stopIn, type FormStop, type PlanForm } from "./planForm";

/** Something to which I and a colleague gave different values. */
export type Dispute =
  | {
      field: "promoterId" | "date" | "start" | "startTime" | "order";
      mine: PlanForm;
      theirs: PlanForm;
    }
  | { field: "plannedMin" | "note"; mine: FormStop; theirs: FormStop };

const sharedKeys = (form: PlanForm, other: PlanForm) =>
  form.stops.filter((stop) => stopIn(other, stop)).map(({ key }) => key);

/** Whether the stops that both have come in another order. */
export const orderDiffers = (a: PlanForm, b: PlanForm) =>
  !sameIds(sharedKeys(a, b), sharedKeys(b, a));

/** A form's stops in another's order, and then those that the other lacks. */
export function inOrderOf(model: PlanForm, stops: readonly FormStop[]) {
  const order = [...model.stops, ...stops].map(({ key }) => key);
  return [...stops].sort((a, b) => order.indexOf(a.key) - order.indexOf(b.key));
}

interface Options {
  mayReorder: boolean;
  /** For each of the `disputes` of an earlier call, whether my value stands. By default it does. */
  keepsMine?: readonly boolean[];
}

/** Lays my changes since `base` over the route as it now stands. Worked stops stay as they are. */
export function mergePlans(
  base: PlanForm,
  mine: PlanForm,
  theirs: PlanForm,
  { mayReorder, keepsMine = [] }: Options,
) {
  const disputes: Dispute[] = [];
  const iWin = (dispute: Dispute) => keepsMine[disputes.push(dispute) - 1] ?? true;

  function overlay<Item extends PlanForm | FormStop>(
    was: Item,
    own: Item,
    now: Item,
    changed: Record<string, unknown>,
  ) {
    const { edits, clashes } = mergeEdits({ ...was }, { ...now }, changed, {
      sets: ["templateIds"],
    });
    const won = clashes.filter(({ name }) =>
      iWin({ field: name, mine: own, theirs: now } as Dispute),
    );
    return Object.assign({ ...now }, edits, ...won.map((clash) => clash.mine)) as Item;
  }

  let stops = theirs.stops.flatMap((stop) => {
    const [was, own] = [stopIn(base, stop), stopIn(mine, stop)];
    if (isWorked(stop)) return stop;
    if (!own) return was ? [] : stop;
    // A store that we both added has no earlier values, so each of ours counts as a change.
    const from = was ?? { ...stop, templateIds: [], plannedMin: 0, note: null, doNext: false };
    return overlay(from, own, stop, stopEdits(from, own));
  });

  mine.stops.forEach((own, index) => {
    const was = stopIn(base, own);
    if (stopIn(theirs, own) || (was && Object.keys(stopEdits(was, own)).length === 0)) return;
    stops.splice(base.stops.length > 0 ? index : stops.length, 0, {
      ...own,
      id: undefined,
      status: undefined,
    });
  });

  const reordered = orderDiffers(base, mine) && orderDiffers(mine, theirs);
  if (
    reordered &&
    mayReorder &&
    (!orderDiffers(base, theirs) || iWin({ field: "order", mine, theirs }))
  )
    stops = inOrderOf(mine, stops);
  const form = { ...overlay(base, mine, theirs, dayEdits(base, mine)), stops };
  return { form, disputes, orderRefused: reordered && !mayReorder };
}
