import { StyleSheet } from "react-native";
import { AppText, Column, Row } from "../../components";
import { routeColor } from "../../components/map";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useFormat } from "../../hooks";
import { WaitPill } from "../Routes/StopMarks";
import StoreWords from "../Routes/StoreWords";
import ColorDot, { DOT_PX } from "./ColorDot";
import type { StoresById, Workload } from "./types";

interface Props {
  workload: Workload;
  stores: StoresById;
}

export default function ProposedDays({ workload, stores }: Props) {
  const format = useFormat();
  return workload.routes.map(({ date, storeIds, plannedKm, plannedMin, waits }, day) => (
    <Column key={date} gap={spacing.xs} style={styles.day}>
      <Row>
        <ColorDot color={routeColor(day)} />
        <AppText variant="title" style={sharedStyles.fill}>
          {format.day(date)}
        </AppText>
        <AppText variant="small" muted>
          {format.duration(plannedMin)} · {format.km(plannedKm)}
        </AppText>
      </Row>
      <Column gap={spacing.xs} style={styles.stops}>
        {storeIds
          .flatMap((id) => stores.get(id) ?? [])
          .map(({ storeId, name, address }, index) => {
            const wait = waits.find((each) => each.storeId === storeId);
            return (
              <StoreWords key={storeId} name={`${index + 1}. ${name}`} address={address}>
                {wait && <WaitPill {...wait} />}
              </StoreWords>
            );
          })}
      </Column>
    </Column>
  ));
}

const styles = StyleSheet.create({
  day: {
    borderColor: colors.faintLine,
    borderTopWidth: 1,
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
  },
  stops: { paddingLeft: DOT_PX + spacing.sm },
});
