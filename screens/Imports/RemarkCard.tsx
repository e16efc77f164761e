import type { RowRemark } from "@shelftrail/domain/api/imports";
import { StyleSheet } from "react-native";
import { AppText, Card, Pill, Row } from "../../components";
import type { Tone } from "../../constants/theme";
import { useTexts } from "../../hooks";

export default function RemarkCard({ row, message, tone }: RowRemark & { tone: Tone }) {
  const t = useTexts("imports");
  return (
    <Card>
      <Row wrap>
        <Pill soft tone={tone} label={t("rowNumber", { row })} />
        <AppText variant="small" selectable style={styles.message}>
          {message}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ message: { flexBasis: 240, flexGrow: 1, flexShrink: 1 } });
