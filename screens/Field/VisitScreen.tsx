import type { ScreenProps } from "../../types/navigation";
import VisitView from "./visit/VisitView";

export default function VisitScreen({ route }: ScreenProps<"VisitScreen">) {
  return <VisitView visitId={route.params.visitId} />;
}
