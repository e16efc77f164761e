import type { Exception } from "@shelftrail/domain/api/exceptions";
import { useFormat, useTexts } from "../../hooks";

export function useExceptionWords(exception: Exception) {
  const t = useTexts("reports");
  const format = useFormat();
  const { kind, closedAt, closedByName: name, refused } = exception;
  return {
    whose: `${format.nearDay(exception.date)} · ${exception.promoterName}`,
    what: t(`why.${kind}`, {
      defaultValue: t(`common:exceptionKind.${kind}`),
      distance: format.metres(exception.checkInDistM ?? 0),
      reason: refused?.refusal ?? exception.skipReason,
    }),
    closing:
      closedAt &&
      t(name ? "exceptions.closedBy" : "exceptions.settled", {
        name,
        when: format.dateTime(closedAt),
      }),
  };
}
