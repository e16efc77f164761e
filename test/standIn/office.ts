import * as documents from "@shelftrail/domain/api/documents";
import { geocode } from "@shelftrail/domain/api/geocode";
import { mediaIdOf } from "@shelftrail/domain/api/media";
import { optimizeRoute } from "@shelftrail/domain/api/optimize";
import * as routes from "@shelftrail/domain/api/routes";
import * as stores from "@shelftrail/domain/api/stores";
import * as templates from "@shelftrail/domain/api/templates";
import { dayPlanOf } from "@shelftrail/domain/rules/schedule";
import { fakePlanner } from "../../dev/server/fakePlanner";
import { optimizeDay } from "../../server/solver/optimize";
import { page } from "./rows";

export function officeRoutes(rows) {
  const cancel = ({ id }) => rows.editVisit(id, { cancelled: true });

  function editRoute(id, { stops, ...fields }) {
    const { visits, version } = rows.routeDetail(id);
    rows.routes.edit(id, { ...fields, version: version + 1 });
    if (stops)
      visits.filter((visit) => !stops.some((kept) => kept.id === visit.id)).forEach(cancel);
    stops?.forEach((stop, i) =>
      rows.editVisit(stop.id ?? rows.addStop({ ...stop, routeId: id }).id, { ...stop, seq: i + 1 }),
    );
    return rows.routeDetail(id);
  }

  function optimize({ params, body }) {
    const route = rows.routeDetail(params.id);
    const stops = route.visits.map(({ plannedMin }, i) => ({ ...route.stores[i], plannedMin }));
    const day = dayPlanOf(route, stops, route.promoter, rows.company.speeds);
    const result = optimizeDay({ planner: fakePlanner, log: console }, day, body.keepHours);
    const ordered = result.order.map((i) => ({ id: route.visits[i].id }));
    return { ...result, route: editRoute(route.id, { stops: ordered }) };
  }

  function deleteRoute({ params }) {
    rows.routeDetail(params.id).visits.forEach(cancel);
    rows.routes.delete(params.id);
  }

  function shareDocument({ user, body }) {
    const { mime, bytes } = rows.media.need(mediaIdOf(body.fileUrl));
    return rows.documents.add({ ...body, mime, bytes: bytes.length, createdBy: user.id });
  }

  return [
    [geocode, async ({ query }) => ({ items: await fakePlanner.findAddresses(query.q) })],

    [stores.listStores, () => page(rows.stores.where(({ active }) => active))],
    [stores.getStore, ({ params }) => rows.stores.need(params.id)],
    [stores.createStore, ({ body }) => rows.stores.add(body)],
    [stores.updateStore, ({ params, body }) => rows.stores.edit(params.id, body)],
    [stores.deleteStore, ({ params }) => rows.stores.edit(params.id, { active: false })],

    [templates.listTemplates, () => page(rows.templates.where())],
    [templates.getTemplate, ({ params }) => rows.templates.need(params.id)],
    [templates.createTemplate, ({ body }) => rows.saveTemplate(body)],
    [
      templates.updateTemplate,
      ({ params, body }) => rows.saveTemplate(body, rows.templates.need(params.id)),
    ],
    [templates.deleteTemplate, ({ params }) => rows.templates.delete(params.id)],

    [routes.listRoutes, () => page([...rows.routes.keys()].map(rows.routeDetail))],
    [routes.getRoute, ({ params }) => rows.routeDetail(params.id)],
    [routes.createRoute, ({ body }) => rows.addRoute(body)],
    [routes.updateRoute, ({ params, body }) => editRoute(params.id, body)],
    [routes.deleteRoute, deleteRoute],
    [optimizeRoute, optimize],
    [routes.publishRoute, ({ params }) => editRoute(params.id, { published: true })],
    [routes.unpublishRoute, ({ params }) => editRoute(params.id, { published: false })],
    [routes.addStop, ({ body }) => rows.addStop(body)],
    [routes.updateStop, ({ params, body }) => rows.editVisit(params.id, body)],
    [routes.removeStop, ({ params }) => cancel(params)],

    [documents.createDocument, shareDocument],
    [documents.updateDocument, ({ params, body }) => rows.documents.edit(params.id, body)],
    [documents.deleteDocument, ({ params }) => rows.documents.delete(params.id)],
  ];
}
