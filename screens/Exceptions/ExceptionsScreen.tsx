import { listExceptions } from "@shelftrail/domain/api/exceptions";
import { exceptionKind } from "@shelftrail/domain/api/visits";
import { StyleSheet, View } from "react-native";
import { PagedList, Row, Screen, SegmentedField, SelectField } from "../../components";
import TeamScopeSwitch from "../../components/TeamScopeSwitch";
import { sharedStyles } from "../../constants/styles";
import { usePagedQuery, useTexts } from "../../hooks";
import { useTeamScope } from "../../hooks/useTeamScope";
import type { ScreenProps } from "../../types/navigation";
import { useCloseDialog } from "./CloseDialog";
import { useExceptionColumns } from "./exceptionColumns";
import ExceptionRow, { useOpenException } from "./ExceptionRow";

export default function ExceptionsScreen({
  navigation,
  route: { params },
}: ScreenProps<"ExceptionsScreen">) {
  const t = useTexts("reports");
  const closing = useCloseDialog();
  const scope = useTeamScope(params?.team);
  const closed = params?.state === "closed";
  const columns = useExceptionColumns(closed, closing.ask);
  const open = useOpenException(closing.ask);
  const kind = exceptionKind.safeParse(params?.kind).data;
  const query = usePagedQuery(
    listExceptions,
    { query: { closed, kind, supervisorId: scope.supervisorId } },
    { enabled: scope.ready },
  );

  const filters = (
    <Row wrap>
      <SegmentedField
        hideLabel
        label={t("exceptions.state")}
        options={[false, true].map((value) => ({
          value,
          label: t(value ? "exceptions.closed" : "exceptions.open"),
        }))}
        value={closed}
        onChange={(value) => navigation.setParams({ state: value ? "closed" : undefined })}
        style={styles.filter}
      />
      <SelectField
        hideLabel
        label={t("exceptions.kind")}
        options={[undefined, ...exceptionKind.options].map((value) => ({
          value,
          label: t(value ? `common:exceptionKind.${value}` : "exceptions.allKinds"),
        }))}
        value={kind}
        onChange={(value) => navigation.setParams({ kind: value })}
        style={styles.filter}
      />
      <TeamScopeSwitch scope={scope} onChange={(team) => navigation.setParams({ team })} />
    </Row>
  );

  return (
    <Screen title={t("exceptions.title")} scroll={false}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        header={filters}
        columns={columns}
        onPressItem={open}
        filtered={kind !== undefined}
        empty={{
          icon: "check-circle-outline",
          tone: "success",
          title: t(closed ? "exceptions.noneClosed" : "exceptions.noneTitle"),
          message: t("exceptions.noneMessage"),
        }}
        renderCard={(exception) => (
          <View style={[sharedStyles.card, styles.card]}>
            <ExceptionRow exception={exception} onClose={closing.ask} />
          </View>
        )}
      />
      {closing.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { flexBasis: 220, flexGrow: 1, maxWidth: 420 },
  card: { overflow: "hidden" },
});
