import type { Exception, RefusedChange } from "@shelftrail/domain/api/exceptions";
import { AppText, Column, ExceptionPill, Note, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { useAnswerText } from "../../hooks/useAnswerText";
import { useExceptionWords } from "./useExceptionWords";

function Entered({ type, at, stepLabel, value }: RefusedChange) {
  const t = useTexts("reports");
  const format = useFormat();
  const answerText = useAnswerText();
  return (
    <Note
      tone="neutral"
      icon="cellphone-text"
      title={t(`refused.${type ?? "unknown"}`) + (at ? ` · ${format.dateTime(at)}` : "")}
      message={[stepLabel, answerText(value)].filter(Boolean).join(": ")}
    />
  );
}

interface Props {
  exception: Exception;
  /** In a list: it says whose it is, and leaves out what is long. */
  brief?: boolean;
}

/** What happened, in plain words, and how it was closed. */
export default function ExceptionStory({ exception, brief }: Props) {
  const format = useFormat();
  const { about, what, closing } = useExceptionWords(exception);
  return (
    <Column gap={brief ? 4 : spacing.sm}>
      <Row wrap gap={8}>
        <ExceptionPill kind={exception.kind} />
        {brief && (
          <AppText variant="caption" muted>
            {format.nearDay(exception.date)}
          </AppText>
        )}
      </Row>
      <Column gap={0}>
        {brief && (
          <AppText variant="small" bold numberOfLines={2}>
            {about}
          </AppText>
        )}
        <AppText variant="small" muted={brief} numberOfLines={brief ? 2 : undefined}>
          {what}
        </AppText>
      </Column>
      {!brief && exception.refused && <Entered {...exception.refused} />}
      {closing && <Note tone="success" title={closing} message={exception.note ?? undefined} />}
    </Column>
  );
}
