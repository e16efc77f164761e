import type { CompanyDocument } from "@shelftrail/domain/api/documents";
import { AppText, Column, IconDisc, Row } from "../../components";
import { useFormat } from "../../hooks";

const KINDS = { "application/pdf": "PDF", "image/jpeg": "JPG", "image/png": "PNG" } as const;

/** `quiet` is for a document that needs no more attention. */
export default function DocumentSummary({
  document,
  quiet,
  inTable,
}: {
  document: CompanyDocument;
  quiet?: boolean;
  inTable?: boolean;
}) {
  const format = useFormat();
  const { title, mime, bytes, createdAt } = document;
  return (
    <Row gap={12} style={{ alignSelf: "stretch" }}>
      <IconDisc
        name={mime === "application/pdf" ? "file-document-outline" : "file-image-outline"}
        tone={quiet ? "neutral" : "info"}
      />
      <Column fill gap={2}>
        <AppText
          variant={inTable ? "small" : quiet ? "body" : "title"}
          bold={!quiet}
          numberOfLines={3}
        >
          {title}
        </AppText>
        <AppText variant="small" muted>
          {[KINDS[mime], format.bytes(bytes), format.day(format.dayOf(createdAt), "short")].join(
            " · ",
          )}
        </AppText>
      </Column>
    </Row>
  );
}
