import { useNavigation } from "@react-navigation/native";
import type { ProductCounts } from "@shelftrail/domain/rules/observations";
import { isComplete, taskOf } from "@shelftrail/domain/rules/tasks";
import { AppText, Icon, ListGroup, ListRow } from "../../../components";
import { useTexts } from "../../../hooks";
import type { ShownTemplate } from "../../../services/outbox/format";
import { progressOf, type Stop } from "../../../services/outbox/stop";

const MARKS = {
  untouched: { name: "circle-outline", tone: "neutral" },
  begun: { name: "circle-half-full", tone: "info" },
  complete: { name: "check-circle", tone: "success" },
  notDone: { name: "cancel", tone: "warning" },
} as const;

/** The tasks of a visit that has several. Each opens on a page of its own. */
export default function TaskList({ stop, counts }: { stop: Stop; counts: ProductCounts }) {
  const t = useTexts("field");
  const navigation = useNavigation();
  const { visit } = stop;

  function renderTask(template: ShownTemplate) {
    const { id: templateId, name, brand } = template;
    const { outcome, reason } = taskOf(visit, template);
    const { answered, total, missing } = progressOf({ visit, templates: [template] }, counts);
    const worked = isComplete(visit, template, counts) ? "complete" : "begun";
    const state = outcome === "not_done" ? "notDone" : answered > 0 ? worked : "untouched";
    return (
      <ListRow
        key={templateId}
        title={name}
        subtitle={brand}
        leading={<Icon size={26} {...MARKS[state]} />}
        onPress={() => navigation.navigate("TaskScreen", { visitId: visit.id, templateId })}
      >
        {state === "notDone" ? (
          <AppText variant="small" tone="warning">
            {t("task.notDone", { reason })}
          </AppText>
        ) : (
          <AppText variant="small" muted>
            {t("visit.answered", { answered, total })}
            {missing > 0 && (
              <AppText variant="small" bold tone="waiting">
                {`\n${t("visit.requiredLeft", { count: missing })}`}
              </AppText>
            )}
          </AppText>
        )}
      </ListRow>
    );
  }

  return <ListGroup title={t("visit.tasks")}>{stop.templates.map(renderTask)}</ListGroup>;
}
