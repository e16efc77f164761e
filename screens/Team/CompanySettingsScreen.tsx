import { useNavigation } from "@react-navigation/native";
import { updateCompany, type Company } from "@shelftrail/domain/api/company";
import { getProfile } from "@shelftrail/domain/api/profile";
import { travelMode } from "@shelftrail/domain/api/users";
import { useState } from "react";
import {
  AppText,
  Awaited,
  Button,
  Card,
  Screen,
  SwitchField,
  TextField,
  TimeZoneField,
  toast,
} from "../../components";
import { useApiQuery, useRecordForm, useServices, useTexts } from "../../hooks";
import TrafficCard from "../Traffic/TrafficCard";
import { companyForm, settingsOf, type SettingsValues } from "./companyForm";
import Halves from "./Halves";
import HolidaysCard from "./HolidaysCard";
import ReasonsField from "./ReasonsField";
import SpeedBandsField from "./SpeedBandsField";
import { useFieldWords } from "./useFieldWords";
import { MealBreakField, WeeklyLimitField } from "./WorkingTimeFields";

function CompanyForm({ company }: { company: Company }) {
  const t = useTexts("team");
  const navigation = useNavigation();
  const { api, session } = useServices();
  const words = useFieldWords();
  const [showsSpeeds, setShowsSpeeds] = useState(false);
  const { control, ...form } = useRecordForm(companyForm, {
    record: company,
    update: updateCompany,
    read: async () => (await api.call(getProfile)).company,
    formOf: (saved = company) => settingsOf(saved),
    bodyOf: (values: SettingsValues) => values,
    sets: ["holidays"],
    labels: {
      ...words.forForm("name", "timezone", "currency", "holidays", "mealBreak", "weeklyLimitMin"),
      ...words.forForm("notDoneReasons", "refusedEntryReason", "unplannedVisits"),
      speeds: {
        label: t("company.speeds"),
        show: ({ speeds }) =>
          travelMode.options
            .map((mode) => `\n${t(`common:travelMode.${mode}`)}: ${words.say(mode, speeds[mode])}`)
            .join(""),
      },
    },
    onSaved(saved) {
      session.update({ company: saved });
      toast.success(t("common:saved"));
    },
  });

  return (
    <Screen
      title={t("common:sections.company")}
      failure={form.failure}
      mainAction={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
      menu={[
        {
          label: t("log.title"),
          icon: "history",
          onPress: () => navigation.navigate("LogScreen", { topic: "settings" }),
        },
      ]}
    >
      <Halves
        first={
          <>
            <Card title={t("company.title")}>
              <TextField
                control={control}
                name="name"
                label={t("company.name")}
                hint={t("company.nameHint")}
                onSubmitEditing={form.submit}
              />
              <TimeZoneField
                control={control}
                name="timezone"
                label={t("labels.timezone")}
                hint={t("company.timeZoneHint")}
              />
              <TextField
                control={control}
                name="currency"
                label={t("labels.currency")}
                hint={t("company.currencyHint")}
                maxLength={3}
                autoCapitalize="characters"
                autoCorrect={false}
                onSubmitEditing={form.submit}
              />
            </Card>
            <Card title={t("company.workingTime")}>
              <AppText variant="small" muted>
                {t("company.workingTimeHint")}
              </AppText>
              <MealBreakField control={control} name="mealBreak" />
              <WeeklyLimitField control={control} name="weeklyLimitMin" />
            </Card>
            <Card title={t("company.inField")}>
              <SwitchField
                control={control}
                name="unplannedVisits"
                label={t("labels.unplannedVisits")}
                hint={t("company.unplannedHint")}
              />
              <ReasonsField control={control} />
            </Card>
          </>
        }
        second={
          <>
            <HolidaysCard control={control} />
            <TrafficCard />
            <Card title={t("company.speeds")}>
              <AppText variant="small" muted>
                {t("company.speedsHint")}
              </AppText>
              {showsSpeeds ? (
                travelMode.options.map((mode) => (
                  <SpeedBandsField key={mode} control={control} mode={mode} />
                ))
              ) : (
                <Button
                  compact
                  variant="outlined"
                  label={t("company.showSpeeds")}
                  onPress={() => setShowsSpeeds(true)}
                />
              )}
            </Card>
          </>
        }
      />
    </Screen>
  );
}

export default function CompanySettingsScreen() {
  const t = useTexts("common");
  const query = useApiQuery(getProfile);
  if (query.data) return <CompanyForm company={query.data.company} />;
  return (
    <Screen title={t("sections.company")}>
      <Awaited query={query} />
    </Screen>
  );
}
