import { notFound } from "@shelftrail/domain/api/problems";
import { routeChanged, routeMerged, stopWorked } from "@shelftrail/domain/api/routeProblems";
import {
  createRoute,
  getRoute,
  updateRoute,
  type RouteDetail,
} from "@shelftrail/domain/api/routes";
import { pathsChangedBy } from "@shelftrail/domain/api/subjects";
import { editsBetween } from "@shelftrail/domain/rules/edits";
import { useRef, useState } from "react";
import { v4 as uuid } from "uuid";
import { toast } from "../../components";
import { useServices, useTexts } from "../../hooks";
import { useSettleClashes } from "../../hooks/useConfirm";
import { useTemplates } from "../../hooks/useTemplates";
import { isRefusal } from "../../services/api/errors";
import { queryKeyOf } from "../../services/queryService";
import { mergePlans } from "./mergePlans";
import { bodyOf, formOf, isStoredAs, samePlan, type PlanForm } from "./planForm";
import { useDisputeWords } from "./useDisputeWords";

type Heir = Parameters<typeof routeMerged>[0];

/** What happened to a route while it was being edited here. */
type Clash =
  | {
      /** `unsure` follows a request that got no answer, and so may itself be the change. */
      kind: "changed" | "worked" | "unsure" | "carried";
      was?: RouteDetail;
      /** My form, when the route has been published and cannot take its order. */
      refusedOrder?: PlanForm;
    }
  | { kind: "merged"; heir: Heir }
  | { kind: "deleted" };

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
  const t = useTexts("common");
  const { api, queries } = useServices();
  const templates = useTemplates().data;
  const settle = useSettleClashes();
  const [editing, setEditing] = useState<Editing>();
  const newId = useRef<string>(undefined);
  /** What was sent since the last answer. Any of it may have been stored. */
  const unanswered = useRef<PlanForm[]>([]);
  const base = editing ? editing.base : saved;
  const untouched = base ? formOf(base) : blank;
  const form = editing?.form ?? untouched;
  const inWords = useDisputeWords(
    form.promoterId === base?.promoterId ? undefined : form.promoterId,
  );
  const refresh = () => void queries.invalidate(pathsChangedBy(updateRoute));
  const read = (id: string) => api.call(getRoute, { params: { id } });

  /** Takes a route that the server has just returned as the one to edit, with whatever is still `unsaved`. */
  async function adopt(route: RouteDetail, unsaved?: Omit<Editing, "base">) {
    const queryKey = queryKeyOf(getRoute, { params: { id: route.id } });
    await queries.client.cancelQueries({ queryKey });
    queries.client.setQueryData(queryKey, route);
    refresh();
    onSaved(route);
    newId.current = undefined;
    unanswered.current = [];
    setEditing(unsaved && { ...unsaved, base: route });
    return route;
  }

  /** A template may have been deleted since it was chosen. The server keeps it only where it was. */
  const withLiveTemplates = (plan: PlanForm) => ({
    ...plan,
    stops: plan.stops.map((stop) => {
      const had = saved?.visits.find(({ id }) => id === stop.id)?.templateIds;
      const isLive = (id: string) => templates?.some((template) => template.id === id) ?? true;
      return {
        ...stop,
        templateIds: stop.templateIds.filter((id) => had?.includes(id) || isLive(id)),
      };
    }),
  });

  function update(route: RouteDetail, wanted: PlanForm) {
    const together = [["startLat", "startLon"]];
    const edits = editsBetween(bodyOf(formOf(route)), bodyOf(wanted), { together });
    if (Object.keys(edits).length === 0) return route;
    return api.call(updateRoute, {
      params: { id: route.id },
      body: { ...edits, version: route.version },
    });
  }

  /** Sends what was typed since the try that `route` turns out to be. */
  function catchUp(route: RouteDetail, wanted: PlanForm) {
    const stored = unanswered.current.find((sent) => isStoredAs(sent, route));
    return (
      stored && update(route, mergePlans(stored, wanted, formOf(route), { mayReorder: true }).form)
    );
  }

  async function send(wanted: PlanForm) {
    if (!base) {
      const made = await api.call(createRoute, {
        body: { ...bodyOf(wanted), id: (newId.current ??= uuid()) },
      });
      const [first] = unanswered.current;
      return (
        catchUp(made, wanted) ??
        update(made, mergePlans(first, wanted, formOf(made), { mayReorder: true }).form)
      );
    }
    try {
      return await update(base, wanted);
    } catch (error) {
      const own = isRefusal(error, routeChanged) && catchUp(await read(base.id), wanted);
      if (own) return own;
      throw error;
    }
  }

  async function save() {
    if (base && samePlan(form, untouched)) return base;
    const wanted = withLiveTemplates(form);
    unanswered.current.push(wanted);
    return adopt(await send(wanted));
  }

  /** Lays my changes since `from` over a route, asking where we differ. False if the user went back. */
  async function layOver(
    latest: RouteDetail,
    from: PlanForm,
    clash: Extract<Clash, { was?: unknown }>,
  ) {
    const merge = (keepsMine?: boolean[]) =>
      mergePlans(from, form, formOf(latest), { mayReorder: latest.status === "draft", keepsMine });
    const { disputes } = merge();
    const keepsMine =
      disputes.length > 0 ? await settle(disputes.map((one) => inWords(one, latest))) : [];
    if (!keepsMine) return false;
    const merged = merge(keepsMine);
    await adopt(latest, {
      form: merged.form,
      clash: { ...clash, refusedOrder: merged.orderRefused ? form : undefined },
    });
    // Choosing ends with Save, unless there is more that the user should read first.
    if (
      disputes.length > 0 &&
      clash.kind !== "worked" &&
      latest.status === (base?.status ?? "draft")
    ) {
      await adopt(await update(latest, withLiveTemplates(merged.form)));
      toast.success(t("saved"));
    }
    return true;
  }

  /** If the error means that the route has moved on, shows how, keeps the edits and returns true. */
  async function reconcile(error: unknown, { unsure = false } = {}) {
    if (isRefusal(error, routeMerged)) {
      setEditing({ base, form, clash: { kind: "merged", heir: error.details as Heir } });
      return true;
    }
    if (isRefusal(error, notFound)) {
      const stops = form.stops.map((stop) => ({ ...stop, id: undefined }));
      newId.current = undefined;
      unanswered.current = [];
      setEditing({ form: { ...form, stops }, clash: { kind: "deleted" } });
      return true;
    }
    const worked = isRefusal(error, stopWorked);
    if (!base || (!worked && !isRefusal(error, routeChanged))) return false;
    const kind = worked ? "worked" : unsure ? "unsure" : "changed";
    return layOver(await read(base.id), untouched, { kind, was: base });
  }

  return {
    /** Undefined until it is first saved. */
    route: base,
    form,
    edited: !samePlan(form, untouched),
    clash: editing?.clash,
    change: (fields: Partial<PlanForm>) =>
      setEditing({ ...editing, base, form: { ...form, ...fields } }),
    discard: () => setEditing(undefined),
    /** Takes my unsaved changes to the stops over to another route. */
    carryTo: async (routeId: string) =>
      layOver(
        await read(routeId),
        { ...form, stops: base ? untouched.stops : [] },
        { kind: "carried" },
      ),
    /** Has everything that shows routes fetched again. */
    refresh,
    adopt,
    save,
    reconcile,
  };
}

export type PlanEditor = ReturnType<typeof usePlanForm>;

/** All that the list of stops needs of whatever it edits. */
export type StopsEditor = Pick<PlanEditor, "form" | "change">;
