import { NEW_RECORD, type ImportQuestion } from "@shelftrail/domain/api/imports";
import { Button, Row } from "../../components";
import { useTexts } from "../../hooks";
import QuestionField from "./QuestionField";
import Section from "./Section";

export type Answers = Record<string, string>;

interface Props {
  questions: readonly ImportQuestion[];
  answers: Answers;
  onAnswers(answers: Answers): void;
}

/** Each gives the answer that it has for a question, if any. */
const SHORTCUTS = {
  allSame({ kind, options }: ImportQuestion) {
    const known = options.filter(({ value }) => value !== NEW_RECORD);
    return kind === "same_or_new" && known.length === 1 && known[0].value;
  },
  allNew: ({ options }: ImportQuestion) =>
    options.some(({ value }) => value === NEW_RECORD) && NEW_RECORD,
  allSuggested: ({ kind, options }: ImportQuestion) =>
    kind !== "same_or_new" && kind !== "reading" && options.length === 1 && options[0].value,
};

/** What must be decided before its rows can be imported, and then what has been. */
export default function Questions({ questions, answers, onAnswers }: Props) {
  const t = useTexts("imports");
  const open = questions.filter(({ answer }) => answer === null);
  const field = (question: ImportQuestion) => (
    <QuestionField
      question={question}
      answer={answers[question.key] ?? question.answer ?? undefined}
      onAnswer={(answer) => onAnswers({ ...answers, [question.key]: answer })}
    />
  );
  const shortcuts = (["allSame", "allNew", "allSuggested"] as const).flatMap((name) => {
    const given = open.flatMap((question) => {
      const answer = !answers[question.key] && SHORTCUTS[name](question);
      return answer ? [[question.key, answer]] : [];
    });
    return given.length > 1 ? { name, given } : [];
  });

  return (
    <>
      <Section
        title={t("questions.open")}
        hint={t("questions.openHint")}
        tone="warning"
        items={open}
        render={field}
      >
        {shortcuts.length > 0 && (
          <Row wrap>
            {shortcuts.map(({ name, given }) => (
              <Button
                key={name}
                compact
                variant="outlined"
                label={t(`questions.${name}`, { count: given.length })}
                onPress={() => onAnswers({ ...answers, ...Object.fromEntries(given) })}
              />
            ))}
          </Row>
        )}
      </Section>
      <Section
        title={t("questions.settled")}
        tone="info"
        first={3}
        items={questions.filter(({ answer }) => answer !== null)}
        render={field}
      />
    </>
  );
}
