import { SIGNATURE } from "@shelftrail/domain/rules/steps";
import { useState } from "react";
import { Dialog } from "..";
import { useTexts } from "../../hooks";
import { TouchArea } from "../gestures";
import type { Spot } from "../gestures/types";
import Signature from "./Signature";

/** Points closer than this add length to the path and nothing to its look. */
const LEAST_MOVE = 4;
const BLANK = { path: "", x: 0, y: 0, full: false };

const inside = (value: number, most: number) => Math.round(Math.min(most, Math.max(0, value)));

interface Props {
  title: string;
  onSign(path: string): unknown;
  onClose(): void;
}

export default function SignatureDialog({ title, onSign, onClose }: Props) {
  const t = useTexts("field");
  const [scale, setScale] = useState(1);
  const [{ path, full }, setInk] = useState(BLANK);

  const draw = (touch: Spot, starts: boolean) =>
    setInk((ink) => {
      const x = inside(touch.x * scale, SIGNATURE.width);
      const y = inside(touch.y * scale, SIGNATURE.height);
      if (!starts && Math.hypot(x - ink.x, y - ink.y) < LEAST_MOVE) return ink;
      const longer = `${ink.path}${starts ? `M${x} ${y}` : ""}L${x} ${y}`;
      return longer.length > SIGNATURE.maxLength
        ? { ...ink, full: true }
        : { ...ink, path: longer, x, y };
    });

  return (
    <Dialog
      title={title}
      message={t("step.signHere")}
      edited={path !== ""}
      onClose={onClose}
      failure={full ? t("step.signatureFull") : undefined}
      action={{ label: t("common:save"), disabled: !path, onPress: () => onSign(path) }}
      secondAction={{ label: t("common:clear"), disabled: !path, onPress: () => setInk(BLANK) }}
    >
      <TouchArea
        onDown={(at) => draw(at, true)}
        onDrag={(_, at) => draw(at, false)}
        onLayout={({ nativeEvent }) => setScale(SIGNATURE.width / nativeEvent.layout.width)}
      >
        <Signature path={path} label={t("step.signature")} />
      </TouchArea>
    </Dialog>
  );
}
