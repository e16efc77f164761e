import type { RoutePromoter } from "@shelftrail/domain/api/routes";
import { useState } from "react";
import {
  Avatar,
  ContextCard,
  IconButton,
  Card,
  DateField,
  PickerField,
  Row,
  TimeField,
} from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { spacing } from "../../constants/theme";
import { useFormat, useIsWide, useTexts, useTextScale } from "../../hooks";
import type { ShownStatus } from "./planForm";
import StartDialog, { type StartPlace } from "./StartDialog";
import type { PlanEditor } from "./usePlanForm";

interface Props {
  editor: PlanEditor;
  promoter?: RoutePromoter;
  status: ShownStatus;
  showErrors: boolean;
}

export default function DayFields({
  editor: { form, route, change },
  promoter,
  status,
  showErrors,
}: Props) {
  const t = useTexts("routes");
  const [choosing, setChoosing] = useState(false);
  const format = useFormat();
  const wide = useIsWide();
  const textScale = useTextScale();
  const [unfolded, setUnfolded] = useState(false);
  const [address, setAddress] = useState<string>();
  const origin = form.start ? "chosen" : promoter?.homeLat === null ? "firstStop" : "home";
  const startsFrom = (form.start && address) || t(`start.${origin}`);

  function startAt({ lat, lon, address }: StartPlace) {
    change({ start: { lat, lon } });
    setAddress(address);
  }

  // Once it is saved, the day is a line to read, which leaves the room to its stops.
  if (route && promoter && !unfolded) {
    const ended = status === "ended";
    return (
      <ContextCard
        leading={wide && <Avatar name={promoter.name} size={40} />}
        title={promoter.name}
        detail={`${format.day(form.date)} · ${t(`start.at.${origin}`, { time: form.startTime })}`}
        trailing={
          !ended && (
            <IconButton
              icon="pencil-outline"
              tone="info"
              label={t("editDay")}
              onPress={() => setUnfolded(true)}
            />
          )
        }
      />
    );
  }

  const room = (least: number, flexGrow: number) => ({
    flexBasis: least * textScale,
    flexGrow,
    flexShrink: 1,
  });
  const ownTime = form.startTime === promoter?.shiftStart ? null : form.startTime;
  return (
    <Card gap={spacing.sm}>
      <Row wrap top>
        <PromoterField
          label={t("promoter")}
          value={form.promoterId}
          known={route}
          onChange={(promoterId) => change({ promoterId, startTime: ownTime })}
          error={showErrors && !form.promoterId ? t("choosePromoter") : undefined}
          disabled={status !== "draft"}
          style={room(200, 100)}
        />
        <DateField
          label={t("date")}
          value={form.date}
          onChange={(date) => change({ date })}
          disabled={status !== "draft"}
          style={room(160, 1)}
        />
      </Row>
      <Row wrap top>
        <PickerField
          label={t("start.label")}
          icon="map-marker-outline"
          text={startsFrom}
          onPress={() => setChoosing(true)}
          onClear={form.start ? () => change({ start: null }) : undefined}
          disabled={status === "ended"}
          style={room(150, 3)}
        />
        <TimeField
          label={t("start.time")}
          placeholder={t("start.shift")}
          value={form.startTime ?? promoter?.shiftStart}
          onChange={(startTime) => change({ startTime })}
          disabled={status === "ended"}
          style={room(100, 1)}
        />
      </Row>
      {choosing && (
        <StartDialog start={form.start} onApply={startAt} onClose={() => setChoosing(false)} />
      )}
    </Card>
  );
}
