import { storeBody } from "@shelftrail/domain/api/stores";
import { useController, useWatch } from "react-hook-form";
import { Card, Note, NumberField } from "../../components";
import PlacePicker from "../../components/PlacePicker";
import { useTexts } from "../../hooks";
import type { StoreControl } from "./storeForm";

interface Props {
  control: StoreControl;
  onSearch?(): void;
  onSubmit(): void;
}

export default function LocationCard({ control, onSearch, onSubmit }: Props) {
  const t = useTexts("stores");
  const { value: text, onChange: onText } = useController({ control, name: "address" }).field;
  const {
    field: { value: pin, onChange },
    fieldState,
  } = useController({ control, name: "pin" });
  const radiusM = useWatch({ control, name: "radiusM" });

  return (
    <Card title={t("editor.location")}>
      <PlacePicker
        label={t("address")}
        address={{ text, onText }}
        onSearch={onSearch}
        value={pin}
        radiusM={storeBody.shape.radiusM.safeParse(radiusM).data}
        onChange={({ lat, lon, confirmed }) => onChange({ lat, lon, pinConfirmed: confirmed })}
        error={fieldState.error?.message}
      />
      {pin && !pin.pinConfirmed && (
        <Note
          tone="waiting"
          icon="map-marker-question-outline"
          title={t("editor.guessTitle")}
          message={t("editor.guess")}
          action={{
            label: t("editor.pinIsRight"),
            onPress: () => onChange({ ...pin, pinConfirmed: true }),
          }}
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
