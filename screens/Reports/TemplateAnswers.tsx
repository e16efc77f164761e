import type { VisitDetail } from "@shelftrail/domain/api/history";
import type { Template } from "@shelftrail/domain/api/templates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { isAnswered, shownSteps } from "@shelftrail/domain/rules/steps";
import { Button, Card, Row, SectionTitle } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import AnswerLine from "./AnswerLine";
import type { Deciding } from "./DecisionDialog";
import ObservedProducts from "./ObservedProducts";
import OutcomePill from "./OutcomePill";
import ReasonNote from "./ReasonNote";
import { useViewedPhotos } from "./useViewedPhotos";

interface Props {
  template: Template;
  visit: VisitDetail;
  onDecide(deciding: Deciding): void;
}

/** A task's outcome and its steps with their answers, then any answers to steps that this version no longer has. */
export default function TemplateAnswers({ template, visit, onDecide }: Props) {
  const t = useTexts("reports");
  const isOwn = ({ templateId }: { templateId: string }) => templateId === template.id;
  const task = visit.tasks.find(isOwn);
  const answers = visit.answers.filter(isOwn);
  const photos = useViewedPhotos(visit, onDecide).filter(isOwn);
  const answerTo = (id: string) => answers.find(({ stepId }) => stepId === id);
  const steps = shownSteps(template.steps, (id) => answerTo(id)?.value);
  const labels = new Map(steps.map(({ id, label }) => [id, label]));
  for (const { stepId, label, value } of answers) if (value !== null) labels.set(stepId, label);
  const products = groupBy(visit.products.filter(isOwn), ({ stepId }) => stepId);
  for (const id of products.keys()) labels.set(id, labels.get(id) ?? t("export.products"));
  const count = answers.filter(({ value }) => isAnswered(value)).length + products.size;
  const kind = task?.outcome === "voided" ? "restore" : task?.outcome === "done" && "void";

  return (
    <Card gap={spacing.sm}>
      <SectionTitle
        title={template.name}
        hint={[template.brand, t("visit.answered", { count, total: labels.size })]
          .filter(Boolean)
          .join(" · ")}
        trailing={task && <OutcomePill soft outcome={task.outcome} />}
      />
      {task && <ReasonNote {...task} />}
      {[...labels].map(([id, label]) =>
        products.has(id) ? (
          <ObservedProducts key={id} label={label} products={products.get(id) ?? []} />
        ) : (
          <AnswerLine
            key={id}
            label={label}
            answer={answerTo(id)}
            photos={photos.filter(({ stepId }) => stepId === id)}
          />
        ),
      )}
      {kind && (
        <Row>
          <Button
            compact
            variant="text"
            icon={kind === "void" ? "cancel" : "restore"}
            label={t(`decide.${kind}`)}
            spokenLabel={`${t(`decide.${kind}`)}: ${template.name}`}
            onPress={() => onDecide({ kind, templateId: template.id })}
          />
        </Row>
      )}
    </Card>
  );
}
