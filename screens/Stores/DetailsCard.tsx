import { chainKey } from "@shelftrail/domain/rules/storeKeys";
import { useController } from "react-hook-form";
import { Card, Chip, Column, Row, TextField } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useChains } from "../../hooks/useStores";
import type { StoreControl } from "./storeForm";

const MOST_SUGGESTIONS = 3;

interface Props {
  control: StoreControl;
  onSubmit(): void;
}

export default function DetailsCard({ control, onSubmit }: Props) {
  const t = useTexts("stores");
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "chain" });
  // Offering the chains that exist keeps one from being spelled in two ways.
  const names = useChains().data?.items.map((chain) => chain.name) ?? [];
  const alike =
    value && fieldState.isDirty && !names.includes(value)
      ? names.filter((name) => chainKey(name).includes(chainKey(value))).slice(0, MOST_SUGGESTIONS)
      : [];

  return (
    <Card title={t("editor.details")}>
      <TextField
        control={control}
        name="name"
        label={t("name")}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
      <Column gap={0}>
        <TextField
          optional
          control={control}
          name="chain"
          label={t("chain")}
          autoCapitalize="words"
          autoComplete="off"
          onSubmitEditing={onSubmit}
        />
        <Row wrap gap={spacing.xs}>
          {alike.map((name) => (
            <Chip key={name} label={name} onPress={() => onChange(name)} />
          ))}
        </Row>
      </Column>
      <TextField
        optional
        control={control}
        name="code"
        label={t("code")}
        hint={t("editor.codeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}
