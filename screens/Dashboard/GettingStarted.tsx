import { useNavigation } from "@react-navigation/native";
import type { Dashboard } from "@shelftrail/domain/api/dashboard";
import type { ImportKind } from "@shelftrail/domain/api/imports";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, Column, IconDisc, Meter, Pill, Row } from "../../components";
import { colors, spacing } from "../../constants/theme";
import { useSession, useTexts } from "../../hooks";

const STEPS = [
  { key: "stores", icon: "storefront-outline", screen: "StoreEditorScreen" },
  { key: "templates", icon: "clipboard-check-outline", screen: "TemplateEditorScreen" },
  { key: "promoters", icon: "account-plus-outline", screen: "InviteScreen" },
  { key: "routes", icon: "map-marker-path", screen: "RoutePlannerScreen" },
] as const;

const SHEETS: Partial<Record<keyof Dashboard["setup"], ImportKind>> = {
  stores: "stores",
  promoters: "team",
};

export default function GettingStarted({ setup }: Pick<Dashboard, "setup">) {
  const t = useTexts("reports");
  const sheetText = useTexts("imports");
  const navigation = useNavigation();
  const isAdmin = useSession().user.role === "admin";
  const left = STEPS.filter(({ key }) => !setup[key]);
  const done = STEPS.length - left.length;

  return (
    <Card>
      <Column gap={2}>
        <AppText variant="heading" role="heading" aria-level={2}>
          {t("start.title")}
        </AppText>
        <AppText variant="small" muted>
          {t("start.message")}
        </AppText>
      </Column>
      <Meter
        thin
        tone="success"
        label={t("start.progress", { count: done })}
        value={done / STEPS.length}
      />
      {STEPS.map((step, index) => {
        const { key, icon, screen } = step;
        const allowed = isAdmin || key !== "promoters";
        const kind = SHEETS[key];
        return (
          <Row key={key} wrap style={index > 0 && styles.later}>
            <Row gap={12} style={styles.words}>
              <IconDisc name={setup[key] ? "check" : icon} tone={setup[key] ? "success" : "info"} />
              <Column fill gap={0}>
                <AppText variant="title">{t(`start.${key}.title`)}</AppText>
                <AppText variant="small" muted>
                  {t(allowed ? `start.${key}.hint` : "start.askAdmin")}
                </AppText>
              </Column>
              {setup[key] && <Pill soft tone="success" label={t("start.done")} />}
            </Row>
            {!setup[key] && allowed && kind && (
              <Button
                compact
                variant="outlined"
                label={sheetText(`${kind}.title`)}
                onPress={() => navigation.navigate("SheetImportScreen", { kind })}
                style={styles.button}
              />
            )}
            {!setup[key] && allowed && (
              <Button
                compact
                variant={step === left[0] ? "filled" : "outlined"}
                label={t(`start.${key}.action`)}
                onPress={() => navigation.navigate(screen)}
                style={styles.button}
              />
            )}
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  later: { borderColor: colors.faintLine, borderTopWidth: 1, paddingTop: spacing.md },
  words: { flexBasis: 280, flexGrow: 1000, flexShrink: 1 },
  button: { flexGrow: 1, minWidth: 170 },
});
