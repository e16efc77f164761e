import type { TravelMode } from "@shelftrail/domain/api/users";
import type { DistanceBasis } from "@shelftrail/domain/rules/legs";
import { AppText } from "../../components";
import { useTexts } from "../../hooks";

/** Says what the km beside it were measured along. */
export default function BasisNote({
  basis,
  travelMode,
}: {
  basis: DistanceBasis;
  travelMode?: TravelMode;
}) {
  const t = useTexts("proposals");
  const byTransit = travelMode === "transit" && basis !== "straight";
  return (
    <AppText variant="caption" muted>
      {byTransit ? `${t(`basis.${basis}`)} ${t("basis.transit")}` : t(`basis.${basis}`)}
    </AppText>
  );
}
