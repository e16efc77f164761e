import type { SpeedBand } from "@shelftrail/domain/api/speeds";
import type { TravelMode } from "@shelftrail/domain/api/users";
import { useFieldArray, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AppText, Column, Icon, IconButton, NumberField, Row, Words } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, sizes, spacing } from "../../constants/theme";
import { useHasLargeText, useTexts } from "../../hooks";
import type { CompanyControl } from "./companyForm";

const ICONS = { car: "car", motorcycle: "motorbike", transit: "bus", walk: "walk" } as const;

/** A row to go before the open-ended last one, at its speed, so that adding it changes nothing yet. */
function nextBand(bands: SpeedBand[]): SpeedBand {
  const [last, before] = [...bands].reverse();
  return { upToKm: 2 * (before?.upToKm || 1), kmh: last.kmh };
}

export default function SpeedBandsField({
  control,
  mode,
}: {
  control: CompanyControl;
  mode: TravelMode;
}) {
  const t = useTexts("team");
  const name = `speeds.${mode}` as const;
  const { fields, insert, remove } = useFieldArray({ control, name });
  const bands = useWatch({ control, name });
  const error = useFormState({ control, name }).errors.speeds?.[mode];
  const complaint = error?.root?.message ?? error?.message;
  const modeLabel = t(`common:travelMode.${mode}`);
  const largeText = useHasLargeText();
  const last = fields.length - 1;

  return (
    <Column gap={spacing.xs} role="group" aria-label={modeLabel} style={styles.table}>
      <Row>
        <Icon name={ICONS[mode]} tone="info" />
        <AppText variant="title" style={sharedStyles.fill}>
          {modeLabel}
        </AppText>
        <IconButton
          icon="plus"
          label={`${t("company.addBand")}: ${modeLabel}`}
          onPress={() => insert(last, nextBand(bands))}
        />
      </Row>
      {fields.map(({ id }, index) => {
        const row = t("company.band", { mode: modeLabel, number: index + 1 });
        return (
          <Row key={id} top wrap gap={spacing.xs}>
            <Words least={110} gap={spacing.xs} style={styles.length}>
              <View style={styles.words}>
                <AppText variant="small">
                  {t(
                    index < last
                      ? "company.upTo"
                      : last > 0
                        ? "company.longer"
                        : "company.anyLength",
                  )}
                </AppText>
              </View>
              {index < last && (
                <NumberField
                  control={control}
                  name={`${name}.${index}.upToKm`}
                  hideLabel
                  label={`${row}: ${t("company.upTo")}`}
                  unit="km"
                  style={sharedStyles.fill}
                />
              )}
            </Words>
            <NumberField
              control={control}
              name={`${name}.${index}.kmh`}
              hideLabel
              label={`${row}: ${t("company.speed")}`}
              unit="km/h"
              style={{ width: largeText ? "75%" : "35%" }}
            />
            <View style={styles.button}>
              {index < last && (
                <IconButton
                  icon="close"
                  tone="neutral"
                  label={t("common:removeItem", { label: row })}
                  onPress={() => remove(index)}
                />
              )}
            </View>
          </Row>
        );
      })}
      {complaint ? (
        <AppText variant="small" tone="error">
          {complaint}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { borderColor: colors.faintLine, borderTopWidth: 1 },
  words: { justifyContent: "center", minHeight: sizes.control },
  length: { alignItems: "flex-start", flexDirection: "row" },
  button: { width: sizes.control },
});
