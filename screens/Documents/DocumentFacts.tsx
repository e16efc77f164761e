import type { CompanyDocument } from "@shelftrail/domain/api/documents";
import { hasExpired } from "@shelftrail/domain/rules/documents";
import { AppText, Column, Meter, Pill, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts, useToday } from "../../hooks";

interface Props {
  document: CompanyDocument;
}

/** Who a document is for, and until when. */
export function Terms({ document }: Props) {
  const t = useTexts("documents");
  const format = useFormat();
  const { audience, audienceCount = 0, expiresAt, neededAtDoor } = document;
  const expired = hasExpired(document, useToday());
  return (
    <Row wrap gap={spacing.xs} style={{ alignSelf: "stretch" }}>
      <Pill
        soft
        tone="neutral"
        icon="account-multiple-outline"
        label={audience === "all" ? t("everyone") : t("promoters", { count: audienceCount })}
      />
      {neededAtDoor && <Pill soft tone="info" icon="door" label={t("neededAtDoor")} />}
      {expired && <Pill tone="error" label={t("expired")} />}
      {expiresAt && !expired && (
        <Pill
          soft
          tone="neutral"
          label={t("validThrough", { day: format.day(expiresAt, "dated") })}
        />
      )}
    </Row>
  );
}

export function ReadShare({ document: { readCount: read = 0, audienceCount: total = 0 } }: Props) {
  const label = useTexts("documents")("readByOf", { read, total });
  return (
    <Column gap={spacing.xs} style={{ alignSelf: "stretch" }}>
      <AppText variant="small">{label}</AppText>
      <Meter thin label={label} value={read / total} tone={read === total ? "success" : "info"} />
    </Column>
  );
}
