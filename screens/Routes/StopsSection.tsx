import { DEFAULT_VISIT_MIN } from "@shelftrail/domain/api/routes";
import type { StorePoint } from "@shelftrail/domain/api/stores";
import { LIMITS } from "@shelftrail/domain/limits";
import { isWorked, type Work } from "@shelftrail/domain/rules/routePlan";
import { useState, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, EmptyState, Row, type Action } from "../../components";
import StorePicker from "../../components/StorePicker";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import { useTemplates } from "../../hooks/useTemplates";
import AllTasksDialog from "./AllTasksDialog";
import ButtonRow from "./ButtonRow";
import { withStops, type FormStop } from "./planForm";
import StopList, { type StopListProps } from "./StopList";
import TasksDialog from "./TasksDialog";

interface Props extends StopListProps, PropsWithChildren {
  /** The stop whose tasks are being edited. */
  openKey?: string;
  onClose(): void;
  optimize?: Action | false;
  /** They are a repeating day's. */
  repeating?: boolean;
}

/** The stops, and the buttons that act on all of them. Children stand above the list. */
export default function StopsSection({
  openKey,
  onClose,
  optimize = false,
  repeating = false,
  children,
  ...list
}: Props) {
  const t = useTexts("routes");
  const templates = useTemplates().data;
  const [dialog, setDialog] = useState<"stores" | "allTasks">();
  const { editor, view, status } = list;
  const { stops } = editor.form;
  const room = LIMITS.stopsPerRoute - stops.length;
  const open = view.stops.find(({ key }) => key === openKey);
  const close = () => setDialog(undefined);

  // A new stop is most often like the one before it.
  const usual: Work = {
    templateIds: stops.at(-1)?.templateIds ?? (templates?.length === 1 ? [templates[0].id] : []),
    plannedMin: stops.at(-1)?.plannedMin ?? DEFAULT_VISIT_MIN,
  };

  function addStores(stores: StorePoint[]) {
    const added = stores.map((store) => ({ ...usual, store }));
    editor.change({ stops: withStops(stops, added) });
  }

  const changeStops = (applies: (stop: FormStop) => boolean, change: (stop: FormStop) => Work) =>
    editor.change({
      stops: stops.map((stop) => (applies(stop) ? { ...stop, ...change(stop) } : stop)),
    });

  const add: Action = {
    label: t("stops.add"),
    icon: "plus",
    disabled: room <= 0,
    onPress: () => setDialog("stores"),
  };

  return (
    <>
      {stops.length === 0 ? (
        <Card>
          <EmptyState
            icon="store-marker-outline"
            title={t("stops.none")}
            message={t("stops.noneHint")}
            action={add}
          />
        </Card>
      ) : (
        <>
          <Row wrap spread>
            <AppText variant="title" role="heading" aria-level={2}>
              {t("common:stops", { count: stops.length })}
            </AppText>
            {status !== "ended" && stops.length > 1 && (
              <Button
                compact
                variant="text"
                label={t("tasks.forAll")}
                icon="clipboard-edit-outline"
                onPress={() => setDialog("allTasks")}
                style={styles.tucked}
              />
            )}
          </Row>
          {room <= 0 && (
            <AppText variant="small" muted>
              {t("stops.full", { most: LIMITS.stopsPerRoute })}
            </AppText>
          )}
          {status !== "ended" && <ButtonRow actions={[add, optimize]} />}
          {children}
          <StopList {...list} />
          <AppText variant="caption" muted centred>
            {t("stops.estimates")}
          </AppText>
        </>
      )}
      <StorePicker
        visible={dialog === "stores"}
        onClose={close}
        onPick={addStores}
        takenIds={stops.filter((stop) => !isWorked(stop)).map(({ store }) => store.id)}
        most={room}
        near={[...(view.start ? [view.start] : []), ...stops.map(({ store }) => store)]}
      />
      {dialog === "allTasks" && (
        <AllTasksDialog
          usual={usual}
          addsFirst={
            stops.some(({ templateIds }) => templateIds.length > 0) && templates?.length !== 1
          }
          onApply={(change) => changeStops((stop) => !isWorked(stop), change)}
          onClose={close}
        />
      )}
      {open && (
        <TasksDialog
          stop={open}
          withRemarks={!repeating}
          onApply={(values) =>
            changeStops(
              ({ key }) => key === open.key,
              () => values,
            )
          }
          onClose={onClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tucked: { marginVertical: -spacing.sm } });
