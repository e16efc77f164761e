import type { Answer } from "@shelftrail/domain/api/visits";
import { photosOf } from "@shelftrail/domain/rules/steps";
import type { ComponentProps, PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { AppText, Column, Icon, Note, Row, ThumbnailGrid } from "../../components";
import Signature from "../../components/steps/Signature";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useAnswerText } from "../../hooks/useAnswerText";

export function Ruled({ children }: PropsWithChildren) {
  return (
    <Column gap={spacing.sm} style={styles.line}>
      {children}
    </Column>
  );
}

interface Props extends Pick<ComponentProps<typeof ThumbnailGrid>, "photos"> {
  label: string;
  answer?: Answer;
}

export default function AnswerLine({ label, answer, photos }: Props) {
  const t = useTexts("reports");
  const value = answer?.value ?? null;
  const text = useAnswerText()(value, answer?.type);
  const taken = answer ? photosOf(answer).length : 0;

  return (
    <Ruled>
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
      {answer?.type === "signature" && typeof value === "string" && (
        <Signature path={value} label={label} />
      )}
      <ThumbnailGrid photos={photos} />
      {photos.length < taken && (
        <Note
          tone="waiting"
          title={t("visit.photosReceived", { received: photos.length, count: taken })}
          message={t("visit.photosFollow")}
        />
      )}
    </Ruled>
  );
}

const styles = StyleSheet.create({
  line: { borderColor: colors.faintLine, borderTopWidth: 1, paddingTop: spacing.sm },
});
