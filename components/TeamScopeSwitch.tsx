import { StyleSheet } from "react-native";
import { useIsWide, useTexts } from "../hooks";
import type { useTeamScope } from "../hooks/useTeamScope";
import { SegmentedField } from ".";

interface Props {
  scope: ReturnType<typeof useTeamScope>;
  onChange(team: "mine" | "all"): void;
}

export default function TeamScopeSwitch({ scope, onChange }: Props) {
  const t = useTexts("reports");
  const wide = useIsWide();
  if (!scope.hasTeam) return null;
  return (
    <SegmentedField
      hideLabel
      label={t("scope.label")}
      options={(["mine", "all"] as const).map((value) => ({ value, label: t(`scope.${value}`) }))}
      value={scope.supervisorId ? "mine" : "all"}
      onChange={onChange}
      style={wide ? styles.wide : styles.full}
    />
  );
}

const styles = StyleSheet.create({ wide: { width: 260 }, full: { width: "100%" } });
