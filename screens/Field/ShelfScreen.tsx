import { stepOf } from "../../services/outbox/stop";
import type { ScreenProps } from "../../types/navigation";
import ShelfPage from "./products/ShelfPage";
import VisitView from "./visit/VisitView";

export default function ShelfScreen({ route }: ScreenProps<"ShelfScreen">) {
  const { visitId, templateId, stepId } = route.params;
  return (
    <VisitView
      visitId={visitId}
      page={(stop) => {
        const step = stepOf(stop.templates, { templateId, stepId });
        return step?.type === "products" && <ShelfPage {...{ stop, templateId, step }} />;
      }}
    />
  );
}
