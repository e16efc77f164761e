import { mediaUrlOf } from "@shelftrail/domain/api/media";
import type { OwnStores, Today } from "@shelftrail/domain/api/today";
import { addDays } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../hooks";
import { useKeptAhead } from "../../hooks/useKeptFile";
import { PICTURE_PREFIX, pictureToKeep } from "../../services/keptFiles";
import type { Agenda } from "../../services/outbox/agenda";
import { prepareDecoder } from "../../components/camera/decoder";
import { keepList, keepShelf, listKeyOf, listsProducts, shelfKeyOf } from "./products/kept";
import { useOwnStores } from "./useOwnStores";

/** The stores with products to audit by tomorrow. Their shelves are asked for anew each day, and for a new task. */
function shelvesFor({ date }: Today, { stops }: Agenda) {
  const audits = [...stops.values()]
    .filter(({ visit }) => visit.date <= addDays(date, 1))
    .flatMap(({ store, templates }) =>
      templates.filter(listsProducts).map(({ id }) => ({ storeId: store.id, id })),
    );
  return [...groupBy(audits, ({ storeId }) => storeId)].map(([storeId, tasks]) => ({
    storeId,
    stamp: [date, ...new Set(tasks.map(({ id }) => id.slice(-4)))].join("-"),
  }));
}

function picturesFor(plan: Today, own?: OwnStores) {
  const steps = [plan.templates, plan.earlierTemplates, own?.templates ?? []]
    .flat()
    .flatMap((template) => template.steps);
  const hints = new Set(steps.flatMap(({ hintUrl }) => hintUrl ?? []));
  const lastPhotos = plan.lastVisits.flatMap(({ photoIds }) => photoIds.map(mediaUrlOf));
  return [
    ...[...hints].map((url) => pictureToKeep(url, "full")),
    ...lastPhotos.map((url) => pictureToKeep(url, "thumb")),
  ];
}

/** Keeps what the plan only names: product lists, last values and pictures. The rest goes with each new day. */
export function useKeepForOffline(plan: Today | undefined, agenda: Agenda) {
  const services = useServices();
  const { keptFiles } = services;
  const own = useOwnStores().data;
  // The plan is asked for more often, so its stamp of a list is the one that counts.
  const stamped = plan ? [...(own?.productLists ?? []), ...plan.productLists] : [];
  const lists = [...new Map(stamped.map((list) => [list.brandId, list])).values()];
  const shelves = plan ? shelvesFor(plan, agenda) : [];
  const pictures = plan ? picturesFor(plan, own) : [];

  useKeptAhead(lists, (list) => keepList(services, list));
  useKeptAhead(shelves, ({ storeId, stamp }) => keepShelf(services, storeId, stamp));
  useKeptAhead(pictures, (picture) => keptFiles.keep(picture));
  useKeptAhead(lists.length > 0 ? ["barcode decoder"] : [], prepareDecoder);

  const dropTheRest = useEffectEvent(() =>
    Promise.allSettled([
      keptFiles.keepOnly(
        PICTURE_PREFIX,
        pictures.map(({ name }) => name),
      ),
      keptFiles.replies.keepOnly([
        ...lists.map(({ brandId }) => listKeyOf(brandId)),
        ...shelves.map(({ storeId }) => shelfKeyOf(storeId)),
      ]),
    ]),
  );
  const planDate = plan?.date;
  useEffect(() => {
    if (planDate) void dropTheRest();
  }, [planDate]);
}
