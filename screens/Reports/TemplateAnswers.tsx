import type { VisitDetail } from "@shelftrail/domain/api/history";
import type { Template } from "@shelftrail/domain/api/templates";
import type { Answer } from "@shelftrail/domain/api/visits";
import { isAnswered } from "@shelftrail/domain/rules/steps";
import { StyleSheet } from "react-native";
import {
  AppText,
  Card,
  Column,
  Icon,
  Note,
  Row,
  SectionTitle,
  ThumbnailGrid,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { useAnswerText } from "../../hooks/useAnswerText";

function AnswerLine({
  label,
  answer,
  visit,
}: {
  label: string;
  answer?: Answer;
  visit: VisitDetail;
}) {
  const t = useTexts("reports");
  const format = useFormat();
  const value = answer?.value ?? null;
  const text = useAnswerText()(value);
  const photos = (answer?.photoUrls ?? []).map((url) => ({
    url,
    caption: label,
    detail: answer && `${visit.storeName} · ${format.dateTime(answer.answeredAt)}`,
  }));
  const taken = Array.isArray(value) ? value.length : 0;

  return (
    <Column gap={spacing.sm} style={styles.line}>
      <Row wrap spread lineGap={2}>
        <AppText variant="small" muted style={sharedStyles.shrink}>
          {label}
        </AppText>
        <Row gap={spacing.xs} style={sharedStyles.shrink}>
          {value === true && <Icon name="check-circle" size={18} tone="success" />}
          <AppText
            selectable
            variant="small"
            muted={!text}
            bold={text !== "" && answer?.type !== "text"}
            style={sharedStyles.shrink}
          >
            {text || t("visit.notAnswered")}
          </AppText>
        </Row>
      </Row>
      <ThumbnailGrid photos={photos} />
      {photos.length < taken && (
        <Note
          tone="waiting"
          title={t("visit.photosReceived", { received: photos.length, count: taken })}
          message={t("visit.photosFollow")}
        />
      )}
    </Column>
  );
}

/** A template's steps with their answers, then any answers to steps that this version no longer has. */
export default function TemplateAnswers({
  template,
  visit,
}: {
  template: Template;
  visit: VisitDetail;
}) {
  const t = useTexts("reports");
  const answers = visit.answers.filter(({ templateId }) => templateId === template.id);
  const labels = new Map(template.steps.map(({ id, label }) => [id, label]));
  for (const { stepId, label } of answers) labels.set(stepId, label);
  const count = answers.filter(({ value }) => isAnswered(value)).length;

  return (
    <Card gap={spacing.sm}>
      <SectionTitle
        title={template.name}
        hint={[template.brand, t("visit.answered", { count, total: labels.size })]
          .filter(Boolean)
          .join(" · ")}
      />
      {[...labels].map(([id, label]) => (
        <AnswerLine
          key={id}
          label={label}
          answer={answers.find(({ stepId }) => stepId === id)}
          visit={visit}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { borderColor: colors.faintLine, borderTopWidth: 1, paddingTop: spacing.sm },
});
