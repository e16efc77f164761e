import { hasOptions, stepType, type StepType } from "@shelftrail/domain/api/templates";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  Column,
  Icon,
  IconButton,
  IconDisc,
  Row,
  SelectField,
  SwitchField,
  TextField,
  Touchable,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useHasLargeText, useTexts } from "../../hooks";
import ConditionField from "./ConditionField";
import HintFields from "./HintFields";
import { STEP_ICONS } from "./stepIcons";
import StepSettings from "./StepSettings";
import { newStepId, type TemplateForm } from "./useTemplateForm";

interface Props {
  form: TemplateForm;
  index: number;
  last: boolean;
  /** The template has room for no other step. */
  full: boolean;
  open: boolean;
  onOpen(open: boolean): void;
  onMove(by: number): void;
  onDuplicate(): void;
  onRemove(): void;
}

export default function StepEditor(props: Props) {
  const { form, index, last, open, onOpen, onMove, onDuplicate, onRemove } = props;
  const t = useTexts("templates");
  const { control } = form;
  const path = `steps.${index}` as const;
  const step = useWatch({ control, name: path });
  const [unfolded, setUnfolded] = useState(Boolean(step?.hint || step?.hintUrl || step?.showIf));
  const number = index + 1;
  const largeText = useHasLargeText();
  if (!step) return null;

  /** Another type makes it another step, so that reports never mix the two kinds of answer. */
  const retype = (type: StepType) =>
    form.setValue(
      path,
      {
        ...step,
        id: newStepId(),
        type,
        min: null,
        max: null,
        options: hasOptions(type) ? step.options : [],
      },
      { shouldDirty: true, shouldValidate: form.formState.isSubmitted },
    );

  return (
    <View style={[sharedStyles.card, open && styles.open]}>
      <Row gap={0}>
        <Touchable
          aria-expanded={open}
          onPress={() => onOpen(!open)}
          style={[sharedStyles.row, styles.summary]}
        >
          {!largeText && <IconDisc name={STEP_ICONS[step.type]} size={36} />}
          <Column fill gap={0}>
            <AppText bold muted={!step.label} numberOfLines={3}>
              {number}. {step.label || t("untitled")}
            </AppText>
            <Row gap={4}>
              <AppText variant="caption" muted style={sharedStyles.shrink}>
                {t(`kind.${step.type}`)}
                {step.required && ` · ${t("isRequired")}`}
                {step.showIf && ` · ${t("conditional")}`}
              </AppText>
              {!open && <Icon name="pencil-outline" size={14} tone="info" />}
            </Row>
          </Column>
        </Touchable>
        <IconButton
          icon="arrow-up"
          tone="neutral"
          label={t("moveUp", { number })}
          disabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          tone="neutral"
          label={t("moveDown", { number })}
          disabled={last}
          onPress={() => onMove(1)}
        />
      </Row>
      {open && (
        <Column gap={spacing.sm} style={styles.fields}>
          <Row wrap top>
            <TextField
              control={control}
              name={`${path}.label`}
              label={t("label")}
              placeholder={t("forExample", { text: t(`example.${step.type}`) })}
              onFocus={() => onOpen(true)}
              style={styles.label}
            />
            <SelectField
              label={t("type")}
              hint={t(`typeHint.${step.type}`)}
              options={stepType.options.map((value) => ({
                value,
                label: t(`kind.${value}`),
              }))}
              value={step.type}
              onChange={retype}
              style={styles.type}
            />
          </Row>
          <StepSettings
            control={control}
            index={index}
            type={step.type}
            onFocus={() => onOpen(true)}
          />
          <SwitchField
            control={control}
            name={`${path}.required`}
            label={t("isRequired")}
            hint={t("requiredHint")}
          />
          {unfolded ? (
            <>
              <HintFields control={control} index={index} />
              <ConditionField control={control} index={index} />
            </>
          ) : (
            <Button
              variant="outlined"
              compact
              icon="tune-variant"
              label={t(index === 0 ? "addHint" : "addHintOrCondition")}
              onPress={() => setUnfolded(true)}
            />
          )}
          <Row wrap gap={0} style={styles.buttons}>
            <Button
              variant="text"
              compact
              icon="content-copy"
              label={t("duplicate")}
              spokenLabel={t("duplicateStep", { number })}
              disabled={props.full}
              onPress={onDuplicate}
            />
            <Button
              variant="text"
              compact
              danger
              icon="trash-can-outline"
              label={t("removeStep")}
              onPress={onRemove}
            />
          </Row>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { borderColor: colors.action },
  summary: { flex: 1, padding: spacing.sm, paddingRight: 0 },
  fields: {
    borderColor: colors.faintLine,
    borderTopWidth: 1,
    padding: spacing.md,
    paddingBottom: spacing.xs,
  },
  label: { flexBasis: 240, flexGrow: 3, flexShrink: 1 },
  type: { flexBasis: 200, flexGrow: 1 },
  buttons: { justifyContent: "flex-end" },
});
