import { useNavigation } from "@react-navigation/native";
import { addDays } from "@shelftrail/domain/rules/dates";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Note, Row } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import { useUnplanned } from "../Brands/useUnplanned";

const BRANDS_NAMED = 3;

interface Props {
  from: string;
  leaverNote: ReactNode;
  waiting: number;
  onPlace(): void;
}

/** Work that nobody has: repeating days and stops without a promoter, and contracted tasks without a stop. */
export default function WeekNeeds({ from, leaverNote, waiting, onPlace }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const navigation = useNavigation();
  const days = { from, to: addDays(from, 6) };
  const { missing, brands } = useUnplanned(days);
  if (!leaverNote && waiting + missing === 0) return null;

  const lacking = brands.filter(({ brand }) => brand);
  const named = lacking
    .slice(0, BRANDS_NAMED)
    .map((one) => `${one.brand} ${format.number(one.missing)}`);
  const which = [...named, ...(lacking.length > BRANDS_NAMED ? ["…"] : [])].join(", ");
  return (
    <Row wrap top>
      {leaverNote && <View style={styles.note}>{leaverNote}</View>}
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
