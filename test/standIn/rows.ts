import { randomUUID } from "node:crypto";
import { notFound } from "@shelftrail/domain/api/problems";
import { DEFAULT_VISIT_MIN } from "@shelftrail/domain/api/routes";
import { DEFAULT_SPEEDS } from "@shelftrail/domain/api/speeds";
import { DEFAULT_RADIUS_M, store } from "@shelftrail/domain/api/stores";
import { member } from "@shelftrail/domain/api/users";
import { visit } from "@shelftrail/domain/api/visits";
import { dayIn } from "@shelftrail/domain/rules/dates";
import { publishedStatusOf } from "@shelftrail/domain/rules/routeState";
import { versionOf } from "@shelftrail/domain/rules/syncShown";
import { taskOf } from "@shelftrail/domain/rules/tasks";
import { settleSteps } from "@shelftrail/domain/rules/templateEdits";

/** A record's fields that may be null, all null. */
const blanks = ({ shape }) =>
  Object.fromEntries(
    Object.keys(shape).flatMap((key) => (shape[key].safeParse(null).success ? [[key, null]] : [])),
  );

/** A map of rows by id, whose new rows start from `defaults`. */
function table(defaults = {}) {
  const rows = new Map();
  const need = (id) => {
    if (!rows.has(id)) throw notFound();
    return rows.get(id);
  };
  return Object.assign(rows, {
    need,
    where: (test = () => true) => [...rows.values()].filter(test),
    edit: (id, fields) => Object.assign(need(id), fields),
    add(fields) {
      const row = { version: 1, ...defaults, ...fields, id: fields.id ?? randomUUID() };
      rows.set(row.id, row);
      return row;
    },
  });
}

/** All that the stand-in holds: one company's rows. */
export function emptyRows(clock) {
  const companyId = randomUUID();
  const createdAt = clock.now().toISOString();
  const rows = {
    company: {
      id: companyId,
      name: "Vitrine Trade",
      timezone: "America/Sao_Paulo",
      createdAt,
      speeds: DEFAULT_SPEEDS,
      holidays: [],
      currency: "BRL",
      notDoneReasons: [],
      mealBreak: null,
      weeklyLimitMin: null,
      unplannedVisits: false,
      version: 1,
    },
    users: table({
      ...blanks(member),
      companyId,
      status: "active",
      language: "en",
      travelMode: "car",
      shiftStart: "08:00",
      shiftEnd: "18:00",
      workDays: [1, 2, 3, 4, 5, 6],
    }),
    stores: table({
      ...blanks(store),
      companyId,
      pinConfirmed: true,
      pinSource: "given",
      radiusM: DEFAULT_RADIUS_M,
      active: true,
    }),
    templates: table({ companyId, brand: null }),
    templateVersions: [],
    products: table({ brandId: null }),
    routes: table({ companyId, startTime: "08:00", plannedKm: 0, plannedMin: 0, version: 1 }),
    visits: table({
      ...blanks(visit),
      plannedMin: DEFAULT_VISIT_MIN,
      status: "pending",
      cancelled: false,
      onPlan: false,
      flags: [],
      outsideRadius: false,
      doNext: false,
      hiddenPhotoIds: [],
      decisions: [],
      revision: 1,
      answers: [],
    }),
    documents: table({ companyId, createdAt, expiresAt: null, neededAtDoor: false, reads: [] }),
    media: table(),
    /** Access tokens, refresh tokens and mailed codes, each with its `kind` and `userId`. */
    secrets: table(),
    ledger: [],

    today: () => dayIn(rows.company.timezone, clock.now()),

    saveTemplate(fields, before = { version: 0, steps: [] }) {
      const steps = settleSteps(fields.steps ?? before.steps, before.steps, randomUUID);
      const saved = rows.templates.add({
        ...before,
        ...fields,
        steps,
        version: before.version + 1,
      });
      rows.templateVersions.push(saved);
      return saved;
    },

    asItStands: (stop) => ({
      ...stop,
      tasks:
        stop.tasks && stop.status !== "pending"
          ? stop.tasks
          : stop.templateIds.map((id) =>
              taskOf({ tasks: [] }, versionOf(rows.templateVersions, id)),
            ),
      onPlan: !stop.cancelled && rows.routes.get(stop.routeId)?.published === true,
    }),

    editVisit: (id, fields) =>
      rows.visits.edit(id, { ...fields, revision: rows.visits.need(id).revision + 1 }),

    addStop({ routeId, ...stop }) {
      const { promoterId, date, visits } = rows.routeDetail(routeId);
      return rows.visits.add({ ...stop, routeId, promoterId, date, seq: visits.length + 1 });
    },

    addRoute({ stops, ...fields }) {
      const { lat = 0, lon = 0 } = rows.stores.get(stops[0]?.storeId) ?? {};
      const { id } = rows.routes.add({ startLat: lat, startLon: lon, ...fields });
      for (const stop of stops) rows.addStop({ ...stop, routeId: id });
      return rows.routeDetail(id);
    },

    routeDetail(id) {
      const route = rows.routes.need(id);
      const visits = rows.visits
        .where(({ routeId, cancelled }) => routeId === id && !cancelled)
        .sort((a, b) => a.seq - b.seq);
      const stores = visits.map(({ storeId }) => rows.stores.need(storeId));
      const promoter = rows.users.need(route.promoterId);
      return {
        ...route,
        status: route.published ? publishedStatusOf(visits) : "draft",
        customStart: true,
        distanceBasis: "straight",
        closedStops: 0,
        pastShiftStops: 0,
        promoter,
        promoterName: promoter.name,
        stores,
        visits: visits.map((each, i) => ({
          ...rows.asItStands(each),
          storeName: stores[i].name,
          storeAddress: stores[i].address,
        })),
      };
    },
  };
  return rows;
}

export const page = (items) => ({ items, nextCursor: null });
