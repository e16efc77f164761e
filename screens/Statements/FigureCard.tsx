import type { PropsWithChildren } from "react";
import { AppText, Card, Column, Row, Words } from "../../components";
import { spacing } from "../../constants/theme";

export interface Heading {
  name: string;
  detail?: string;
  /** What of its figures corrects closed months. */
  adjusted?: string;
}

/** The first cell of a statement's row. */
export function RowHeading({ name, detail, adjusted }: Heading) {
  return (
    <Column gap={0}>
      <AppText variant="small" bold numberOfLines={2}>
        {name}
      </AppText>
      {detail ? (
        <AppText variant="caption" muted numberOfLines={2}>
          {detail}
        </AppText>
      ) : null}
      {adjusted ? (
        <AppText variant="caption" tone="waiting">
          {adjusted}
        </AppText>
      ) : null}
    </Column>
  );
}

interface Props extends Heading, PropsWithChildren {
  amount?: string;
  onPress(): void;
}

/** The same row on a phone. Its children are its figures, as text. */
export default function FigureCard({ amount, onPress, children, ...heading }: Props) {
  return (
    <Card gap={spacing.xs} onPress={onPress}>
      <Row top wrap lineGap={0}>
        <Words least={150}>
          <RowHeading {...heading} />
        </Words>
        {amount ? (
          <AppText variant="small" bold>
            {amount}
          </AppText>
        ) : null}
      </Row>
      <AppText variant="small" muted>
        {children}
      </AppText>
    </Card>
  );
}
