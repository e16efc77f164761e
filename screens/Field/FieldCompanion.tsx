import { NavigationContainerRefContext } from "@react-navigation/native";
import { listVisits } from "@shelftrail/domain/api/history";
import { isOpen } from "@shelftrail/domain/rules/visitWork";
import { use, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import { errorMessage, toast } from "../../components";
import { useAppSelector, useServices } from "../../hooks";
import { sameButForProducts, useAgenda } from "../../hooks/useAgenda";
import { useOnForeground } from "../../hooks/useOnForeground";
import { useOutbox } from "../../hooks/useOutbox";
import { useStreetsAhead } from "../../hooks/useRoads";
import { useKeepForOffline } from "./useKeepForOffline";
import { useKeepMyVisits } from "./useMyVisits";
import { useWorkableFrom } from "./useWorkableFrom";

/** Long enough for the plan that made a record needless to reach storage first. */
const FORGET_AFTER_MS = 10_000;

function HistoryRefresher() {
  const { queries } = useServices();
  const allSent = useAppSelector(({ outbox }) => outbox.items.length === 0);
  useEffect(() => {
    if (allSent) void queries.invalidate([listVisits.path]);
  }, [allSent, queries]);
  return null;
}

/** Keeps a promoter's plan cached and their outbox moving, whichever screen they are on. */
export default function FieldCompanion() {
  const { photos } = useServices();
  const navigation = use(NavigationContainerRefContext);
  const outbox = useOutbox();
  const { query, plan, agenda, today, work } = useAgenda({
    watch: true,
    isSame: sameButForProducts,
  });
  const workableFrom = useWorkableFrom(today);

  useOnForeground(outbox.sendAll);
  useKeepMyVisits(plan?.date);
  useKeepForOffline(plan, agenda);
  useStreetsAhead(plan?.routes);

  const resume = useEffectEvent(() => {
    outbox.recoverPhotos(photos.recover).catch((error) => toast.error(errorMessage(error)));
    const open = [...agenda.stops.values()].find(
      ({ visit }) => isOpen(visit) && visit.date >= workableFrom,
    );
    const shown = navigation?.getCurrentRoute();
    // A browser keeps its own place, and a link or a notice decides where it leads.
    if (open && Platform.OS !== "web" && shown?.name === "TodayScreen" && !shown.params)
      navigation?.navigate("VisitScreen", { visitId: open.visit.id });
  });
  useEffect(() => {
    if (work.ready) resume();
  }, [work.ready]);

  useEffect(() => {
    if (agenda.spentIds.length === 0) return;
    const timer = setTimeout(() => outbox.forget(agenda.spentIds), FORGET_AFTER_MS);
    return () => clearTimeout(timer);
  }, [agenda, outbox]);

  const { refetch } = query;
  const planIsOld = plan !== undefined && plan.date < today;
  useEffect(() => {
    if (planIsOld) void refetch({ cancelRefetch: false });
  }, [planIsOld, refetch]);

  useEffect(() => {
    if (agenda.acceptedIds.length > 0)
      void Promise.allSettled([outbox.dismiss(...agenda.acceptedIds)]);
  }, [agenda, outbox]);

  return <HistoryRefresher />;
}
