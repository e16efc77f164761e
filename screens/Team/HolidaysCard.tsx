import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { useController } from "react-hook-form";
import { AppText, Card, Column, DateField, IconButton, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { useFormat, useTexts, useToday } from "../../hooks";
import type { CompanyControl } from "./companyForm";

export default function HolidaysCard({ control }: { control: CompanyControl }) {
  const t = useTexts("team");
  const format = useFormat();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: "holidays" });
  const without = (day: string) => field.value.filter((other) => other !== day);
  const coming = field.value.filter((day) => day >= today);

  return (
    <Card title={t("labels.holidays")}>
      <AppText variant="small" muted>
        {t("company.holidaysHint")}
      </AppText>
      {coming.length > 0 && (
        <Column gap={0}>
          {coming.map((day) => (
            <Row key={day}>
              <AppText bold>{format.day(day, "dated")}</AppText>
              <AppText variant="small" muted style={sharedStyles.fill}>
                {format.weekday(weekdayOf(day))}
              </AppText>
              <IconButton
                icon="close"
                tone="neutral"
                label={t("common:removeItem", { label: format.day(day, "dated") })}
                onPress={() => field.onChange(without(day))}
              />
            </Row>
          ))}
        </Column>
      )}
      <DateField
        label={t("company.addHoliday")}
        min={today}
        value={null}
        error={fieldState.error?.message}
        onChange={(day) => field.onChange([...without(day), day].sort())}
      />
    </Card>
  );
}
