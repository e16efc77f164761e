import { useNavigation } from "@react-navigation/native";
import type { Dashboard } from "@shelftrail/domain/api/dashboard";
import type { ImportKind } from "@shelftrail/domain/api/imports";
import { mondayOf } from "@shelftrail/domain/rules/dates";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  Column,
  IconDisc,
  Meter,
  Pill,
  Row,
  Words,
  type IconName,
} from "../../components";
import { colors, spacing } from "../../constants/theme";
import { useSession, useTexts, useToday } from "../../hooks";

interface Step {
  key: Exclude<keyof Dashboard["setup"], "plannedFrom">;
  icon: IconName;
  sheet?: ImportKind;
  byHand(): void;
}

/** Leads a new company to its first published week, from its own sheets or by hand. */
export default function GettingStarted({ setup }: Pick<Dashboard, "setup">) {
  const t = useTexts("reports");
  const sheetText = useTexts("imports");
  const { navigate } = useNavigation();
  const isAdmin = useSession().user.role === "admin";
  const today = useToday();
  const steps: Step[] = [
    {
      key: "stores",
      icon: "storefront-outline",
      sheet: "stores",
      byHand: () => navigate("StoreEditorScreen"),
    },
    {
      key: "promoters",
      icon: "account-plus-outline",
      sheet: "team",
      byHand: () => navigate("InviteScreen"),
    },
    {
      key: "templates",
      icon: "clipboard-check-outline",
      byHand: () => navigate("TemplateEditorScreen"),
    },
    {
      key: "plan",
      icon: "map-marker-path",
      sheet: "schedules",
      byHand: () => navigate("RoutePlannerScreen"),
    },
    {
      key: "routes",
      icon: "send-outline",
      byHand: () => navigate("WeekBoardScreen", { from: mondayOf(setup.plannedFrom ?? today) }),
    },
  ];
  const left = steps.filter(({ key }) => !setup[key]);
  const done = steps.length - left.length;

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
        label={t("start.progress", { done, all: steps.length })}
        value={done / steps.length}
      />
      {steps.map((step, index) => {
        const { key, icon, sheet, byHand } = step;
        const allowed = isAdmin || key !== "promoters";
        const offered = !setup[key] && allowed && (key !== "routes" || setup.plan);
        return (
          <Row key={key} wrap style={index > 0 && styles.later}>
            <Row gap={12} style={styles.words}>
              <IconDisc name={setup[key] ? "check" : icon} tone={setup[key] ? "success" : "info"} />
              <Row fill wrap lineGap={4}>
                <Words gap={0}>
                  <AppText variant="title">{t(`start.${key}.title`)}</AppText>
                  <AppText variant="small" muted>
                    {t(allowed ? `start.${key}.hint` : "start.askAdmin")}
                  </AppText>
                </Words>
                {setup[key] && <Pill soft tone="success" label={t("start.done")} />}
              </Row>
            </Row>
            {offered && sheet && (
              <Button
                compact
                variant="outlined"
                label={sheetText(`${sheet}.title`)}
                onPress={() => navigate("SheetImportScreen", { kind: sheet })}
                style={styles.button}
              />
            )}
            {offered && (
              <Button
                compact
                variant={step === left[0] ? "filled" : "outlined"}
                label={t(`start.${key}.action`)}
                onPress={byHand}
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
