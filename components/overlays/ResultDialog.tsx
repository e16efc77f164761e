import { spacing, type Tone } from "../../constants/theme";
import { useTexts } from "../../hooks";
import IconDisc from "../basics/IconDisc";
import { TONE_ICONS } from "../feedback/Note";
import { Row } from "../layout/Flow";
import StatTile from "../layout/StatTile";
import { Dialog, type DialogProps } from "./Dialog";

interface Props extends Omit<DialogProps, "leading" | "large"> {
  tone?: Tone;
  totals?: { label: string; value: string | number; tone?: Tone }[];
}

/** How a long job ended, with its totals. */
export default function ResultDialog({ tone = "success", totals, children, ...dialog }: Props) {
  const done = { label: useTexts("common")("done"), onPress: dialog.onClose };
  return (
    <Dialog
      {...dialog}
      leading={<IconDisc name={TONE_ICONS[tone]} tone={tone} size={48} />}
      action={dialog.action || done}
      secondAction={dialog.secondAction ?? (dialog.action ? done : false)}
    >
      {totals && (
        <Row wrap gap={spacing.sm}>
          {totals.map((total) => (
            <StatTile key={total.label} {...total} compact />
          ))}
        </Row>
      )}
      {children}
    </Dialog>
  );
}
