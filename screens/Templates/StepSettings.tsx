import { hasOptions, productField, type StepType } from "@shelftrail/domain/api/templates";
import { useController } from "react-hook-form";
import { NumberField, Row, SwitchField } from "../../components";
import ToggleChips from "../../components/brands/ToggleChips";
import { sharedStyles } from "../../constants/styles";
import { useTexts } from "../../hooks";
import OptionsField from "./OptionsField";
import type { StepFieldProps } from "./useTemplateForm";

function ProductFields({ control, index }: StepFieldProps) {
  const t = useTexts("templates");
  const { field, fieldState } = useController({ control, name: `steps.${index}.fields` });
  return (
    <ToggleChips
      label={t("askFor")}
      options={productField.options.map((value) => ({ value, label: t(`field.${value}`) }))}
      value={field.value ?? []}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface Props extends StepFieldProps {
  type: StepType;
  onFocus(): void;
}

/** The fields that only some types of step have. */
export default function StepSettings({ type, onFocus, control, index }: Props) {
  const t = useTexts("templates");
  if (hasOptions(type)) return <OptionsField control={control} index={index} onFocus={onFocus} />;
  if (type === "products") return <ProductFields control={control} index={index} />;
  if (type === "photo") {
    return (
      <SwitchField
        control={control}
        name={`steps.${index}.cameraOnly`}
        label={t("cameraOnly")}
        hint={t("cameraOnlyHint")}
      />
    );
  }
  if (type !== "number") return null;
  return (
    <Row top>
      {(["min", "max"] as const).map((bound) => (
        <NumberField
          key={bound}
          control={control}
          name={`steps.${index}.${bound}`}
          label={t(bound)}
          optional
          onFocus={onFocus}
          style={sharedStyles.fill}
        />
      ))}
    </Row>
  );
}
