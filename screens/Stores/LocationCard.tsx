import { storeBody, type StoreRecord } from "@shelftrail/domain/api/stores";
import { folded } from "@shelftrail/domain/rules/folded";
import { useController, useWatch } from "react-hook-form";
import { Card, Note, NumberField } from "../../components";
import PlacePicker from "../../components/PlacePicker";
import { useTexts } from "../../hooks";
import type { StoreControl } from "./storeForm";

interface Props {
  control: StoreControl;
  saved?: StoreRecord;
  onSearch?(): void;
  onSubmit(): void;
}

export default function LocationCard({ control, saved, onSearch, onSubmit }: Props) {
  const t = useTexts("stores");
  const { value: text, onChange: onText } = useController({ control, name: "address" }).field;
  const {
    field: { value: pin, onChange },
    fieldState,
  } = useController({ control, name: "pin" });
  const radiusM = useWatch({ control, name: "radiusM" });
  const pinStays = useController({ control, name: "pinStays" }).field;
  const isReaddressed = saved?.address && text.trim() && folded(text) !== folded(saved.address);
  const lags = isReaddressed && pin?.lat === saved.lat && pin.lon === saved.lon && !pinStays.value;

  function doubt() {
    if (lags) return saved.pinSource === "address" ? "willFollow" : "willWait";
    if (pin?.pinConfirmed !== false) return undefined;
    return pin.pinSource === "former_address" ? "outdated" : "guess";
  }
  const why = doubt();

  function vouch() {
    pinStays.onChange(Boolean(lags));
    onChange({ ...pin, pinConfirmed: true });
  }

  return (
    <Card title={t("editor.location")}>
      <PlacePicker
        label={t("address")}
        address={{ text, onText }}
        onSearch={onSearch}
        value={pin}
        radiusM={storeBody.shape.radiusM.safeParse(radiusM).data}
        onChange={({ lat, lon, confirmed, fromAddress }) =>
          onChange({
            lat,
            lon,
            pinConfirmed: confirmed,
            pinSource: fromAddress ? "address" : "given",
          })
        }
        error={fieldState.error?.message}
      />
      {why && (
        <Note
          tone="waiting"
          icon="map-marker-question-outline"
          title={t(lags ? "editor.newAddress" : "editor.guessTitle")}
          message={t(`editor.${why}`)}
          action={{ label: t(lags ? "editor.pinStays" : "editor.pinIsRight"), onPress: vouch }}
        />
      )}
      <NumberField
        whole
        control={control}
        name="radiusM"
        unit="m"
        label={t("editor.radius")}
        hint={t("editor.radiusHint")}
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}
