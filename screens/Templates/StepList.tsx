import { stepType, type StepType } from "@shelftrail/domain/api/templates";
import { LIMITS } from "@shelftrail/domain/limits";
import { useFieldArray, useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Card, Chip, Column, FieldFrame, Row, SectionTitle } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import ExampleList from "./ExampleList";
import { exampleTemplate, type Example } from "./examples";
import StepEditor from "./StepEditor";
import { STEP_ICONS } from "./stepIcons";
import { newStepId, typedStep, type TemplateForm } from "./useTemplateForm";

interface Props {
  form: TemplateForm;
  /** The place of the step whose fields show. */
  opened: number | undefined;
  setOpened(index: number | undefined): void;
}

export default function StepList({ form, opened, setOpened }: Props) {
  const t = useTexts("templates");
  const { control } = form;
  const { fields, append, insert, replace, swap, remove } = useFieldArray({
    control,
    name: "steps",
    keyName: "key",
  });
  const { errors } = useFormState({ control, name: "steps" });
  const full = fields.length >= LIMITS.stepsPerTemplate;

  function add(type: StepType) {
    setOpened(fields.length);
    append(typedStep({ id: newStepId(), label: "", type, required: false }), {
      focusName: `steps.${fields.length}.label`,
    });
  }

  function duplicate(index: number) {
    setOpened(index + 1);
    insert(
      index + 1,
      { ...form.getValues(`steps.${index}`), id: newStepId() },
      { focusName: `steps.${index + 1}.label` },
    );
  }

  function startFrom(example: Example) {
    const { name, steps } = exampleTemplate(example);
    if (!form.getValues("name")) form.setValue("name", name, { shouldValidate: true });
    replace(steps.map(typedStep));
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
          full={full}
          onDuplicate={() => duplicate(index)}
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
      {fields.length === 0 && <ExampleList title={t("fromExample")} onPick={startFrom} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  adder: { borderStyle: "dashed" },
});
