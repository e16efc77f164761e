import { formatWindow, parseHours, usedForPlanning } from "@shelftrail/domain/rules/hours";
import { useController } from "react-hook-form";
import { Button, Card, FieldFrame, Note, TextField } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import DayHours from "./DayHours";
import { gridOf, type Period, type StoreControl, type WeekGrid } from "./storeForm";

const WORKING_DAY: Period[] = [["08:00", "18:00"]];
const USUAL_WEEK: WeekGrid = [...Array<Period[]>(6).fill(WORKING_DAY), []];

export default function HoursCard({ control }: { control: StoreControl }) {
  const t = useTexts("stores");
  const format = useFormat();
  const {
    field: { value: hours, onChange },
    fieldState,
  } = useController({ control, name: "hours" });

  if (!Array.isArray(hours)) {
    const week = parseHours(hours ?? null);
    const reading = week?.map((windows, index) => {
      const times = windows.map(formatWindow).join(", ") || t("hours.closed");
      return `${format.weekday(index + 1)}: ${times}`;
    });
    return (
      <Card title={t("hours.title")}>
        <TextField
          optional
          label={t("hours.asWritten")}
          placeholder={t("hours.example")}
          hint={hours ? undefined : t("hours.none")}
          autoCorrect={false}
          maxLength={500}
          value={hours ?? ""}
          onChange={onChange}
        />
        {reading && <Note tone="success" title={t("hours.readAs")} message={reading.join("\n")} />}
        {!usedForPlanning(hours ?? null) && (
          <Note tone="waiting" title={t("hours.unusedTitle")} message={t("hours.unused")} />
        )}
        <Button
          variant="outlined"
          icon="clock-outline"
          label={t("hours.set")}
          onPress={() => onChange(gridOf(hours) ?? USUAL_WEEK)}
        />
      </Card>
    );
  }

  const usual = hours.find((periods) => periods.length > 0) ?? WORKING_DAY;
  return (
    <Card title={t("hours.title")}>
      <FieldFrame hideLabel label={t("hours.title")} error={fieldState.error?.message}>
        {hours.map((periods, index) => (
          <DayHours
            key={index}
            weekday={index + 1}
            periods={periods}
            usual={usual}
            onChange={(changed) =>
              onChange(hours.map((other, place) => (place === index ? changed : other)))
            }
            onCopy={() => onChange(hours.map((other) => (other.length > 0 ? periods : other)))}
          />
        ))}
      </FieldFrame>
      <Button variant="text" compact label={t("hours.remove")} onPress={() => onChange("")} />
    </Card>
  );
}
