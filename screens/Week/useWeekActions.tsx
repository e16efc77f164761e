import { optimizeWeek } from "@shelftrail/domain/api/optimize";
import {
  copyLastWeek,
  publishWeek,
  repeatWeek,
  type Week,
  type WeekSummary,
} from "@shelftrail/domain/api/week";
import { addDays } from "@shelftrail/domain/rules/dates";
import { useState } from "react";
import { toast, type Action } from "../../components";
import { useApiMutation, useConfirm, useTexts, useToday } from "../../hooks";
import RepeatDialog from "../Routes/RepeatDialog";
import OptimizedDialog from "./OptimizedDialog";
import PublishedDialog from "./PublishedDialog";

/** What can be done with a whole week, and the dialog that one of those has opened. */
export function useWeekActions(week: Week, summary: WeekSummary | undefined) {
  const t = useTexts("week");
  const confirm = useConfirm();
  const over = addDays(week.from, 6) < useToday();
  const [repeating, setRepeating] = useState(false);
  const { routes = 0, drafts = 0, overloaded = 0, onHolidays = 0, version } = summary ?? {};
  const asSeen = { ...week, version };

  const copying = useApiMutation(copyLastWeek, {
    onSuccess({ created, skipped }) {
      if (created === 0) toast.info(t("copy.nothing"));
      else toast.success(t(skipped > 0 ? "copy.partly" : "copy.done", { count: created }));
    },
  });
  const optimizing = useApiMutation(optimizeWeek);
  const publishing = useApiMutation(publishWeek);
  const repeat = useApiMutation(repeatWeek);

  async function publish() {
    const sentences = [
      t("publish.hint"),
      overloaded > 0 && t("publish.overloaded", { count: overloaded }),
      onHolidays > 0 && t("publish.onHolidays", { count: onHolidays }),
    ];
    const agreed = await confirm({
      title: t("publish.question", { count: drafts }),
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: t("publish.confirm"),
    });
    if (agreed) publishing.mutate({ body: asSeen });
  }

  const actions = {
    copy: {
      label: t("copy.action"),
      icon: "content-copy",
      busy: copying.isPending,
      disabled: over || !summary?.lastWeekPlanned,
      onPress: () => copying.mutate({ body: week }),
    },
    optimize: {
      label: optimizing.isPending ? t("optimize.started", { count: drafts }) : t("optimize.action"),
      icon: "auto-fix",
      busy: optimizing.isPending,
      disabled: drafts === 0,
      onPress: () => optimizing.mutate({ body: asSeen }),
    },
    publish: {
      label: t("publish.action"),
      icon: "send-outline",
      busy: publishing.isPending,
      disabled: drafts === 0 || optimizing.isPending,
      onPress: publish,
    },
    repeat: {
      label: t("repeat.action"),
      icon: "repeat",
      disabled: routes === 0,
      onPress: () => setRepeating(true),
    },
  } satisfies Record<string, Action>;

  const dialog = (
    <>
      {optimizing.data && <OptimizedDialog result={optimizing.data} onClose={optimizing.reset} />}
      {publishing.data && <PublishedDialog result={publishing.data} onClose={publishing.reset} />}
      {repeating && (
        <RepeatDialog
          title={t("repeat.action")}
          message={t("repeat.message", { count: routes })}
          repeat={(everyWeeks) => repeat.mutateAsync({ body: { ...asSeen, everyWeeks } })}
          onClose={() => setRepeating(false)}
        />
      )}
    </>
  );
  return { ...actions, dialog };
}
