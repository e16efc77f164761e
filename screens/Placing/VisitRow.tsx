import type { VisitToPlace } from "@shelftrail/domain/api/placements";
import { removeStop } from "@shelftrail/domain/api/routes";
import { StyleSheet, View } from "react-native";
import { AppText, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useApiMutation, useConfirm, useFormat, useTexts } from "../../hooks";
import StoreWords from "../Routes/StoreWords";
import TakerField from "./TakerField";
import type { Placing } from "./usePlacing";

export default function VisitRow({ visit, placing }: { visit: VisitToPlace; placing: Placing }) {
  const t = useTexts("routes");
  const format = useFormat();
  const confirm = useConfirm();
  const removal = useApiMutation(removeStop, { success: t("place.dropped") });
  const { id, storeName, storeAddress, promoterName, date, plannedMin, status } = visit;
  const { heldBack } = placing.outcomeOf(id);

  async function drop() {
    const question = {
      title: t("place.dropQuestion", { name: storeName }),
      message: t("place.dropHint"),
    };
    if (await confirm({ ...question, confirmLabel: t("place.drop"), danger: true }))
      removal.mutate({ params: { id } });
  }

  return (
    <Row wrap top style={styles.row}>
      <View style={styles.half}>
        <StoreWords name={storeName} address={storeAddress}>
          <AppText variant="caption" muted>
            {[promoterName, format.nearDay(date, "short"), format.duration(plannedMin)].join(" · ")}
          </AppText>
        </StoreWords>
      </View>
      <TakerField
        hideLabel
        placing={placing}
        visitId={id}
        store={storeName}
        style={styles.half}
        otherwise={[
          {
            label: t(heldBack ? "place.suggest" : "place.holdBack"),
            onPress: () => placing.choose(id, heldBack ? undefined : null),
          },
          status === "pending" && { label: t("place.drop"), danger: true, onPress: drop },
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm },
  half: { flexBasis: 200, flexGrow: 1 },
});
