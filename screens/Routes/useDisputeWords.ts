import type { RouteDetail } from "@shelftrail/domain/api/routes";
import { useFormat, useTexts } from "../../hooks";
import type { Clash } from "../../hooks/useConfirm";
import { useMember } from "../../hooks/useTeam";
import type { Dispute } from "./mergePlans";
import type { PlanForm } from "./planForm";
import { storesInWords } from "./storeNames";

/** Gives a function that words both sides of a dispute. `chosenId` is a promoter whom the form has chosen. */
export function useDisputeWords(chosenId: string | undefined) {
  const t = useTexts("routes");
  const format = useFormat();
  const chosen = useMember(chosenId).data;

  return (dispute: Dispute, latest: RouteDetail): Clash => {
    const both = <Side>(
      label: string,
      { mine, theirs }: Record<"mine" | "theirs", Side>,
      show: (side: Side) => string,
    ) => ({
      label,
      mine: show(mine),
      theirs: show(theirs),
    });
    const nameOf = ({ promoterId }: PlanForm) =>
      promoterId === latest.promoterId
        ? latest.promoterName
        : (chosen?.name ?? t("clash.yourChoice"));

    switch (dispute.field) {
      case "plannedMin":
        return both(
          `${t("tasks.minutes")}: ${storesInWords([dispute.mine.store])}`,
          dispute,
          ({ plannedMin }) => format.duration(plannedMin),
        );
      case "note":
        return both(
          `${t("remarks.note")}: ${storesInWords([dispute.mine.store])}`,
          dispute,
          ({ note }) => note || t("common:none"),
        );
      case "order":
        return both(t("clash.order"), dispute, ({ stops }) =>
          stops.map(({ store }) => store.name).join(" → "),
        );
      case "promoterId":
        return both(t("promoter"), dispute, nameOf);
      case "date":
        return both(t("date"), dispute, ({ date }) => format.day(date));
      case "startTime":
        return both(t("start.time"), dispute, ({ startTime }) => startTime || t("start.shift"));
      case "start":
        return both(t("start.label"), dispute, ({ start }) =>
          start ? `${start.lat.toFixed(4)}, ${start.lon.toFixed(4)}` : t("start.home"),
        );
    }
  };
}
