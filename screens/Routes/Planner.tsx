import { useNavigation } from "@react-navigation/native";
import type { RouteDetail } from "@shelftrail/domain/api/routes";
import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { shownStatusOf } from "@shelftrail/domain/rules/routeState";
import { useState } from "react";
import type { ScrollView } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { Button, RoutePill, Row, Screen, SplitView, type Action } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { useIsWide, useLeaveGuard, useTexts, useToday } from "../../hooks";
import ClashNote from "./ClashNote";
import DayFields from "./DayFields";
import DayMap, { useDayMapHeight } from "./DayMap";
import DayNotes from "./DayNotes";
import FitNote from "./FitNote";
import OptimizedNote from "./OptimizedNote";
import type { PlanForm } from "./planForm";
import ScrolledTo from "./ScrolledTo";
import StopsSection from "./StopsSection";
import { useDayView } from "./useDayView";
import { usePlanActions } from "./usePlanActions";
import { usePlanForm } from "./usePlanForm";
import { useRouteDialogs } from "./useRouteDialogs";

/** What stays in view above the result of Optimize: its button, and at a desk the day too. */
const ABOVE_RESULT_PX = { phone: 110, desk: 210 };

interface Props {
  saved?: RouteDetail;
  /** What a new route starts from. */
  blank: PlanForm;
  onOpen(routeId: string): void;
}

export default function Planner({ saved, blank, onOpen }: Props) {
  const t = useTexts("routes");
  const navigation = useNavigation();
  const today = useToday();
  const wide = useIsWide();
  const mapHeight = useDayMapHeight();
  const scrollRef = useAnimatedRef<ScrollView>();
  const [openKey, setOpenKey] = useState<string>();

  const editor = usePlanForm(saved, blank, ({ id }) => onOpen(id));
  const { route, form, edited } = editor;
  const view = useDayView(form, route);
  const allowLeaving = useLeaveGuard(edited && (route !== undefined || form.stops.length > 0));
  const actions = usePlanActions(editor, () => {
    allowLeaving();
    navigation.goBack();
  });

  function switchTo(routeId: string) {
    editor.discard();
    onOpen(routeId);
  }
  const dialogs = useRouteDialogs(route, { disabled: edited, onPlaced: switchTo });

  const status = route ? shownStatusOf(route, today) : "draft";
  const draft = status === "draft";
  const ended = status === "ended";
  const unworked = route && !ended && !route.visits.some(isWorked);

  function openStop(key: string) {
    const stop = form.stops.find((each) => each.key === key);
    if (stop?.id && (ended || isWorked(stop)))
      navigation.navigate("VisitDetailScreen", { visitId: stop.id });
    else setOpenKey(key);
  }

  const save: Action = {
    label: t(draft ? "saveDraft" : "saveAndNotify"),
    icon: draft ? "content-save-outline" : "send-outline",
    onPress: actions.save,
    busy: actions.busy === "save",
    disabled: route && !edited,
  };
  const publish: Action = {
    label: t("publish"),
    icon: "send-outline",
    onPress: actions.publish,
    busy: actions.busy === "publish",
    disabled: form.stops.length === 0,
  };
  const optimize: Action = {
    label: t("optimize"),
    icon: "auto-fix",
    busy: actions.busy === "optimize",
    onPress: () => actions.optimize(false),
  };
  const fit = !ended && status !== "done" && <FitNote view={view} />;

  return (
    <Screen
      scroll={false}
      title={t(route ? "planner" : "newRoute")}
      badge={route && <RoutePill status={status} />}
      failure={actions.failure}
      mainAction={ended ? dialogs.copy : draft ? wide && publish : save}
      actions={[wide && (draft ? save : dialogs.move)]}
      footer={
        draft &&
        !wide && (
          <Row>
            <Button
              {...save}
              icon={undefined}
              variant="outlined"
              compact
              style={sharedStyles.fill}
            />
            <Button {...publish} compact style={sharedStyles.fill} />
          </Row>
        )
      }
      menu={[
        !draft &&
          !ended &&
          route?.visits.every(({ checkInAt }) => !checkInAt) && {
            label: t("unpublish.action"),
            icon: "undo",
            onPress: () => actions.unpublish(),
          },
        (draft || !wide) && dialogs.move,
        dialogs.place,
        dialogs.repeat,
        !ended && dialogs.copy,
        unworked && {
          label: t("delete.action"),
          icon: "delete-outline",
          danger: true,
          onPress: () => actions.remove(route),
        },
      ]}
    >
      <SplitView
        scrollRef={scrollRef}
        asideHeight={form.stops.length > 0 ? mapHeight : 0}
        aside={(wide || form.stops.length > 0) && <DayMap view={view} onPress={openStop} />}
        lead={
          <>
            {editor.clash && (
              <ScrolledTo
                key={`${editor.clash.kind} ${route?.version}`}
                scrollRef={scrollRef}
                above={0}
              >
                <ClashNote editor={editor} actions={actions} onOpen={switchTo} />
              </ScrolledTo>
            )}
            <DayFields
              editor={editor}
              promoter={view.promoter}
              status={status}
              showErrors={actions.tried}
            />
            <DayNotes
              editor={editor}
              promoter={view.promoter}
              ended={ended}
              onOpen={switchTo}
              onCarry={actions.carryTo}
            />
          </>
        }
      >
        <StopsSection
          editor={editor}
          view={view}
          status={status}
          scrollRef={scrollRef}
          openKey={openKey}
          onOpen={openStop}
          onClose={() => setOpenKey(undefined)}
          optimize={draft && optimize}
          placeStop={dialogs.placeStop}
        >
          {actions.optimized ? (
            <ScrolledTo scrollRef={scrollRef} above={ABOVE_RESULT_PX[wide ? "desk" : "phone"]}>
              <OptimizedNote result={actions.optimized} onKeepHours={() => actions.optimize(true)}>
                {fit}
              </OptimizedNote>
            </ScrolledTo>
          ) : (
            fit
          )}
        </StopsSection>
      </SplitView>
      {dialogs.dialog}
    </Screen>
  );
}
