import type { Decision, TaskedVisit } from "@shelftrail/domain/api/visits";
import { ListGroup, ListRow } from "../../components";
import { useFormat, useTexts } from "../../hooks";

export default function VisitDecisions({ visit: { decisions, tasks } }: { visit: TaskedVisit }) {
  const t = useTexts("reports");
  const format = useFormat();
  if (decisions.length === 0) return null;

  function subjectOf({ kind, templateId, minutes }: Decision) {
    if (kind !== "minutes") return tasks.find((task) => task.templateId === templateId)?.name;
    return typeof minutes === "number" ? format.duration(minutes) : t("decided.byPhone");
  }

  return (
    <ListGroup title={t("decided.title")}>
      {decisions.map((decision, index) => (
        <ListRow
          key={index}
          title={[t(`decided.${decision.kind}`), subjectOf(decision)].filter(Boolean).join(": ")}
          subtitle={format.dateTime(decision.at)}
          detail={decision.note}
        />
      ))}
    </ListGroup>
  );
}
