import { stepType, type StepType } from "@shelftrail/domain/api/templates";
import { LIMITS } from "@shelftrail/domain/limits";
import { useFieldArray, useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Card, Chip, Column, FieldFrame, Row, SectionTitle } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import StepEditor from "./StepEditor";
import { STEP_ICONS } from "./stepIcons";
import type { TemplateForm } from "./useTemplateForm";

interface Props {
  form: TemplateForm;
  /** The place of the step whose fields show. */
  opened: number | undefined;
  setOpened(index: number | undefined): void;
}

export default function StepList({ form, opened, setOpened }: Props) {
  const t = useTexts("templates");
  const { control } = form;
  const { fields, append, swap, remove } = useFieldArray({
    control,
    name: "steps",
    keyName: "key",
  });
  const { errors } = useFormState({ control, name: "steps" });
  const full = fields.length >= LIMITS.stepsPerTemplate;

  function add(type: StepType) {
    setOpened(fields.length);
    append(
      { label: "", type, required: false, options: [] },
      { focusName: `steps.${fields.length}.label` },
    );
  }

  function move(from: number, to: number) {
    swap(from, to);
    if (opened === from || opened === to) setOpened(from + to - opened);
  }

  return (
    <Column gap={spacing.sm}>
      <SectionTitle title={t("stepsTitle")} />
      {fields.map(({ key }, index) => (
        <StepEditor
          key={key}
          form={form}
          index={index}
          last={index === fields.length - 1}
          open={index === opened || Boolean(errors.steps?.[index])}
          onOpen={(open) => setOpened(open ? index : undefined)}
          onMove={(by) => move(index, index + by)}
          onRemove={() => {
            setOpened(undefined);
            remove(index);
          }}
        />
      ))}
      <Card style={styles.adder}>
        <FieldFrame
          label={t("addStep")}
          hint={full ? t("stepsFull", { count: LIMITS.stepsPerTemplate }) : undefined}
          error={errors.steps && fields.length === 0 ? t("noSteps") : undefined}
        >
          <Row wrap role="group" aria-label={t("addStep")} gap={8} lineGap={0}>
            {stepType.options.map((type) => (
              <Chip
                key={type}
                icon={STEP_ICONS[type]}
                label={t(`kind.${type}`)}
                disabled={full}
                onPress={() => add(type)}
              />
            ))}
          </Row>
        </FieldFrame>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  adder: { borderStyle: "dashed" },
});
