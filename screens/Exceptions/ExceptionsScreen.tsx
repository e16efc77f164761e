import { listExceptions } from "@shelftrail/domain/api/exceptions";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PagedList, Screen } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { usePagedQuery, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import { useTicks } from "../Reports/useTicks";
import { useCloseDialog } from "./CloseDialog";
import CloseManyDialog, { type ManyExceptions } from "./CloseManyDialog";
import { useExceptionColumns } from "./exceptionColumns";
import ExceptionFilters, { useExceptionFilter } from "./ExceptionFilters";
import ExceptionRow, { useOpenException } from "./ExceptionRow";

export default function ExceptionsScreen({ navigation, route }: ScreenProps<"ExceptionsScreen">) {
  const t = useTexts("reports");
  const filtering = useExceptionFilter(route.params);
  const { closed, filter, narrowed, scope } = filtering;
  const query = usePagedQuery(
    listExceptions,
    { query: { closed, ...filter } },
    { enabled: scope.ready },
  );
  const ticks = useTicks(query.items.map(({ id }) => id));
  const closing = useCloseDialog();
  const [closingMany, setClosingMany] = useState<ManyExceptions>();
  const columns = useExceptionColumns(closed, closing.ask, ticks);
  const open = useOpenException(closing.ask);

  // One that is raised after this list was read has not been seen, and stays open.
  const raisedUntil = query.items.at(0)?.raisedAt;
  const total = query.data?.pages[0].total ?? 0;
  const closeTicked = ticks.ids.length > 0 && {
    label: t("exceptions.closeMany", { count: ticks.ids.length }),
    onPress: () => setClosingMany({ exceptions: ticks.ids, count: ticks.ids.length }),
  };
  const closeAll = raisedUntil !== undefined &&
    total > 1 && {
      label: t("exceptions.closeAll", { count: total }),
      onPress: () => setClosingMany({ exceptions: { ...filter, raisedUntil }, count: total }),
    };

  return (
    <Screen
      title={t("exceptions.title")}
      scroll={false}
      mainAction={!closed && (closeTicked || closeAll)}
    >
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        header={<ExceptionFilters {...filtering} onChange={navigation.setParams} />}
        columns={columns}
        onPressItem={open}
        filtered={narrowed}
        empty={{
          icon: "check-circle-outline",
          tone: "success",
          title: t(closed ? "exceptions.noneClosed" : "exceptions.noneTitle"),
          message: t("exceptions.noneMessage"),
        }}
        renderCard={(exception) => (
          <View style={[sharedStyles.card, styles.card]}>
            <ExceptionRow exception={exception} onClose={closing.ask} ticks={ticks} />
          </View>
        )}
      />
      {closing.dialog}
      {closingMany && <CloseManyDialog {...closingMany} onDone={() => setClosingMany(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { overflow: "hidden" } });
