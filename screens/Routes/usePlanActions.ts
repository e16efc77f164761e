import type { ResponseOf } from "@shelftrail/domain/api/endpoint";
import { optimizeRoute } from "@shelftrail/domain/api/optimize";
import {
  createRoute,
  deleteRoute,
  publishRoute,
  unpublishRoute,
} from "@shelftrail/domain/api/routes";
import { useRef, useState } from "react";
import { errorMessage, toast } from "../../components";
import { useConfirm, useServices, useTexts } from "../../hooks";
import { isRefusal } from "../../services/api/errors";
import { inOrderOf } from "./mergePlans";
import { bodyOf, formOf, type PlanForm } from "./planForm";
import { storesInWords } from "./storeNames";
import type { PlanEditor } from "./usePlanForm";

type Step = "save" | "optimize" | "publish" | "unpublish" | "delete";

export type Optimized = ResponseOf<typeof optimizeRoute>;

/** What can be done with the route in the planner. Each step first saves what was typed. */
export function usePlanActions(editor: PlanEditor, onDeleted: () => void) {
  const t = useTexts("routes");
  const { api } = useServices();
  const confirm = useConfirm();
  const [busy, setBusy] = useState<Step>();
  const [failure, setFailure] = useState<string>();
  const [tried, setTried] = useState(false);
  const [optimized, setOptimized] = useState<Optimized>();
  const lastWentUnanswered = useRef(false);
  const valid = createRoute.body.safeParse(bodyOf(editor.form)).success;

  async function run(step: Step, work: () => Promise<unknown>) {
    if (busy) return;
    setTried(true);
    setFailure(undefined);
    if (!valid && step !== "delete") return;
    setBusy(step);
    const unsure = lastWentUnanswered.current;
    lastWentUnanswered.current = false;
    try {
      await work().finally(() => setBusy(undefined));
    } catch (error) {
      lastWentUnanswered.current = !isRefusal(error);
      if (!(await editor.reconcile(error, { unsure }).catch(() => false)))
        setFailure(errorMessage(error));
      if (isRefusal(error)) editor.refresh();
    }
  }

  async function send(endpoint: typeof publishRoute | typeof unpublishRoute) {
    const { id, version } = await editor.save();
    return api.call(endpoint, { params: { id }, body: { version } });
  }

  async function backToDraft(order?: PlanForm) {
    const route = await send(unpublishRoute);
    const form = formOf(route);
    await editor.adopt(route, order && { form: { ...form, stops: inOrderOf(order, form.stops) } });
  }

  function agreeToPins() {
    const guessed = editor.form.stops.flatMap(({ store }) => (store.pinConfirmed ? [] : store));
    if (guessed.length === 0 || !valid) return true;
    return confirm({
      title: t("pins.title", { count: guessed.length }),
      message: t("pins.message", { count: guessed.length, names: storesInWords(guessed) }),
      confirmLabel: t("pins.publish"),
    });
  }

  const current = !editor.edited && optimized?.route.version === editor.route?.version;

  return {
    busy,
    tried,
    failure: tried && !valid ? t("common:failure.checkFields") : failure,
    /** The last optimization, for as long as the route is as it left it. */
    optimized: current ? optimized : undefined,

    save: () =>
      run("save", async () => {
        const { status, promoterName: name } = await editor.save();
        toast.success(status === "draft" ? t("draftSaved") : t("changesSent", { name }));
      }),

    optimize: (keepHours: boolean) =>
      run("optimize", async () => {
        const { id, version } = await editor.save();
        const result = await api.call(optimizeRoute, {
          params: { id },
          body: { keepHours, version },
        });
        await editor.adopt(result.route);
        setOptimized(result);
      }),

    publish: async () =>
      (await agreeToPins()) &&
      run("publish", async () => {
        const { promoterName: name } = await editor.adopt(await send(publishRoute));
        toast.success(t("published", { name }));
      }),

    carryTo: (routeId: string) => run("save", () => editor.carryTo(routeId)),

    /** With `order`, the draft then takes that form's order. */
    unpublish: async (order?: PlanForm) =>
      (await confirm({
        title: t("unpublish.title"),
        message: t("unpublish.message", { name: editor.route?.promoterName }),
        confirmLabel: t("unpublish.action"),
      })) && run("unpublish", () => backToDraft(order)),

    async remove({ id, version, status, promoterName: name }: Optimized["route"]) {
      const agreed = await confirm({
        title: t("delete.title"),
        message: status === "draft" ? t("delete.draft") : t("delete.published", { name }),
        confirmLabel: t("common:delete"),
        danger: true,
      });
      if (!agreed) return;
      await run("delete", async () => {
        await api.call(deleteRoute, { params: { id }, query: { version } });
        toast.success(t("delete.done"));
        onDeleted();
        editor.refresh();
      });
    },
  };
}

export type PlanActions = ReturnType<typeof usePlanActions>;
