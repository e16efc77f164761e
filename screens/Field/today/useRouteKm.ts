import type { Route } from "@shelftrail/domain/api/routes";
import { useFormat, useTexts } from "../../../hooks";

/** A route's length, with a word when it does not follow the roads. */
export function useRouteKm() {
  const t = useTexts("field");
  const format = useFormat();
  return ({ plannedKm, distanceBasis }: Pick<Route, "plannedKm" | "distanceBasis">) => {
    const km = format.km(plannedKm);
    if (distanceBasis === "roads") return km;
    return t(distanceBasis === "mixed" ? "today.partlyStraight" : "today.straight", { km });
  };
}
