import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, Card, Column } from "../../../components";
import { shadows, spacing, type Tone } from "../../../constants/theme";
import type { ShownStore } from "../../../services/outbox/format";

interface Props extends PropsWithChildren {
  label: string;
  tone: Tone;
  store: ShownStore;
  facts: ReactNode;
}

/** The card at the top of Today: the one store that matters now, and what to do about it. */
export default function LeadCard({ label, tone, store, facts, children }: Props) {
  return (
    <Card tone={tone} gap={spacing.sm} style={styles.card}>
      <Column gap={2}>
        <AppText variant="small" bold tone={tone}>
          {label}
        </AppText>
        <AppText variant="heading" role="heading" aria-level={2} numberOfLines={3}>
          {store.name}
        </AppText>
        {store.address ? (
          <AppText variant="small" muted>
            {store.address}
          </AppText>
        ) : null}
      </Column>
      <Column gap={3}>{facts}</Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { boxShadow: shadows.raised } });
