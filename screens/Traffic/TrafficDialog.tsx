import {
  getTraffic,
  getTrafficFit,
  TRAFFIC_LIMITS,
  trafficFactors,
  updateTraffic,
  type Traffic,
  type TrafficFactors,
} from "@shelftrail/domain/api/traffic";
import { travelMode, type TravelMode } from "@shelftrail/domain/api/users";
import { useWatch } from "react-hook-form";
import { AppText, Button, Column, Dialog, NumberField, toast } from "../../components";
import { spacing } from "../../constants/theme";
import { useApiQuery, useFormat, useRecordForm, useServices, useTexts } from "../../hooks";

export default function TrafficDialog({ traffic, onClose }: { traffic: Traffic; onClose(): void }) {
  const t = useTexts("proposals");
  const format = useFormat();
  const { api } = useServices();
  const fits = useApiQuery(getTrafficFit);
  const nameOf = (mode: TravelMode) => t(`common:travelMode.${mode}`);
  const { control, ...form } = useRecordForm(trafficFactors, {
    record: traffic,
    update: updateTraffic,
    read: () => api.call(getTraffic),
    formOf: (saved = traffic) => trafficFactors.parse(saved),
    bodyOf: (factors: TrafficFactors) => factors,
    labels: {
      car: nameOf("car"),
      motorcycle: nameOf("motorcycle"),
      transit: nameOf("transit"),
      walk: nameOf("walk"),
    },
    guard: false,
    onSaved() {
      toast.success(t("traffic.saved"));
      onClose();
    },
  });
  const typed = useWatch({ control });

  function field(mode: TravelMode) {
    const fit = fits.data?.modes.find((each) => each.travelMode === mode);
    const hint =
      fit &&
      t("traffic.fit", {
        count: fit.legs,
        real: format.duration(Math.round(fit.realMin)),
        planned: format.duration(Math.round(fit.emptyRoadsMin * traffic[mode])),
      });
    return (
      <Column key={mode} gap={spacing.xs}>
        <NumberField control={control} name={mode} label={nameOf(mode)} hint={hint} />
        {fit && fit.factor !== typed[mode] && (
          <Button
            variant="outlined"
            label={t("traffic.use", { factor: format.number(fit.factor) })}
            onPress={() =>
              form.setValue(mode, fit.factor, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
      </Column>
    );
  }

  return (
    <Dialog
      title={t("traffic.title")}
      message={t("traffic.hint")}
      edited={form.formState.isDirty}
      failure={form.failure}
      action={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
      onClose={onClose}
    >
      {travelMode.options.map(field)}
      <AppText variant="caption" muted>
        {fits.data
          ? t("traffic.needsLegs", { count: TRAFFIC_LIMITS.leastLegs })
          : t(fits.isFetching ? "traffic.comparing" : "traffic.notCompared")}
      </AppText>
    </Dialog>
  );
}
