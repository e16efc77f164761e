import type { ReactNode } from "react";
import AppText from "../basics/AppText";
import { Row, Words } from "./Flow";

interface Props {
  title: string;
  hint?: string;
  trailing?: ReactNode;
}

export default function SectionTitle({ title, hint, trailing }: Props) {
  return (
    <Row wrap lineGap={4}>
      <Words least={90}>
        <AppText variant="title" role="heading" aria-level={2}>
          {title}
        </AppText>
        {hint ? (
          <AppText variant="small" muted>
            {hint}
          </AppText>
        ) : null}
      </Words>
      {trailing}
    </Row>
  );
}
