import type { Route } from "@shelftrail/domain/api/routes";
import { repeatRoutes } from "@shelftrail/domain/api/schedules";
import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { shownStatusOf } from "@shelftrail/domain/rules/routeState";
import { useState } from "react";
import type { Action, IconName } from "../../components";
import { useApiMutation, useFormat, useTexts, useToday } from "../../hooks";
import PlaceDialog from "../Placing/PlaceDialog";
import PlaceDayDialog from "./PlaceDayDialog";
import type { FormStop } from "./planForm";
import RepeatDialog from "./RepeatDialog";

function RepeatRouteDialog({ route, onClose }: { route: Route; onClose(): void }) {
  const t = useTexts("routes");
  const format = useFormat();
  const { mutateAsync } = useApiMutation(repeatRoutes);
  return (
    <RepeatDialog
      title={t("repeat.action")}
      message={t("repeat.route", { name: route.promoterName, day: format.day(route.date) })}
      repeat={(everyWeeks) => mutateAsync({ body: { routeIds: [route.id], everyWeeks } })}
      onClose={onClose}
    />
  );
}

type Kind = "move" | "copy" | "repeat";

interface Options {
  disabled?: boolean;
  /** With the route that took the moved or copied stops. */
  onPlaced?(routeId: string): void;
  onClose?(): void;
}

/** The actions that move, share out, copy and repeat a saved route, each false where it cannot be done. */
export function useRouteDialogs(
  route: Route | undefined,
  { disabled, onPlaced, onClose }: Options,
) {
  const t = useTexts("routes");
  const today = useToday();
  const [open, setOpen] = useState<{ kind: Kind; route: Route }>();
  const [visitIds, setVisitIds] = useState<string[]>();

  function close() {
    setOpen(undefined);
    setVisitIds(undefined);
    onClose?.();
  }
  const action = (kind: Kind, icon: IconName): Action | false =>
    route !== undefined &&
    route.visits.length > 0 && {
      label: t(`${kind}.action`),
      icon,
      disabled,
      onPress: () => setOpen({ kind, route }),
    };
  const movable =
    route !== undefined && shownStatusOf(route, today) !== "ended" && !route.visits.every(isWorked);

  const placing = (label: string, ids: string[]) =>
    ({
      label,
      icon: ids.length > 1 ? "call-split" : "account-arrow-right-outline",
      disabled,
      onPress: () => setVisitIds(ids),
    }) as const;
  const undone =
    route?.visits.flatMap(({ id, status }) =>
      status === "pending" || status === "missed" ? id : [],
    ) ?? [];

  return {
    place: undone.length > 0 && placing(t(movable ? "place.share" : "place.reschedule"), undone),
    placeStop: ({ id, status }: Pick<FormStop, "id" | "status">) =>
      id !== undefined &&
      status !== "done" &&
      status !== "checked_in" &&
      placing(t(status === "pending" ? "place.give" : "place.reschedule"), [id]),
    move: movable && action("move", "account-arrow-right-outline"),
    copy: action("copy", "content-copy"),
    repeat: action("repeat", "repeat"),
    dialog: visitIds ? (
      <PlaceDialog what={{ kind: "visits", visitIds }} onClose={close} />
    ) : (
      open &&
      (open.kind === "repeat" ? (
        <RepeatRouteDialog route={open.route} onClose={close} />
      ) : (
        <PlaceDayDialog
          kind={open.kind}
          route={route ?? open.route}
          onPlaced={onPlaced}
          onClose={close}
        />
      ))
    ),
  };
}
