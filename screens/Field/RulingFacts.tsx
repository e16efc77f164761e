import { useFormat, useTexts } from "../../hooks";
import Fact from "./Fact";
import type { Ruling } from "./rulings";

const LOOKS = {
  voided: { icon: "cancel", tone: "error" },
  minutes: { icon: "clock-edit-outline", tone: "info" },
  photoHidden: { icon: "eye-off-outline", tone: "waiting" },
  accepted: { icon: "check-circle-outline", tone: "success" },
} as const;

/** What the office decided about a visit, each with its reason. */
export default function RulingFacts({ rulings }: { rulings: Ruling[] }) {
  const t = useTexts("field");
  const format = useFormat();

  function what(ruling: Ruling) {
    if (ruling.kind === "voided") return t("ruling.voided", { task: ruling.task });
    if (ruling.kind === "minutes")
      return t("ruling.minutes", { time: format.duration(ruling.minutes) });
    return t(`ruling.${ruling.kind}`);
  }

  return rulings.map((ruling, index) => (
    <Fact
      key={index}
      {...LOOKS[ruling.kind]}
      parts={[ruling.note ? `${what(ruling)}: “${ruling.note}”` : what(ruling)]}
    />
  ));
}
