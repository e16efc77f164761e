import type { VisitDetail } from "@shelftrail/domain/api/history";
import { acceptSecondRecord, getSecondRecord } from "@shelftrail/domain/api/visitsReview";
import { useState } from "react";
import { AppText, Button, QueryView, SectionTitle, SkeletonBlock } from "../../components";
import { useApiMutation, useApiQuery, useFormat, useTexts } from "../../hooks";
import { timesOf } from "../../utils/visitTimes";
import AnswerLine from "./AnswerLine";
import NoteDialog from "./NoteDialog";
import { useMinutesWords } from "./useMinutesWords";

/** The work that arrived after a visit had ended, and the way to accept it. */
export default function SecondRecord({ visit: { id } }: { visit: VisitDetail }) {
  const t = useTexts("reports");
  const format = useFormat();
  const minutesOf = useMinutesWords();
  const query = useApiQuery(getSecondRecord, { params: { id } }, { refetchInterval: 15_000 });
  const accept = useApiMutation(acceptSecondRecord, { success: t("decided.accept_work") });
  const [asking, setAsking] = useState(false);

  return (
    <QueryView query={query} skeleton={<SkeletonBlock height={120} />}>
      {({ visit, acceptable }) => (
        <>
          <SectionTitle
            title={t("second.title")}
            hint={[
              timesOf(visit, format),
              minutesOf(visit),
              visit.observations?.length &&
                t("products.lookedAt", { count: visit.observations.length }),
              visit.checkInDistM !== null &&
                t("why.outside_radius", { distance: format.metres(visit.checkInDistM) }),
            ]
              .filter(Boolean)
              .join(" · ")}
          />
          {visit.answers.map((answer) => (
            <AnswerLine
              key={answer.templateId + answer.stepId}
              label={answer.label}
              answer={answer}
              photos={answer.photoUrls.map((url) => ({ url, caption: answer.label }))}
            />
          ))}
          {acceptable ? (
            <Button
              compact
              icon="check"
              label={t("second.accept")}
              onPress={() => setAsking(true)}
            />
          ) : (
            <AppText variant="small" muted>
              {t("second.firstStands")}
            </AppText>
          )}
          {asking && (
            <NoteDialog
              title={t("second.accept")}
              message={t("second.means")}
              hint={t("decide.noteHint")}
              rules={acceptSecondRecord.body}
              onSave={(note) => accept.mutateAsync({ params: { id }, body: { note } })}
              onClose={() => setAsking(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
