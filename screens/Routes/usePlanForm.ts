import { notFound } from "@shelftrail/domain/api/problems";
import { routeChanged, stopWorked } from "@shelftrail/domain/api/routeProblems";
import {
  createRoute,
  getRoute,
  updateRoute,
  type RouteDetail,
} from "@shelftrail/domain/api/routes";
import { useState } from "react";
import { useServices } from "../../hooks";
import { useTemplates } from "../../hooks/useTemplates";
import { isRefusal } from "../../services/api/errors";
import { queryKeyOf } from "../../services/queryService";
import { bodyOf, formOf, mergePlans, samePlan, type PlanForm } from "./planForm";

/** What happened to a route while it was being edited here. */
type Clash =
  { kind: "changed"; was: PlanForm; now: PlanForm } | { kind: "worked" } | { kind: "deleted" };

interface Editing {
  form: PlanForm;
  /** The version on which the edits rest. */
  base?: RouteDetail;
  clash?: Clash;
}

/** The planner's form. It follows the saved route until it is edited, and no edit is ever lost. */
export function usePlanForm(
  saved: RouteDetail | undefined,
  blank: PlanForm,
  onSaved: (route: RouteDetail) => void,
) {
  const { api, queries } = useServices();
  const templates = useTemplates().data;
  const [editing, setEditing] = useState<Editing>();
  const base = editing ? editing.base : saved;
  const untouched = base ? formOf(base) : blank;
  const form = editing?.form ?? untouched;
  const edited = !samePlan(form, untouched);

  async function show(route: RouteDetail) {
    const queryKey = queryKeyOf(getRoute, { params: { id: route.id } });
    await queries.client.cancelQueries({ queryKey });
    queries.client.setQueryData(queryKey, route);
    void queries.invalidate();
    onSaved(route);
  }

  /** Takes a route that the server has just returned as the one to edit. */
  async function adopt(route: RouteDetail) {
    await show(route);
    setEditing(undefined);
    return route;
  }

  async function save() {
    if (base && !edited) return base;
    const body = bodyOf(form);
    // A template may have been deleted since it was chosen. The server keeps it only where it was.
    for (const stop of body.stops) {
      const had = saved?.visits.find(({ id }) => id === stop.id)?.templateIds;
      stop.templateIds = stop.templateIds.filter(
        (id) => had?.includes(id) || (templates?.some((template) => template.id === id) ?? true),
      );
    }
    if (!base) return adopt(await api.call(createRoute, { body }));
    const request = { params: { id: base.id }, body: { ...body, version: base.version } };
    return adopt(await api.call(updateRoute, request));
  }

  /** If the error means that the route has moved on, lays the edits over it and returns true. */
  async function reconcile(error: unknown) {
    if (!base) return false;
    if (isRefusal(error, notFound)) {
      const stops = form.stops.map((stop) => ({ ...stop, id: undefined }));
      setEditing({ form: { ...form, stops }, clash: { kind: "deleted" } });
      void queries.invalidate();
      return true;
    }
    const worked = isRefusal(error, stopWorked);
    if (!worked && !isRefusal(error, routeChanged)) return false;

    const latest = await api.call(getRoute, { params: { id: base.id } });
    const now = formOf(latest);
    await show(latest);
    setEditing({
      base: latest,
      form: mergePlans(untouched, form, now, { mayReorder: latest.status === "draft" }),
      clash: worked ? { kind: "worked" } : { kind: "changed", was: untouched, now },
    });
    return true;
  }

  return {
    /** Undefined until it is first saved. */
    route: base,
    form,
    edited,
    clash: editing?.clash,
    change: (fields: Partial<PlanForm>) =>
      setEditing({ ...editing, base, form: { ...form, ...fields } }),
    discard: () => setEditing(undefined),
    adopt,
    save,
    reconcile,
  };
}

export type PlanEditor = ReturnType<typeof usePlanForm>;
