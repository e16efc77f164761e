import { updateCompany, type Company } from "@shelftrail/domain/api/company";
import { getProfile } from "@shelftrail/domain/api/profile";
import { travelMode } from "@shelftrail/domain/api/users";
import { useEffect, useEffectEvent } from "react";
import { AppText, Awaited, Card, Screen, TextField, TimeZoneField } from "../../components";
import { useApiForm, useApiMutation, useApiQuery, useServices, useTexts } from "../../hooks";
import { companyForm, settingsOf } from "./companyForm";
import Halves from "./Halves";
import HolidaysCard from "./HolidaysCard";
import SpeedBandsField from "./SpeedBandsField";

function Settings({ company }: { company: Company }) {
  const t = useTexts("team");
  const { session } = useServices();
  const save = useApiMutation(updateCompany, { success: t("common:saved") });
  const { control, reset, ...form } = useApiForm(companyForm, {
    defaultValues: settingsOf(company),
    onSubmit: async (body) => session.update({ company: await save.mutateAsync({ body }) }),
  });
  const follow = useEffectEvent((fresh: Company) => {
    if (!form.formState.isDirty) reset(settingsOf(fresh));
  });
  useEffect(() => follow(company), [company]);

  return (
    <Screen
      title={t("common:sections.company")}
      failure={form.failure}
      mainAction={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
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
                label={t("company.timeZone")}
                hint={t("company.timeZoneHint")}
              />
            </Card>
            <HolidaysCard control={control} />
          </>
        }
        second={
          <Card title={t("company.speeds")}>
            <AppText variant="small" muted>
              {t("company.speedsHint")}
            </AppText>
            {travelMode.options.map((mode) => (
              <SpeedBandsField key={mode} control={control} mode={mode} />
            ))}
          </Card>
        }
      />
    </Screen>
  );
}

export default function CompanySettingsScreen() {
  const t = useTexts("common");
  const query = useApiQuery(getProfile);
  if (query.data) return <Settings company={query.data.company} />;
  return (
    <Screen title={t("sections.company")}>
      <Awaited query={query} />
    </Screen>
  );
}
