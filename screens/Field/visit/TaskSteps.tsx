import { shownSteps } from "@shelftrail/domain/rules/steps";
import { useMemo } from "react";
import { View } from "react-native";
import { Column } from "../../../components";
import { spacing } from "../../../constants/theme";
import type { ShownTemplate } from "../../../services/outbox/format";
import { valueOf, type Stop } from "../../../services/outbox/stop";
import ProductsStep from "../products/ProductsStep";
import VisitStep from "./VisitStep";

interface Props {
  stop: Stop;
  template: ShownTemplate;
  /** Once open steps have stopped a check-out. */
  blocking: boolean;
  /** Is given each step's view, by its id. */
  stepViews: Map<string, View | null>;
}

/** The steps of one task that its answers so far call for. */
export default function TaskSteps({ stop, template, blocking, stepViews }: Props) {
  const { visit, held, store, templates } = stop;
  // The same from one answer to the next, so that only the answered step is drawn again.
  const basis = useMemo(() => ({ held, store, templates }), [held, store, templates]);
  const templateId = template.id;
  const given = (stepId: string) => valueOf(visit, { templateId, stepId });

  return (
    <Column gap={spacing.sm}>
      {shownSteps(template.steps, given).map((step) => (
        <View key={step.id} collapsable={false} ref={(view) => void stepViews.set(step.id, view)}>
          {step.type === "products" ? (
            <ProductsStep {...{ stop, templateId, step, blocking }} />
          ) : (
            <VisitStep stop={basis} value={given(step.id)} {...{ templateId, step, blocking }} />
          )}
        </View>
      ))}
    </Column>
  );
}
