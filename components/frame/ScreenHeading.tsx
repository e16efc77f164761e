import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { sizes, spacing } from "../../constants/theme";
import { useIsWide, useTexts } from "../../hooks";
import type { Action, Actions } from "../../types/ui";
import { offered } from "../../utils/actions";
import AppText from "../basics/AppText";
import Button from "../basics/Button";
import { Column, Row } from "../layout/Flow";
import ActionMenu from "../overlays/ActionMenu";

export interface HeadingProps {
  title: string;
  subtitle?: string;
  /** Beside the title, such as a status pill. */
  badge?: ReactNode;
  /** Pinned to the bottom on a phone, and beside the heading at a desk. */
  mainAction?: Action | false;
  /** Outlined buttons. Two fit across a phone. */
  actions?: Actions;
  /** Rarer actions, behind a "More actions" button. */
  menu?: Actions;
}

export default function ScreenHeading({
  title,
  subtitle,
  badge,
  mainAction,
  actions,
  menu,
}: HeadingProps) {
  const t = useTexts("common");
  const wide = useIsWide();
  const buttons = offered(actions).map((action) => (
    <Button
      key={action.label}
      {...action}
      variant="outlined"
      compact
      style={!wide && styles.shared}
    />
  ));

  return (
    <Column gap={spacing.sm}>
      <Row wrap={wide} style={wide && styles.wide}>
        <Column gap={2} style={wide ? styles.wideWords : sharedStyles.fill}>
          <Row wrap lineGap={2}>
            <AppText
              variant="heading"
              role="heading"
              aria-level={1}
              numberOfLines={3}
              style={sharedStyles.shrink}
            >
              {title}
            </AppText>
            {badge}
          </Row>
          {subtitle ? (
            <AppText variant="small" muted>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {wide && buttons}
        {wide && mainAction && <Button {...mainAction} compact style={styles.main} />}
        {offered(menu).length > 0 && (
          <View style={!wide && styles.tucked}>
            <ActionMenu label={t("moreActions")} actions={menu} />
          </View>
        )}
      </Row>
      {!wide && buttons.length > 0 && <Row wrap>{buttons}</Row>}
    </Column>
  );
}

const styles = StyleSheet.create({
  wide: { alignContent: "center", minHeight: sizes.control },
  wideWords: { flexBasis: 200, flexGrow: 1 },
  // Under the top bar's menu, and no taller than the title, which so sits alike on every screen.
  tucked: { marginRight: -spacing.md, marginVertical: -spacing.sm },
  shared: { flexGrow: 1 },
  main: { minWidth: 150 },
});
