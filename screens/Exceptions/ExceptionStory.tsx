import type { Exception, RefusedChange } from "@shelftrail/domain/api/exceptions";
import { AppText, Column, ExceptionPill, Note, Row } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import { useAnswerText } from "../../hooks/useAnswerText";
import { useExceptionWords } from "./useExceptionWords";

function Entered({ type, at, stepLabel, stepType, value, tooLarge }: RefusedChange) {
  const t = useTexts("reports");
  const format = useFormat();
  const answerText = useAnswerText();
  return (
    <Note
      tone="neutral"
      icon="cellphone-text"
      title={t(`refused.${tooLarge ? "tooLarge" : (type ?? "unknown")}`)}
      message={[stepLabel, answerText(value, stepType ?? undefined)].filter(Boolean).join(": ")}
    >
      {at && (
        <AppText variant="caption" muted>
          {format.dateTime(at)}
        </AppText>
      )}
    </Note>
  );
}

/** Who closed an exception, and their note. */
export function Closing({ exception }: { exception: Exception }) {
  const { closing } = useExceptionWords(exception);
  return closing && <Note tone="success" title={closing} message={exception.note ?? undefined} />;
}

/** What happened, in plain words, and how it was closed. */
export default function ExceptionStory({ exception }: { exception: Exception }) {
  const { what } = useExceptionWords(exception);
  return (
    <Column gap={6}>
      <Row>
        <ExceptionPill kind={exception.kind} />
      </Row>
      <AppText variant="small">{what}</AppText>
      {exception.refused && !exception.secondRecord && <Entered {...exception.refused} />}
      <Closing exception={exception} />
    </Column>
  );
}
