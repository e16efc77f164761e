import { Awaited, Screen } from "../../components";
import type { QueryState } from "../../components/feedback/QueryView";
import { useTexts } from "../../hooks";

interface Props {
  query: QueryState<unknown>;
  onStartOver(): void;
}

/** The team planner while it loads. A proposal that cannot be read must not be a dead end. */
export default function Unloaded({ query, onStartOver }: Props) {
  const t = useTexts("proposals");
  return (
    <Screen
      title={t("common:sections.teamPlanner")}
      actions={[Boolean(query.error) && { label: t("new"), icon: "plus", onPress: onStartOver }]}
    >
      <Awaited query={query} />
    </Screen>
  );
}
