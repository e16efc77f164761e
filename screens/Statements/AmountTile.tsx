import { StyleSheet, View } from "react-native";
import { StatTile } from "../../components";
import { useTexts } from "../../hooks";

/** Wide enough for millions, so on a phone it takes a line of its own. */
export default function AmountTile({ value, hint }: { value: string; hint?: string }) {
  return (
    <View style={styles.wide}>
      <StatTile compact label={useTexts("statements")("amount")} value={value} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { alignSelf: "stretch", flexDirection: "row", flexGrow: 1, width: 200 },
});
