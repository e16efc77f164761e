import { AppText, Icon, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { useFormat, useTexts, useToday } from "../../hooks";

export default function LastContact({ at, silent }: { at: string | null; silent: boolean }) {
  const t = useTexts("reports");
  const format = useFormat();
  const today = useToday();

  function words() {
    if (!at) return t("promoters.never");
    if (!silent) return t("promoters.contact", { when: format.ago(at) });
    return t("promoters.silent", {
      when: format.dayOf(at) === today ? format.time(at) : format.dateTime(at),
    });
  }

  return (
    <Row gap={4} style={sharedStyles.shrink}>
      {silent && <Icon name="cloud-off-outline" size={14} tone="waiting" />}
      <AppText
        variant="caption"
        bold={silent}
        tone={silent ? "waiting" : "neutral"}
        style={sharedStyles.shrink}
      >
        {words()}
      </AppText>
    </Row>
  );
}
