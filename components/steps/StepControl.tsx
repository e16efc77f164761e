import type { Step } from "@shelftrail/domain/api/templates";
import type { AnswerValue } from "@shelftrail/domain/api/visits";
import { LIMITS } from "@shelftrail/domain/limits";
import { StyleSheet, View } from "react-native";
import { Button, CheckboxField, DateField, Note, RadioField, SourceTiles, TextField } from "..";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import type { useTypedAnswer } from "../../hooks/useTypedAnswer";
import SignatureControl from "./SignatureControl";

interface Props {
  step: Step;
  value: AnswerValue;
  field: ReturnType<typeof useTypedAnswer>["field"];
  onAnswer(value: AnswerValue): unknown;
}

/** What lies under a step's label. Photos and products need a visit, and are switched off here. */
export default function StepControl({ step, value, field, onAnswer }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const { label, options = [], min, max } = step;
  const text = typeof value === "string" ? value : null;
  const chosen = Array.isArray(value) ? value : [];

  switch (step.type) {
    case "checkbox":
      return null;
    case "number": {
      const bounds = max === undefined ? min && "atLeast" : min ? "between" : "atMost";
      const amounts = { min: format.amount(min ?? 0), max: format.amount(max ?? 0) };
      return (
        <TextField
          label={label}
          hideLabel
          placeholder={bounds ? t(`step.bounds.${bounds}`, amounts) : t("step.placeholder.number")}
          inputMode="decimal"
          enterKeyHint="done"
          maxLength={12}
          {...field}
        />
      );
    }
    case "text":
      return (
        <TextField
          label={label}
          hideLabel
          placeholder={t("step.placeholder.text")}
          multiline
          maxLength={LIMITS.textAnswerLength}
          {...field}
        />
      );
    case "choice":
      return (
        <RadioField
          label={label}
          hideLabel
          options={options.map((option) => ({ value: option, label: option }))}
          value={value}
          onChange={(option) => onAnswer(option === value && !step.required ? null : option)}
          style={styles.options}
        />
      );
    case "choices":
      return (
        <View role="group" aria-label={label} style={styles.options}>
          {options.map((option) => (
            <CheckboxField
              key={option}
              label={option}
              value={chosen.includes(option)}
              onChange={(ticked) =>
                onAnswer(ticked ? [...chosen, option] : chosen.filter((each) => each !== option))
              }
            />
          ))}
        </View>
      );
    case "date":
      return (
        <DateField
          label={label}
          hideLabel
          value={text}
          onChange={onAnswer}
          onClear={() => onAnswer(null)}
        />
      );
    case "signature":
      return <SignatureControl label={label} path={text} onChange={onAnswer} />;
    case "photo":
      return (
        <SourceTiles
          disabled
          sources={step.cameraOnly ? ["camera"] : ["camera", "library"]}
          onPick={onAnswer}
        />
      );
    case "products":
      return (
        <Button
          disabled
          variant="outlined"
          icon="barcode-scan"
          label={t("products.open")}
          onPress={() => onAnswer(null)}
        />
      );
    default:
      return <Note tone="waiting" title={t("update.title")} message={t("update.step")} />;
  }
}

const styles = StyleSheet.create({ options: { marginVertical: -spacing.xs } });
