import type { ScreenProps } from "../../types/navigation";
import TaskPage from "./visit/TaskPage";
import VisitView from "./visit/VisitView";

export default function TaskScreen({ route }: ScreenProps<"TaskScreen">) {
  const { visitId, templateId, missing } = route.params;
  return (
    <VisitView
      visitId={visitId}
      page={(stop) => {
        const template = stop.templates.find(({ id }) => id === templateId);
        return template && <TaskPage key={templateId} {...{ stop, template, missing }} />;
      }}
    />
  );
}
