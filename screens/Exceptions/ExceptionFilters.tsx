import { listExceptions } from "@shelftrail/domain/api/exceptions";
import { exceptionKind } from "@shelftrail/domain/api/visits";
import { addDays } from "@shelftrail/domain/rules/dates";
import { StyleSheet } from "react-native";
import { Row, SegmentedField, SelectField } from "../../components";
import TeamScopeSwitch from "../../components/TeamScopeSwitch";
import { useTexts, useToday } from "../../hooks";
import { useTeamScope } from "../../hooks/useTeamScope";
import type { ExceptionParams } from "../../types/navigation/reports";
import PromoterFilter from "../Reports/PromoterFilter";
import StoreFilter from "../Reports/StoreFilter";
import { useFoldedFilters } from "../Reports/useFoldedFilters";

const DAYS = ["today", "week", "earlier"] as const;

/** The filter in the screen's address. What cannot be read is left out. */
export function useExceptionFilter(params: ExceptionParams = {}) {
  const today = useToday();
  const scope = useTeamScope(params.team);
  const { shape } = listExceptions.query;
  const days = DAYS.find((known) => known === params.days);
  const periods = {
    today: { from: today, to: today },
    week: { from: addDays(today, -6), to: today },
    earlier: { to: addDays(today, -1) },
  };
  const narrowing = {
    kind: shape.kind.safeParse(params.kind).data,
    promoterId: shape.promoterId.safeParse(params.promoterId).data,
    storeId: shape.storeId.safeParse(params.storeId).data,
    ...(days && periods[days]),
  };
  return {
    scope,
    days,
    closed: params.state === "closed",
    filter: { ...narrowing, supervisorId: scope.supervisorId },
    narrowed: Object.values(narrowing).some(Boolean),
  };
}

interface Props extends ReturnType<typeof useExceptionFilter> {
  onChange(change: ExceptionParams): void;
}

export default function ExceptionFilters({ scope, days, closed, filter, onChange }: Props) {
  const t = useTexts("reports");
  const { showAll, unfoldButton } = useFoldedFilters();
  return (
    <>
      <Row wrap>
        <SegmentedField
          hideLabel
          label={t("exceptions.state")}
          options={[false, true].map((value) => ({
            value,
            label: t(value ? "exceptions.closed" : "exceptions.open"),
          }))}
          value={closed}
          onChange={(value) => onChange({ state: value ? "closed" : undefined })}
          style={styles.filter}
        />
        <TeamScopeSwitch scope={scope} onChange={(team) => onChange({ team })} />
      </Row>
      <Row wrap>
        <SelectField
          hideLabel
          label={t("exceptions.kind")}
          options={[undefined, ...exceptionKind.options].map((value) => ({
            value,
            label: t(value ? `common:exceptionKind.${value}` : "exceptions.allKinds"),
          }))}
          value={filter.kind}
          onChange={(kind) => onChange({ kind })}
          style={styles.filter}
        />
        {unfoldButton}
        {(showAll || days) && (
          <SelectField
            hideLabel
            label={t("filter.period")}
            options={[undefined, ...DAYS].map((value) => ({
              value,
              label: t(`exceptions.days_${value ?? "any"}`),
            }))}
            value={days}
            onChange={(chosen) => onChange({ days: chosen })}
            style={styles.filter}
          />
        )}
        {(showAll || filter.storeId) && (
          <StoreFilter
            value={filter.storeId}
            onChange={(storeId) => onChange({ storeId })}
            style={styles.filter}
          />
        )}
        {(showAll || filter.promoterId) && (
          <PromoterFilter
            value={filter.promoterId}
            onChange={(promoterId) => onChange({ promoterId })}
            style={styles.filter}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ filter: { flexBasis: 175, flexGrow: 1, maxWidth: 420 } });
