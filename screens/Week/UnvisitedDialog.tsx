import { useNavigation } from "@react-navigation/native";
import { PROPOSAL_LIMITS } from "@shelftrail/domain/api/proposals";
import { listUnvisitedStores } from "@shelftrail/domain/api/week";
import { addDays } from "@shelftrail/domain/rules/dates";
import { StyleSheet, View } from "react-native";
import { ContextCard, Dialog, PagedList } from "../../components";
import { TrailMap } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useFormat, useIsWide, usePagedQuery, useTexts, useToday } from "../../hooks";

interface Props {
  from: string;
  count: number;
  onClose(): void;
}

export default function UnvisitedDialog({ from, count, onClose }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const navigation = useNavigation();
  const wide = useIsWide();
  const query = usePagedQuery(listUnvisitedStores, { query: { from } });
  const to = addDays(from, 6);
  const plannable = to >= useToday() && count <= PROPOSAL_LIMITS.stores;

  function plan() {
    onClose();
    navigation.navigate("TeamPlannerScreen", plannable ? { unvisited: from } : {});
  }

  return (
    <Dialog
      large
      title={t("unvisited.title")}
      message={format.dayRange(from, to)}
      onClose={onClose}
      action={{ label: t(plannable ? "unvisited.planThese" : "unvisited.plan"), onPress: plan }}
      secondAction={false}
    >
      <View style={styles.split}>
        <PagedList
          query={query}
          keyOf={({ id }) => id}
          empty={{ icon: "check-circle-outline", tone: "success", title: t("unvisited.none") }}
          renderCard={({ name, address, chain }) => (
            <ContextCard
              title={name}
              detail={address}
              note={name.includes(chain ?? "") ? null : chain}
            />
          )}
        />
        {wide && (
          <TrailMap
            fills
            label={t("unvisited.map")}
            style={sharedStyles.fill}
            stores={query.items}
            fitKey={String(query.items.length)}
          />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ split: { flex: 1, flexDirection: "row", gap: spacing.md } });
