import { timeOfDay } from "@shelftrail/domain/api/fields";
import { addDays, dayIn, instantIn, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { useState } from "react";
import { Button, Dialog, errorMessage, IconDisc, TimeField } from "../../../components";
import { useFormat, useMinutesSince, useTexts, useToday } from "../../../hooks";
import { useCompanyZone } from "../../../hooks/useFormat";
import { leftAtUnfit } from "../../../services/outbox/visiting";
import { useWhen } from "../useWhen";

/** A time before the check-in's is taken for the next day only within a night shift's length. */
const LONGEST_NIGHT_MIN = 12 * 60;

export interface Departure {
  /** Absent when the promoter cannot say. */
  leftAt?: string;
  /** The visit really did last until this moment. */
  isNow?: boolean;
}

interface Props {
  checkInAt: string;
  busy: boolean;
  onAnswer(departure: Departure): unknown;
  onClose(): void;
}

export default function LeftAtDialog({ checkInAt, busy, onAnswer, onClose }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const zone = useCompanyZone();
  const when = useWhen();
  const openMin = useMinutesSince(checkInAt);
  const day = dayIn(zone, checkInAt);
  const mayBeThere = useToday() === day || openMin < LONGEST_NIGHT_MIN;
  const [time, setTime] = useState("");
  const [tried, setTried] = useState(false);

  function stayUntil() {
    if (!timeOfDay.safeParse(time).success) return undefined;
    const overnight = time < format.time(checkInAt);
    const came = Date.parse(checkInAt);
    const left = Math.max(came, +instantIn(zone, addDays(day, overnight ? 1 : 0), time));
    const minutes = Math.round((left - came) / MINUTE_MS);
    if (minutes > openMin || (overnight && minutes > LONGEST_NIGHT_MIN)) return undefined;
    return { leftAt: new Date(left).toISOString(), minutes };
  }
  const stay = stayUntil();

  return (
    <Dialog
      leading={<IconDisc name="clock-alert-outline" tone="warning" />}
      title={t("left.title")}
      message={t("left.message", { when: when(checkInAt) })}
      onClose={onClose}
      action={{
        label: t("visit.checkOut"),
        busy,
        onPress: () => (stay ? onAnswer({ leftAt: stay.leftAt }) : setTried(true)),
      }}
      secondAction={{ label: t("left.unknown"), disabled: busy, onPress: () => onAnswer({}) }}
    >
      <TimeField
        label={t("left.time")}
        value={time}
        onChange={setTime}
        hint={stay ? t("visit.inStore", { time: format.duration(stay.minutes) }) : t("left.hint")}
        error={tried && !stay ? errorMessage(leftAtUnfit()) : undefined}
      />
      {mayBeThere && (
        <Button
          variant="text"
          label={t("left.now")}
          disabled={busy}
          onPress={() => onAnswer({ leftAt: new Date().toISOString(), isNow: true })}
        />
      )}
    </Dialog>
  );
}
