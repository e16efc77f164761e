import {
  DAYS_GENERATED_AHEAD,
  generateDrafts,
  listSchedules,
} from "@shelftrail/domain/api/schedules";
import { addDays } from "@shelftrail/domain/rules/dates";
import { laterOf, type DayRange } from "@shelftrail/domain/rules/repeating";
import { Note, toast } from "../../components";
import { useApiMutation, useApiQuery, useFormat, useTexts, useToday } from "../../hooks";

/** Far enough ahead, a gap may be only a repeating day that is not a draft yet. */
export default function UndraftedNote({ from, to }: DayRange) {
  const t = useTexts("brands");
  const format = useFormat();
  const horizon = addDays(useToday(), DAYS_GENERATED_AHEAD);
  const repeating = useApiQuery(listSchedules, { query: { limit: 1 } }, { enabled: to > horizon });
  const generate = useApiMutation(generateDrafts, {
    onSuccess: ({ created }) => toast.success(t("coverage.drafted", { count: created })),
  });
  if (to <= horizon || !repeating.data?.items.length || generate.isSuccess) return null;
  return (
    <Note
      message={t("coverage.undrafted", { day: format.day(horizon, "short") })}
      action={{
        label: t("coverage.draftNow"),
        busy: generate.isPending,
        onPress: () => generate.mutate({ body: { from: laterOf(from, horizon), to } }),
      }}
    />
  );
}
