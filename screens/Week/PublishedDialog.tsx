import { useNavigation } from "@react-navigation/native";
import type { ResponseOf } from "@shelftrail/domain/api/endpoint";
import type { publishWeek } from "@shelftrail/domain/api/week";
import { ListGroup, ListRow, Note, ResultDialog } from "../../components";
import { useFormat, useTexts } from "../../hooks";

const REFUSALS_SHOWN = 30;

interface Props {
  result: ResponseOf<typeof publishWeek>;
  onClose(): void;
}

export default function PublishedDialog({ result, onClose }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const navigation = useNavigation();
  const { published, promoters, pinsToConfirm, refused } = result;
  const complete = refused.length === 0;

  function open(routeId: string) {
    onClose();
    navigation.navigate("RoutePlannerScreen", { routeId });
  }

  return (
    <ResultDialog
      tone={complete ? "success" : "warning"}
      title={complete ? t("publish.done") : t("publish.refused", { count: refused.length })}
      totals={[
        { label: t("publish.routes"), value: format.number(published) },
        { label: t("publish.promoters"), value: format.number(promoters) },
      ]}
      onClose={onClose}
    >
      {pinsToConfirm > 0 && (
        <Note
          tone="waiting"
          icon="map-marker-question-outline"
          message={t("publish.pins", { count: pinsToConfirm })}
        />
      )}
      {!complete && (
        <ListGroup>
          {refused.slice(0, REFUSALS_SHOWN).map(({ routeId, promoterName, date, message }) => (
            <ListRow
              key={routeId}
              title={`${promoterName} · ${format.day(date)}`}
              detail={message}
              onPress={() => open(routeId)}
            />
          ))}
        </ListGroup>
      )}
    </ResultDialog>
  );
}
