import { copyRoute, moveRoute, type Route } from "@shelftrail/domain/api/routes";
import { addDays } from "@shelftrail/domain/rules/dates";
import { laterOf } from "@shelftrail/domain/rules/repeating";
import { useWatch } from "react-hook-form";
import { DateField, Dialog, Note, toast } from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { useApiForm, useApiMutation, useTexts, useToday } from "../../hooks";
import MovedDialog from "./MovedDialog";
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

  const form = useApiForm(moveRoute.body, {
    defaultValues: {
      promoterId: route.promoterId,
      date: laterOf(today, addDays(route.date, kind === "copy" ? 1 : 0)),
    },
    guard: false,
    async onSubmit(body) {
      const request = { params: { id: route.id }, body };
      if (kind === "copy") return finish((await copy.mutateAsync(request)).id);
      const { moved, unplaced, routeId } = await move.mutateAsync(request);
      if (unplaced.length > 0) return;
      toast.success(t("move.done", { count: moved }));
      finish(routeId);
    },
  });
  const [promoterId, date] = useWatch({ control: form.control, name: ["promoterId", "date"] });
  const { planned, absent } = useSlot({ promoterId, date });
  if (move.data?.unplaced.length) return <MovedDialog result={move.data} onClose={onClose} />;

  const inPlace = promoterId === route.promoterId && date === route.date;
  const other = !inPlace && planned && { name: planned.promoterName, count: planned.visits.length };
  const published = [route, planned].some((each) => each && each.status !== "draft");
  const effects =
    kind === "copy"
      ? [other && t("notes.taken", other)]
      : [other && t("move.joins", other), !inPlace && published && t("move.published")];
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
        disabled: inPlace || (kind === "copy" && planned !== undefined),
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
