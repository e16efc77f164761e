import type { Finding } from "@shelftrail/domain/api/findings";
import { daysBetween } from "@shelftrail/domain/rules/dates";
import { AppText, Pill, Row } from "../../components";
import { spacing, type Tone } from "../../constants/theme";
import { useFormat, useTexts, useToday } from "../../hooks";
import { useMoney } from "../../hooks/useMoney";

export default function FindingFacts({ inARow, backOn, expiresOn, kind, ...prices }: Finding) {
  const t = useTexts("brands");
  const format = useFormat();
  const money = useMoney();
  const today = useToday();

  function facts(): { tone: Tone; label: string; detail?: string } {
    if (kind === "out_of_stock") {
      const label = t("findings.inARow", { count: inARow ?? 1 });
      if (!backOn) return { tone: "error", label };
      return {
        tone: "neutral",
        label,
        detail: t("findings.backOn", { day: format.day(backOn, "short") }),
      };
    }
    if (kind === "near_expiry" && expiresOn) {
      const count = daysBetween(today, expiresOn);
      const detail = format.day(expiresOn, "dated");
      if (count > 0) return { tone: "warning", label: t("findings.daysLeft", { count }), detail };
      return {
        tone: "error",
        label: t(count < 0 ? "findings.expired" : "findings.expiresToday"),
        detail,
      };
    }
    const [last, price] = [prices.lastPriceCents ?? 0, prices.priceCents ?? 0];
    const change = Math.abs(price - last);
    return {
      tone: price > last ? "warning" : "info",
      label:
        (price > last ? "+" : "−") +
        (last > 0 ? format.percent(change / last) : money.format(change)),
      detail: `${money.format(last)} → ${money.format(price)}`,
    };
  }

  const { detail, ...pill } = facts();
  return (
    <Row wrap lineGap={spacing.xs}>
      <Pill {...pill} soft={pill.tone === "neutral"} />
      {detail ? <AppText variant="small">{detail}</AppText> : null}
    </Row>
  );
}
