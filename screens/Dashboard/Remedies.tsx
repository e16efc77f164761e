import type { PromoterDay } from "@shelftrail/domain/api/dashboard";
import type { Moment } from "@shelftrail/domain/rules/attention";
import { callLink } from "@shelftrail/domain/rules/phone";
import * as Linking from "expo-linking";
import { Button, toast } from "../../components";
import { useIsWide, useTexts, useToday } from "../../hooks";
import type { ToPlace } from "../Placing/PlaceDialog";

export interface Watching {
  moment: Moment;
  onPlace(what: ToPlace): void;
}

/** At a desk, where there may be nothing to dial with, it shows the number. */
export function CallButton({
  day: { promoterPhone: phone, promoterName: name },
}: {
  day: PromoterDay;
}) {
  const t = useTexts("reports");
  const wide = useIsWide();
  if (!phone) return null;
  const label = wide ? t("attention.callNumber", { phone }) : t("attention.call");
  return (
    <Button
      compact
      variant="outlined"
      icon="phone-outline"
      label={label}
      spokenLabel={`${label}: ${name}`}
      onPress={() =>
        Linking.openURL(callLink(phone)).catch(() =>
          toast.error(t("attention.cannotCall", { phone })),
        )
      }
    />
  );
}

export function CoverButton({ day, moment: { date }, onPlace }: Watching & { day: PromoterDay }) {
  const t = useTexts("reports");
  const { promoterId, promoterName: name } = day;
  if (date < useToday() || day.pending === 0) return null;
  return (
    <Button
      compact
      variant={day.late ? "filled" : "outlined"}
      icon="account-switch-outline"
      label={t("attention.cover")}
      spokenLabel={`${t("attention.cover")}: ${name}`}
      onPress={() => onPlace({ kind: "cover", promoterId, name, date })}
    />
  );
}
