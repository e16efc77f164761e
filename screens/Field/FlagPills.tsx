import type { VisitFlag } from "@shelftrail/domain/api/visits";
import { StyleSheet } from "react-native";
import { ExceptionPill, Row } from "../../components";
import { spacing } from "../../constants/theme";

/** What the office was told about a visit, beyond its status. */
export default function FlagPills({ flags }: { flags: VisitFlag[] }) {
  const remarks = flags.filter((flag) => flag !== "skipped");
  if (remarks.length === 0) return null;
  return (
    <Row wrap gap={spacing.xs} style={styles.pills}>
      {remarks.map((flag) => (
        <ExceptionPill key={flag} kind={flag} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pills: { paddingTop: 4 } });
