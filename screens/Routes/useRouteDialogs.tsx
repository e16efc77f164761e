import type { Route } from "@shelftrail/domain/api/routes";
import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { shownStatusOf } from "@shelftrail/domain/rules/routeState";
import { useState } from "react";
import type { Action, IconName } from "../../components";
import { useTexts, useToday } from "../../hooks";
import PlaceDayDialog from "./PlaceDayDialog";
import RepeatRouteDialog from "./RepeatRouteDialog";

type Kind = "move" | "copy" | "repeat";

interface Options {
  disabled?: boolean;
  /** With the route that took the moved or copied stops. */
  onPlaced?(routeId: string): void;
  onClose?(): void;
}

/** The actions that move, copy and repeat a saved route, each false where it cannot be done. */
export function useRouteDialogs(
  route: Route | undefined,
  { disabled, onPlaced, onClose }: Options,
) {
  const t = useTexts("routes");
  const today = useToday();
  const [open, setOpen] = useState<{ kind: Kind; route: Route }>();

  function close() {
    setOpen(undefined);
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

  return {
    move: movable && action("move", "account-arrow-right-outline"),
    copy: action("copy", "content-copy"),
    repeat: action("repeat", "repeat"),
    dialog:
      open &&
      (open.kind === "repeat" ? (
        <RepeatRouteDialog route={open.route} onClose={close} />
      ) : (
        <PlaceDayDialog kind={open.kind} route={open.route} onPlaced={onPlaced} onClose={close} />
      )),
  };
}
