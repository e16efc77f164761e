import type { ReactNode } from "react";
import AppText from "../basics/AppText";
import { Column, Row } from "./Flow";

interface Props {
  title: string;
  hint?: string;
  trailing?: ReactNode;
}

export default function SectionTitle({ title, hint, trailing }: Props) {
  return (
    <Row>
      <Column fill gap={2}>
        <AppText variant="title" role="heading" aria-level={2}>
          {title}
        </AppText>
        {hint ? (
          <AppText variant="small" muted>
            {hint}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
