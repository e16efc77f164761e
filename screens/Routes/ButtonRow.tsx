import { StyleSheet } from "react-native";
import { Button, Row } from "../../components";
import { useHasLargeText } from "../../hooks";
import type { Actions } from "../../types/ui";
import { offered } from "../../utils/actions";

/** Outlined buttons that share the width: as many to a line as fit, or `inPairs`. */
export default function ButtonRow({ actions, inPairs }: { actions: Actions; inPairs?: boolean }) {
  const largeText = useHasLargeText();
  const style = [styles.button, inPairs && !largeText && styles.half];
  return (
    <Row wrap>
      {offered(actions).map((action) => (
        <Button key={action.label} {...action} variant="outlined" compact style={style} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "stretch", flexGrow: 1 },
  half: { width: "45%" },
});
