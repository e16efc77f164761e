import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { StyleSheet, View, type ScrollView } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { AppText, Icon } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { radii, sizes } from "../../constants/theme";
import { useTexts } from "../../hooks";
import type { ShownStatus } from "./planForm";
import StopCard, { type StopAction } from "./StopCard";
import { stopColor } from "./stopColor";
import type { DayView, ViewedStop } from "./useDayView";
import type { StopsEditor } from "./usePlanForm";

export interface StopListProps {
  editor: StopsEditor;
  view: DayView;
  status: ShownStatus;
  scrollRef: AnimatedRef<ScrollView>;
  onOpen(stopKey: string): void;
  /** The action that gives a stop to someone else, where there is one. */
  placeStop?(stop: ViewedStop): StopAction | false;
}

export default function StopList({
  editor,
  view,
  status,
  scrollRef,
  onOpen,
  placeStop,
}: StopListProps) {
  const t = useTexts("routes");
  const { stops, date } = editor.form;

  function move(from: number, to: number) {
    const moved = [...stops];
    moved.splice(to, 0, ...moved.splice(from, 1));
    if (from !== to) editor.change({ stops: moved });
  }

  function renderStop({ item: stop, index }: { item: ViewedStop; index: number }) {
    // On a published route the stops keep their order, but a new one can go anywhere.
    const movable = status === "draft" || !stop.id;
    const removable = status !== "ended" && !isWorked(stop);
    const times = view.schedule?.stops[index];
    const fill = stopColor(stop, times);
    const number = (
      <View style={[sharedStyles.centred, styles.handle]} testID={`stop-handle-${index + 1}`}>
        <View style={[sharedStyles.centred, styles.number, { backgroundColor: fill }]}>
          <AppText variant="small" bold onFill allowFontScaling={false}>
            {index + 1}
          </AppText>
        </View>
        {movable && <Icon name="drag-horizontal" tone="neutral" />}
      </View>
    );
    const up = {
      label: t("stops.up"),
      icon: "arrow-up",
      disabled: index === 0,
      onPress: () => move(index, index - 1),
    } as const;
    const down = {
      label: t("stops.down"),
      icon: "arrow-down",
      disabled: index === stops.length - 1,
      onPress: () => move(index, index + 1),
    } as const;
    const remove = {
      label: t("common:remove"),
      icon: "close",
      danger: true,
      onPress: () => editor.change({ stops: stops.filter(({ key }) => key !== stop.key) }),
    } as const;

    return (
      <StopCard
        stop={stop}
        times={times}
        date={date}
        leading={movable ? <Sortable.Handle>{number}</Sortable.Handle> : <View>{number}</View>}
        actions={[movable && up, movable && down, placeStop?.(stop), removable && remove].flatMap(
          (action) => action || [],
        )}
        onPress={() => onOpen(stop.key)}
      />
    );
  }

  return (
    <Sortable.Grid
      customHandle
      data={view.stops}
      keyExtractor={({ key }) => key}
      renderItem={renderStop}
      onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
      scrollableRef={scrollRef}
      rowGap={8}
      dragActivationDelay={0}
      // A handle does nothing else, so a quick pull must not count as scrolling.
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      overDrag="vertical"
    />
  );
}

const styles = StyleSheet.create({
  handle: { flexGrow: 1, gap: 2, minWidth: sizes.control, userSelect: "none" },
  number: { borderRadius: radii.round, minHeight: 28, minWidth: 28, paddingHorizontal: 4 },
});
