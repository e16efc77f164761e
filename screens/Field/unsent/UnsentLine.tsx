import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, Column, Pill, Row } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useTexts } from "../../../hooks";

const TONES = {
  waiting: "waiting",
  typed: "waiting",
  flagged: "warning",
  refused: "error",
} as const;

interface Props extends PropsWithChildren {
  leading: ReactNode;
  title: string;
  detail?: string;
  state: keyof typeof TONES;
  /** Why it is still here. The children are what can be done about that. */
  cause?: string;
}

export default function UnsentLine({ leading, title, detail, state, cause, children }: Props) {
  const t = useTexts("field");
  const tone = TONES[state];
  return (
    <Column gap={spacing.xs} style={styles.line}>
      <Row>
        {leading}
        <Column fill gap={0}>
          <AppText variant="small" bold numberOfLines={2}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="small" muted numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
        </Column>
        <Pill label={t(`unsent.state.${state}`)} tone={tone} soft={tone === "waiting"} />
      </Row>
      {cause ? (
        <Row>
          <AppText variant="small" tone={tone} style={styles.cause}>
            {cause}
          </AppText>
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  cause: { flex: 1 },
});
