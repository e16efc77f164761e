import type { StopTimes } from "@shelftrail/domain/rules/schedule";
import { VISIT_TONES } from "../../constants/statusTones";
import { tones } from "../../constants/theme";
import type { FormStop } from "./planForm";

/** Of a stop's number, in the list and on the map alike. */
export function stopColor({ status = "pending" }: FormStop, times: StopTimes | undefined) {
  const trouble = times?.closed ? "error" : times?.pastShift && "warning";
  return tones[(status === "pending" && trouble) || VISIT_TONES[status]].fill;
}
