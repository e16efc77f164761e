import { copyRoute, moveRoute, slot, type Route } from "@shelftrail/domain/api/routes";
import { addDays } from "@shelftrail/domain/rules/dates";
import { laterOf } from "@shelftrail/domain/rules/repeating";
import { useWatch } from "react-hook-form";
import { DateField, Dialog, Note, toast } from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { useApiForm, useApiMutation, useTexts, useToday } from "../../hooks";
import MovedDialog, { needsAttention } from "./MovedDialog";
import { useSlot } from "./useSlot";

interface Props {
  kind: "move" | "copy";
  route: Route;
  onPlaced?(routeId: string): void;
  onClose(): void;
}

/** Moves or copies a route to another promoter or day. */
export default function PlaceDayDialog({ kind, route, onPlaced, onClose }: Props) {
  const t = useTexts("routes");
  const today = useToday();
  const move = useApiMutation(moveRoute);
  const copy = useApiMutation(copyRoute, { success: t("copy.done") });

  function finish(routeId: string) {
    onClose();
    onPlaced?.(routeId);
  }

  const form = useApiForm(slot, {
    defaultValues: {
      promoterId: route.promoterId,
      date: laterOf(today, addDays(route.date, kind === "copy" ? 1 : 0)),
    },
    guard: false,
    async onSubmit(body) {
      const request = { params: { id: route.id }, body };
      if (kind === "copy") return finish((await copy.mutateAsync(request)).id);
      const result = await move.mutateAsync({
        ...request,
        body: { ...body, version: route.version },
      });
      if (needsAttention(result)) return;
      toast.success(t("move.done", { count: result.moved }));
      finish(result.routeId);
    },
  });
  const [promoterId, date] = useWatch({ control: form.control, name: ["promoterId", "date"] });
  const { planned, absent } = useSlot({ promoterId, date });
  if (move.data && needsAttention(move.data)) {
    const { unplaced, routeId } = move.data;
    return (
      <MovedDialog
        result={move.data}
        onClose={unplaced.length > 0 ? onClose : () => finish(routeId)}
      />
    );
  }

  const inPlace = promoterId === route.promoterId && date === route.date;
  const other = !inPlace && planned && { name: planned.promoterName, count: planned.visits.length };
  const published = (other ? planned : route).status !== "draft";
  const hidden = !published && route.status !== "draft";
  const effects =
    kind === "copy"
      ? [other && t("notes.taken", other)]
      : [
          other && t("move.joins", other),
          !inPlace && published && t("move.published"),
          hidden && t("move.staysDraft"),
        ];
  const message = [absent && t("move.absent"), ...effects].filter(Boolean).join(" ");

  return (
    <Dialog
      title={t(`${kind}.action`)}
      message={t(`${kind}.hint`)}
      onClose={onClose}
      edited={form.formState.isDirty}
      failure={form.failure}
      action={{
        label: t(`${kind}.confirm`),
        onPress: form.submit,
        busy: form.saving,
        disabled: inPlace || (kind === "copy" ? planned !== undefined : absent),
      }}
    >
      <PromoterField control={form.control} name="promoterId" label={t("promoter")} known={route} />
      <DateField control={form.control} name="date" label={t("date")} min={today} />
      {message !== "" && (
        <Note tone={absent || kind === "copy" ? "warning" : "info"} message={message} />
      )}
    </Dialog>
  );
}
