import { useCallback, useState, type PropsWithChildren } from "react";
import { useTexts } from "../../hooks";
import { ConfirmContext, type Question } from "../../hooks/useConfirm";
import Dialog from "./Dialog";

export default function ConfirmProvider({ children }: PropsWithChildren) {
  const t = useTexts("common");
  const [asked, setAsked] = useState<Question & { resolve(agreed: boolean): void }>();
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setAsked({ ...question, resolve })),
    [],
  );
  const answer = (agreed: boolean) => () => {
    setAsked(undefined);
    asked?.resolve(agreed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog
          title={asked.title}
          message={asked.message}
          onClose={answer(false)}
          action={{ label: asked.confirmLabel, danger: asked.danger, onPress: answer(true) }}
          secondAction={{ label: asked.cancelLabel ?? t("cancel"), onPress: answer(false) }}
        />
      )}
    </ConfirmContext>
  );
}
