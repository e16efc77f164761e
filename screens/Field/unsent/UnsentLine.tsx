import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, Column, Pill, Row, Words } from "../../../components";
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
        <Row fill wrap lineGap={4}>
          <Words gap={0}>
            <AppText variant="small" bold numberOfLines={2}>
              {title}
            </AppText>
            {detail ? (
              <AppText variant="small" muted numberOfLines={2}>
                {detail}
              </AppText>
            ) : null}
          </Words>
          <Pill label={t(`unsent.state.${state}`)} tone={tone} soft={tone === "waiting"} />
        </Row>
      </Row>
      {cause ? (
        <Row wrap lineGap={0}>
          <Words>
            <AppText variant="small" tone={tone}>
              {cause}
            </AppText>
          </Words>
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
