import { reasonIn } from "@shelftrail/domain/api/companyReasons";
import type { Exception } from "@shelftrail/domain/api/exceptions";
import { recordedMinutes } from "@shelftrail/domain/rules/visitTime";
import { useFormat, useLanguage, useTexts } from "../../hooks";

export function useExceptionWords(exception: Exception) {
  const t = useTexts("reports");
  const format = useFormat();
  const { kind, closedAt, closedByName: name, refused, evidence } = exception;
  const skipReason = reasonIn(useLanguage(), exception.skipReason ?? "");
  const whySkipped = [skipReason, evidence?.skipNote].filter(Boolean).join(" · ");
  return {
    whose: `${format.nearDay(exception.date)} · ${exception.promoterName}`,
    what: t(`why.${exception.secondRecord ? "second_record" : kind}`, {
      distance: format.metres(exception.checkInDistM ?? 0),
      accuracy: format.metres(evidence?.checkInAccuracyM ?? 0),
      endDistance: format.metres(evidence?.endDistM ?? 0),
      stayed: format.duration((evidence && recordedMinutes(evidence)) ?? 0),
      planned: format.duration(evidence?.plannedMin ?? 0),
      reason: refused?.refusal ?? (whySkipped || "–"),
    }),
    closing:
      closedAt &&
      t(name ? "exceptions.closedBy" : "exceptions.settled", {
        name,
        when: format.dateTime(closedAt),
      }),
  };
}
