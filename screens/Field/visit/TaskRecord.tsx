import type { Answer, AnsweredVisit, Task } from "@shelftrail/domain/api/visits";
import { photosOf } from "@shelftrail/domain/rules/steps";
import { OUTCOME_NAMES } from "@shelftrail/domain/visitWords";
import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { AppText, Column, ListGroup, Pill, SectionTitle } from "../../../components";
import Signature from "../../../components/steps/Signature";
import { OUTCOME_TONES } from "../../../constants/statusTones";
import { spacing } from "../../../constants/theme";
import { useLanguage, useTexts } from "../../../hooks";
import { useAnswerText } from "../../../hooks/useAnswerText";
import ExcuseFacts from "./ExcuseFacts";
import StepPhotos from "./StepPhotos";

const Line = ({ children }: PropsWithChildren) => (
  <Column gap={spacing.xs} style={styles.line}>
    {children}
  </Column>
);

function GivenAnswer({ answer, hiddenIds }: { answer: Answer; hiddenIds: string[] }) {
  const answerText = useAnswerText();
  const { label, type, value } = answer;

  function shown() {
    if (type === "photo")
      return <StepPhotos ids={photosOf(answer)} caption={label} hiddenIds={hiddenIds} />;
    if (type === "signature") return <Signature path={String(value)} label={label} />;
    return <AppText>{answerText(value, type)}</AppText>;
  }

  return (
    <Line>
      <AppText variant="small" muted>
        {label}
      </AppText>
      {shown()}
    </Line>
  );
}

/** How one task of an ended visit turned out, with its answers. */
export default function TaskRecord({ task, visit }: { task: Task; visit: AnsweredVisit }) {
  const t = useTexts("field");
  const outcome: string | undefined = OUTCOME_NAMES[useLanguage()][task.outcome];
  const isOwn = ({ templateId }: { templateId: string }) => templateId === task.templateId;
  const given = visit.answers.filter((answer) => isOwn(answer) && answer.value !== null);
  const seen = visit.observations?.filter(isOwn) ?? [];
  const missing = seen.filter(({ value }) => value.present === false).length;
  const followsSkip =
    task.reason === visit.skipReason &&
    task.note === visit.skipNote &&
    task.photoId === visit.skipPhotoId;

  return (
    <ListGroup>
      <Line>
        <SectionTitle
          title={task.name}
          hint={task.brand ?? undefined}
          trailing={outcome && <Pill soft label={outcome} tone={OUTCOME_TONES[task.outcome]} />}
        />
        {!followsSkip && <ExcuseFacts {...task} />}
      </Line>
      {seen.length > 0 && (
        <Line>
          <AppText>
            {t("products.seen", { count: seen.length })}
            {missing > 0 && ` · ${t("products.missingCount", { count: missing })}`}
          </AppText>
        </Line>
      )}
      {given
        .sort((a, b) => a.position - b.position)
        .map((answer) => (
          <GivenAnswer key={answer.stepId} answer={answer} hiddenIds={visit.hiddenPhotoIds} />
        ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
