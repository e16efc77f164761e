import type { Answer } from "@shelftrail/domain/api/visits";
import { StyleSheet } from "react-native";
import { AppText, Card, Column, ListGroup, Screen, VisitPill } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useFormat, useTexts } from "../../../hooks";
import type { Stop } from "../../../services/outbox/stop";
import { useAnswerText } from "../../../hooks/useAnswerText";
import FlagPills from "../FlagPills";
import StepPhotos from "./StepPhotos";
import WorkFacts from "./WorkFacts";

function GivenAnswer({ answer: { label, value } }: { answer: Answer }) {
  const answerText = useAnswerText();
  return (
    <Column gap={Array.isArray(value) ? 8 : 0} style={styles.answer}>
      <AppText variant="small" muted>
        {label}
      </AppText>
      {Array.isArray(value) ? (
        <StepPhotos ids={value} caption={label} />
      ) : (
        <AppText>{answerText(value)}</AppText>
      )}
    </Column>
  );
}

/** A visit that is over, to read and not to change. */
export default function VisitRecord({ stop }: { stop: Stop }) {
  const t = useTexts("field");
  const format = useFormat();
  const { visit, store, templates } = stop;
  const given = visit.answers.filter(({ value }) => value !== null);

  return (
    <Screen narrow title={store.name} subtitle={store.address}>
      <Card
        gap={6}
        title={format.nearDay(visit.date, "long")}
        trailing={<VisitPill status={visit.status} />}
      >
        <WorkFacts stop={stop} />
        {visit.status === "missed" && <AppText variant="small">{t("visit.missed")}</AppText>}
        <FlagPills flags={visit.flags} />
      </Card>
      {[...new Set(given.map(({ templateId }) => templateId))].map((id) => (
        <ListGroup
          key={id}
          title={templates.find((each) => each.id === id)?.name ?? t("visit.tasks")}
        >
          {given
            .filter(({ templateId }) => templateId === id)
            .sort((a, b) => a.position - b.position)
            .map((answer) => (
              <GivenAnswer key={answer.stepId} answer={answer} />
            ))}
        </ListGroup>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
