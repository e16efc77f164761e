import type { ChangedDay } from "@shelftrail/domain/api/suggestions";
import {
  Column,
  ListGroup,
  ListRow,
  Pill,
  QueryView,
  RoutePill,
  Row,
  SkeletonBlock,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import BasisNote from "../Traffic/BasisNote";
import type { Placing } from "./usePlacing";

function DayRow({ promoterName, date, draft, before, after, warnings }: ChangedDay) {
  const t = useTexts("routes");
  const format = useFormat();
  const now = { time: after.endsAt, distance: format.km(after.km) };
  return (
    <ListRow
      title={`${promoterName} · ${format.nearDay(date, "short")}`}
      detail={
        before
          ? t("place.dayChange", {
              ...now,
              formerTime: before.endsAt,
              formerDistance: format.km(before.km),
            })
          : t("place.newDay", now)
      }
    >
      {(draft || warnings.length > 0) && (
        <Row wrap gap={spacing.xs}>
          {draft && <RoutePill status="draft" />}
          {warnings.map((warning) => (
            <Pill key={warning} soft tone="warning" label={t(`place.warnings.${warning}`)} />
          ))}
        </Row>
      )}
    </ListRow>
  );
}

/** Each day that would gain work, before and after. */
export default function ChangedDays({ placing: { query, days } }: { placing: Placing }) {
  const t = useTexts("routes");
  if (!query) return null;
  return (
    <QueryView query={query} skeleton={<SkeletonBlock height={88} />}>
      {({ distanceBasis }) =>
        days.length > 0 && (
          <Column gap={spacing.xs}>
            <ListGroup title={t("place.days")}>
              {days.map((day) => (
                <DayRow key={day.promoterId + day.date} {...day} />
              ))}
            </ListGroup>
            <BasisNote basis={distanceBasis} />
          </Column>
        )
      }
    </QueryView>
  );
}
