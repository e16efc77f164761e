import { getTraffic } from "@shelftrail/domain/api/traffic";
import { travelMode } from "@shelftrail/domain/api/users";
import { useState } from "react";
import { AppText, Button, Card, Row } from "../../components";
import { useApiQuery, useFormat, useTexts } from "../../hooks";
import TrafficDialog from "./TrafficDialog";

/** Shows only where a road map is loaded. */
export default function TrafficCard() {
  const t = useTexts("proposals");
  const format = useFormat();
  const traffic = useApiQuery(getTraffic).data;
  const [editing, setEditing] = useState(false);
  if (!traffic?.mapLoaded) return null;

  return (
    <Card title={t("traffic.title")}>
      <AppText variant="small" muted>
        {t("traffic.hint")} {t("traffic.speedsHint")}
      </AppText>
      {travelMode.options.map((mode) => (
        <Row key={mode} spread>
          <AppText>{t(`common:travelMode.${mode}`)}</AppText>
          <AppText bold>× {format.number(traffic[mode])}</AppText>
        </Row>
      ))}
      <Button label={t("traffic.change")} variant="outlined" onPress={() => setEditing(true)} />
      {editing && <TrafficDialog traffic={traffic} onClose={() => setEditing(false)} />}
    </Card>
  );
}
