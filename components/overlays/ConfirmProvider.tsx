import { useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { useTexts } from "../../hooks";
import { QuestionsContext, type Clash, type Question } from "../../hooks/useConfirm";
import { useLock } from "../../hooks/useLock";
import ClashDialog from "./ClashDialog";
import { Dialog } from "./Dialog";
import { OnLockScreen } from "./Overlay";

interface Asked {
  dialog: ReactNode;
  /** Whether it was asked on the lock screen, where no other question may show. */
  locked: boolean;
}

function QuestionDialog({ onAnswer, ...asked }: Question & { onAnswer(agreed: boolean): void }) {
  const t = useTexts("common");
  return (
    <Dialog
      title={asked.title}
      message={asked.message}
      onClose={() => onAnswer(false)}
      action={{ label: asked.confirmLabel, danger: asked.danger, onPress: () => onAnswer(true) }}
      secondAction={{ label: asked.cancelLabel ?? t("cancel"), onPress: () => onAnswer(false) }}
    />
  );
}

export default function ConfirmProvider({ children }: PropsWithChildren) {
  const { locked } = useLock();
  const [asked, setAsked] = useState<Asked>();
  const questions = useMemo(() => {
    const ask = <Answer,>(draw: (onAnswer: (answer: Answer) => void) => ReactNode) =>
      new Promise<Answer>((resolve) => {
        const dialog = draw((answer) => {
          setAsked(undefined);
          resolve(answer);
        });
        setAsked({ dialog, locked });
      });
    return {
      confirm: (question: Question) =>
        ask<boolean>((onAnswer) => <QuestionDialog {...question} onAnswer={onAnswer} />),
      settle: (clashes: Clash[]) =>
        ask<boolean[] | undefined>((onAnswer) => (
          <ClashDialog clashes={clashes} onAnswer={onAnswer} />
        )),
    };
  }, [locked]);

  return (
    <QuestionsContext value={questions}>
      {children}
      {asked && <OnLockScreen value={asked.locked}>{asked.dialog}</OnLockScreen>}
    </QuestionsContext>
  );
}
