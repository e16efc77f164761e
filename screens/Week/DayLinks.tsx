import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button, ListGroup, ListRow } from "../../components";
import { useFormat, useTexts } from "../../hooks";

const SHOWN_AT_ONCE = 30;

interface Props {
  title?: string;
  days: { routeId: string; promoterName: string; date: string; message: string }[];
  onLeave(): void;
}

/** Days that need a look after an action on the whole week. Each opens in the planner. */
export default function DayLinks({ title, days, onLeave }: Props) {
  const t = useTexts("common");
  const format = useFormat();
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  if (days.length === 0) return null;

  function open(routeId: string) {
    onLeave();
    navigation.navigate("RoutePlannerScreen", { routeId });
  }

  return (
    <ListGroup title={title}>
      {days.slice(0, shown).map(({ routeId, promoterName, date, message }) => (
        <ListRow
          key={routeId}
          title={`${promoterName} · ${format.day(date)}`}
          detail={message}
          onPress={() => open(routeId)}
        />
      ))}
      {days.length > shown && (
        <Button
          variant="text"
          label={t("list.more")}
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      )}
    </ListGroup>
  );
}
