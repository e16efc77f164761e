import { useNavigation } from "@react-navigation/native";
import { getCoverageTotals } from "@shelftrail/domain/api/coverage";
import { addDays } from "@shelftrail/domain/rules/dates";
import { StyleSheet, View } from "react-native";
import { Note, Row } from "../../components";
import { useApiQuery, useFormat, useTexts } from "../../hooks";

const BRANDS_NAMED = 3;

interface Props {
  from: string;
  waiting: number;
  onPlace(): void;
}

/** Work that nobody has: stops without a promoter, and contracted tasks without a stop. */
export default function WeekNeeds({ from, waiting, onPlace }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const navigation = useNavigation();
  const days = { from, to: addDays(from, 6) };
  const { missing = 0, brands = [] } = useApiQuery(getCoverageTotals, { query: days }).data ?? {};
  if (waiting + missing === 0) return null;

  const lacking = brands
    .filter((one) => one.brand && one.missing > 0)
    .sort((a, b) => b.missing - a.missing);
  const named = lacking
    .slice(0, BRANDS_NAMED)
    .map((one) => `${one.brand} ${format.number(one.missing)}`);
  const which = [...named, ...(lacking.length > BRANDS_NAMED ? ["…"] : [])].join(", ");
  return (
    <Row wrap top>
      {waiting > 0 && (
        <View style={styles.note}>
          <Note
            tone="warning"
            icon="account-alert-outline"
            message={t("needs.waiting", { count: waiting })}
            action={{ label: t("needs.place"), onPress: onPlace }}
          />
        </View>
      )}
      {missing > 0 && (
        <View style={styles.note}>
          <Note
            tone="warning"
            icon="file-document-alert-outline"
            message={t("needs.uncovered", { count: missing }) + (which && ` (${which})`)}
            action={{
              label: t("needs.plan"),
              onPress: () => navigation.navigate("TeamPlannerScreen", { contracts: true, ...days }),
            }}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ note: { flexBasis: 300, flexGrow: 1 } });
