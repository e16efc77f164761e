import { attention, type Attention } from "@shelftrail/domain/api/users";
import { StyleSheet } from "react-native";
import { Chip, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";

const ICONS = { photo: "camera-account", badge: "badge-account-alert-outline" } as const;

interface Props {
  waiting?: Record<Attention, number>;
  chosen: string | undefined;
  onChoose(kind: Attention | undefined): void;
}

/** What waits for the office. Each one narrows the list to the people concerned. */
export default function Chores({ waiting, chosen, onChoose }: Props) {
  const t = useTexts("team");
  const chores = attention.options.filter((kind) => waiting?.[kind] || chosen === kind);
  if (chores.length === 0) return null;
  return (
    <Row wrap gap={4} lineGap={0} style={styles.chips}>
      {chores.map((kind) => (
        <Chip
          key={kind}
          icon={ICONS[kind]}
          label={t(`counts.${kind}`, { count: waiting?.[kind] ?? 0 })}
          selected={chosen === kind}
          onPress={() => onChoose(chosen === kind ? undefined : kind)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: -spacing.xs } });
