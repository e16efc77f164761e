import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Button, Row } from "../../../components";
import { sharedStyles } from "../../../constants/styles";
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
    <Row>
      <Button
        compact
        variant="outlined"
        label={t(asksPresence ? "products.restThere" : "products.restNotFound")}
        disabled={justShown || !offersTheRest}
        onPress={onTheRest}
        style={sharedStyles.fill}
      />
      <Button label={t("common:done")} disabled={justShown} onPress={navigation.goBack} />
    </Row>
  );
}

export default memo(ShelfActions);
