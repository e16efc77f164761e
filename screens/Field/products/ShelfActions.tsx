import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Button, Row } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useTexts } from "../../../hooks";
import { useJustShown } from "../doubleTap";

interface Props {
  asksPresence: boolean;
  /** False while nothing is left, or a search hides some of what is. */
  offersTheRest: boolean;
  onTheRest(): unknown;
}

function ShelfActions({ asksPresence, offersTheRest, onTheRest }: Props) {
  const t = useTexts("field");
  const navigation = useNavigation();
  const justShown = useJustShown();
  return (
    <Row wrap lineGap={spacing.xs}>
      <Button
        compact
        variant="outlined"
        label={t(asksPresence ? "products.restThere" : "products.restNotFound")}
        disabled={justShown || !offersTheRest}
        onPress={onTheRest}
        style={styles.rest}
      />
      <Button
        label={t("common:done")}
        disabled={justShown}
        onPress={navigation.goBack}
        style={styles.done}
      />
    </Row>
  );
}

export default memo(ShelfActions);

const styles = StyleSheet.create({ rest: { flexGrow: 9 }, done: { flexGrow: 1 } });
