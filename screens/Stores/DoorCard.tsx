import { Card, TextField } from "../../components";
import { useTexts } from "../../hooks";
import type { StoreControl } from "./storeForm";

interface Props {
  control: StoreControl;
  onSubmit(): void;
}

/** What a promoter needs to know to get in. */
export default function DoorCard({ control, onSubmit }: Props) {
  const t = useTexts("stores");
  return (
    <Card title={t("door.title")}>
      <TextField
        optional
        control={control}
        name="contact"
        label={t("door.contact")}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
      <TextField
        optional
        control={control}
        name="phone"
        label={t("door.phone")}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
      <TextField
        optional
        multiline
        control={control}
        name="entryNotes"
        label={t("door.entryNotes")}
        hint={t("door.hint")}
      />
    </Card>
  );
}
