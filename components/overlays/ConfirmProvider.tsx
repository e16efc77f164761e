import { useCallback, useState, type PropsWithChildren } from "react";
import { useTexts } from "../../hooks";
import { ConfirmContext, type Question } from "../../hooks/useConfirm";
import Dialog from "./Dialog";
import { LayersContext } from "./layers";
import { useLock } from "../../hooks/useLock";

interface Asked extends Question {
  resolve(agreed: boolean): void;
  /** Whether it was asked on the lock screen, where no other question may show. */
  locked: boolean;
}

export default function ConfirmProvider({ children }: PropsWithChildren) {
  const t = useTexts("common");
  const { locked } = useLock();
  const [asked, setAsked] = useState<Asked>();
  const [layers, setLayers] = useState<string[]>([]);
  const confirm = useCallback(
    (question: Question) =>
      new Promise<boolean>((resolve) => setAsked({ ...question, resolve, locked })),
    [locked],
  );
  const open = useCallback((id: string) => {
    setLayers((ids) => [...ids, id]);
    return () => setLayers((ids) => ids.filter((each) => each !== id));
  }, []);
  const answer = (agreed: boolean) => () => {
    setAsked(undefined);
    asked?.resolve(agreed);
  };

  const topmost = locked ? undefined : layers.at(-1);
  const question = asked?.locked === locked && (
    <LayersContext value={null}>
      <Dialog
        title={asked.title}
        message={asked.message}
        onClose={answer(false)}
        action={{ label: asked.confirmLabel, danger: asked.danger, onPress: answer(true) }}
        secondAction={{ label: asked.cancelLabel ?? t("cancel"), onPress: answer(false) }}
      />
    </LayersContext>
  );

  return (
    <ConfirmContext value={confirm}>
      <LayersContext value={{ open, topmost, above: question, hidden: locked }}>
        {children}
      </LayersContext>
      {!topmost && question}
    </ConfirmContext>
  );
}
