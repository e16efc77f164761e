import { StyleSheet } from "react-native";
import { Button, Note } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { stopsNotIn, type PlanForm } from "./planForm";
import { storesInWords } from "./storeNames";
import type { PlanEditor } from "./usePlanForm";

const namesOnlyIn = (form: PlanForm, other: PlanForm) =>
  storesInWords(stopsNotIn(form, other).map(({ store }) => store));

export default function ClashNote({ editor: { clash, edited, discard } }: { editor: PlanEditor }) {
  const t = useTexts("routes");
  if (!clash) return null;
  if (clash.kind === "deleted")
    return <Note tone="error" title={t("clash.deleted")} message={t("clash.saveAnew")} />;

  const added = clash.kind === "changed" && namesOnlyIn(clash.now, clash.was);
  const removed = clash.kind === "changed" && namesOnlyIn(clash.was, clash.now);
  const kept = clash.kind === "worked" ? "clash.othersKept" : "clash.kept";
  const sentences = [
    clash.kind === "worked" && t("clash.stays"),
    added && t("clash.added", { names: added }),
    removed && t("clash.removed", { names: removed }),
    t(edited ? kept : "clash.latest"),
  ];
  return (
    <Note
      tone="error"
      title={t(`clash.${clash.kind}`)}
      message={sentences.filter(Boolean).join("\n")}
    >
      {edited && (
        <Button
          compact
          danger
          variant="text"
          label={t("clash.discard")}
          onPress={discard}
          style={styles.below}
        />
      )}
    </Note>
  );
}

// Beside so many words, the button would squeeze them.
const styles = StyleSheet.create({ below: { alignSelf: "flex-end", margin: -spacing.xs } });
