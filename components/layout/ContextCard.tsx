import type { PropsWithChildren, ReactNode } from "react";
import { spacing } from "../../constants/theme";
import type { IconName } from "../../types/ui";
import AppText from "../basics/AppText";
import IconDisc from "../basics/IconDisc";
import Card from "./Card";
import { Row, Words } from "./Flow";

interface Props extends PropsWithChildren {
  title: string;
  detail?: string | null;
  note?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Says what a screen is about: the store of a visit, the person of a page. */
export default function ContextCard({
  title,
  detail,
  note,
  icon,
  leading,
  trailing,
  children,
}: Props) {
  return (
    <Card gap={spacing.sm}>
      <Row gap={12}>
        {icon ? <IconDisc name={icon} /> : leading}
        <Row fill wrap gap={12} lineGap={4}>
          <Words>
            <AppText variant="title">{title}</AppText>
            {detail ? <AppText variant="small">{detail}</AppText> : null}
            {note ? (
              <AppText variant="small" muted>
                {note}
              </AppText>
            ) : null}
          </Words>
          {trailing}
        </Row>
      </Row>
      {children}
    </Card>
  );
}
