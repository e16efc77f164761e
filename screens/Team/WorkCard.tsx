import { travelMode } from "@shelftrail/domain/api/users";
import { useController, useWatch } from "react-hook-form";
import { AppText, Button, Card, Column, Row, SelectField, TimeField } from "../../components";
import WeekdaysField from "../../components/people/WeekdaysField";
import PlacePicker from "../../components/PlacePicker";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useSession, useTexts } from "../../hooks";
import type { MemberControl } from "./memberForm";
import { MealBreakField, WeeklyLimitField } from "./WorkingTimeFields";

function HomeField({ control }: { control: MemberControl }) {
  const t = useTexts("team");
  const { field: lat } = useController({ control, name: "homeLat" });
  const { field: lon } = useController({ control, name: "homeLon" });
  const home =
    typeof lat.value === "number" && typeof lon.value === "number"
      ? { lat: lat.value, lon: lon.value }
      : null;

  function move(place: typeof home) {
    lat.onChange(place?.lat ?? null);
    lon.onChange(place?.lon ?? null);
  }

  return (
    <Column gap={spacing.xs}>
      <PlacePicker label={t("labels.home")} value={home} onChange={move} />
      <AppText variant="caption" muted>
        {t("work.homeHint")}
      </AppText>
      {home && (
        <Button variant="text" compact label={t("work.clearHome")} onPress={() => move(null)} />
      )}
    </Column>
  );
}

export default function WorkCard({ control }: { control: MemberControl }) {
  const t = useTexts("team");
  const { company } = useSession();
  const [start, end] = useWatch({ control, name: ["shiftStart", "shiftEnd"] });
  return (
    <Card title={t("work.title")}>
      <SelectField
        control={control}
        name="travelMode"
        label={t("labels.travelMode")}
        options={travelMode.options.map((value) => ({
          value,
          label: t(`common:travelMode.${value}`),
        }))}
      />
      <Row top>
        <TimeField
          control={control}
          name="shiftStart"
          label={t("labels.shiftStart")}
          style={sharedStyles.fill}
        />
        <TimeField
          control={control}
          name="shiftEnd"
          label={t("labels.shiftEnd")}
          hint={start && end && end <= start ? t("work.overnight") : undefined}
          style={sharedStyles.fill}
        />
      </Row>
      <WeekdaysField control={control} name="workDays" label={t("labels.workDays")} />
      <MealBreakField control={control} name="mealBreak" company={company} />
      <WeeklyLimitField control={control} name="weeklyLimitMin" company={company} />
      <HomeField control={control} />
    </Card>
  );
}
