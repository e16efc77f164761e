import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { sharedStyles } from "../../constants/styles";
import { colors, sizes, spacing } from "../../constants/theme";
import type { IconName } from "../../types/ui";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import Touchable from "../basics/Touchable";
import { Column, Row, Words } from "./Flow";

interface Props extends PropsWithChildren {
  title: string;
  /** What tells rows of the same title apart, such as a store's address. */
  subtitle?: string | null;
  detail?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** In place of the chevron. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): unknown;
  danger?: boolean;
}

export default function ListRow({
  title,
  subtitle,
  detail,
  icon,
  leading,
  trailing,
  onPress,
  danger,
  children,
}: Props) {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={danger ? "error" : "info"} /> : leading}
      <Row fill wrap gap={12} lineGap={4}>
        <Words gap={0}>
          <AppText tone={danger ? "error" : undefined}>{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" muted numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
          {detail ? (
            <AppText variant="small" muted>
              {detail}
            </AppText>
          ) : null}
          {children}
        </Words>
        {trailing}
      </Row>
      {onPress && (trailing ?? null) === null && <Icon name="chevron-right" tone="neutral" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} hoverColor={colors.hover} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A card of rows with a line between them. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <Column gap={6}>
      {title ? (
        <AppText variant="small" bold muted role="heading" aria-level={2}>
          {title}
        </AppText>
      ) : null}
      <View style={[sharedStyles.card, styles.group]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider style={styles.line} />}
              {row}
            </Fragment>
          ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    minHeight: sizes.bar,
    outlineOffset: -2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  group: { overflow: "hidden" },
  line: { backgroundColor: colors.faintLine, height: 1 },
});
