import { useState } from "react";
import { useTexts } from "../../hooks";
import type { Clash } from "../../hooks/useConfirm";
import { RadioField } from "../fields/ChoiceFields";
import { Dialog } from "./Dialog";

interface Props {
  clashes: Clash[];
  onAnswer(keepsMine?: boolean[]): void;
}

export default function ClashDialog({ clashes, onAnswer }: Props) {
  const t = useTexts("common");
  const [keepsMine, setKeepsMine] = useState<Record<number, boolean>>({});
  return (
    <Dialog
      title={t("clash.title")}
      message={t("clash.message")}
      onClose={() => onAnswer()}
      action={{
        label: t("save"),
        disabled: Object.keys(keepsMine).length < clashes.length,
        onPress: () => onAnswer(clashes.map((_, index) => keepsMine[index])),
      }}
      secondAction={{ label: t("leave.stay"), onPress: () => onAnswer() }}
    >
      {clashes.map(({ label, mine, theirs }, index) => (
        <RadioField
          key={index}
          label={label}
          value={keepsMine[index]}
          onChange={(keep: boolean) => setKeepsMine({ ...keepsMine, [index]: keep })}
          options={[
            { value: true, label: t("clash.mine", { value: mine }) },
            { value: false, label: t("clash.theirs", { value: theirs }) },
          ]}
        />
      ))}
    </Dialog>
  );
}
