import { AppText, LineIcon, Row, type IconName } from "../../components";
import { sharedStyles } from "../../constants/styles";
import type { Tone } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { receiptOf, type Receipt, type Stop } from "../../services/outbox/stop";

interface Props {
  icon: IconName;
  /** Those that are there are joined on one line. */
  parts: (string | false | null)[];
  tone?: Tone;
  /** Cuts a long text short. */
  lines?: number;
}

export default function Fact({ icon, parts, tone, lines }: Props) {
  const text = parts.filter(Boolean).join(" · ");
  if (!text) return null;
  return (
    <Row top gap={6}>
      <LineIcon name={icon} size={16} tone={tone ?? "neutral"} />
      <AppText variant="small" tone={tone} numberOfLines={lines} style={sharedStyles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

const RECEIPT_LOOKS: Record<Receipt | "typed", Pick<Props, "icon" | "tone">> = {
  received: { icon: "check-all", tone: "success" },
  waiting: { icon: "cloud-clock-outline", tone: "waiting" },
  typed: { icon: "pencil-outline", tone: "waiting" },
  attention: { icon: "alert-circle-outline", tone: "error" },
};

/** Whether the office has the work done at a stop. */
export function ReceiptFact({ stop }: { stop: Stop }) {
  const t = useTexts("field");
  const sending = receiptOf(stop);
  const receipt = sending === "waiting" && stop.drafts.length > 0 ? "typed" : sending;
  return receipt && <Fact {...RECEIPT_LOOKS[receipt]} parts={[t(`receipt.${receipt}`)]} />;
}

export function CoverFact({ name }: { name: string | undefined }) {
  const t = useTexts("field");
  return (
    <Fact
      icon="account-switch-outline"
      parts={[name !== undefined && t("store.covering", { name })]}
    />
  );
}
