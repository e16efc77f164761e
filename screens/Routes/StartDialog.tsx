import type { Point } from "@shelftrail/domain/rules/geo";
import { useState } from "react";
import { Dialog } from "../../components";
import PlacePicker from "../../components/PlacePicker";
import { useTexts } from "../../hooks";

export type StartPlace = Point & { address?: string };

interface Props {
  start: Point | null;
  onApply(place: StartPlace): void;
  onClose(): void;
}

export default function StartDialog({ start, onApply, onClose }: Props) {
  const t = useTexts("routes");
  const [picked, pick] = useState<StartPlace>();
  const [text, onText] = useState("");
  const place = picked ?? start;

  function apply() {
    if (picked) onApply(picked);
    onClose();
  }

  return (
    <Dialog
      title={t("start.title")}
      onClose={onClose}
      edited={picked !== undefined || text !== ""}
      action={{ label: t("start.use"), onPress: apply, disabled: !place }}
    >
      <PlacePicker
        label={t("start.address")}
        value={place}
        onChange={pick}
        address={{ text, onText }}
      />
    </Dialog>
  );
}
