import { randomUUID } from "node:crypto";
import { createContract } from "@shelftrail/domain/api/contracts";
import { closeMonth } from "@shelftrail/domain/api/months";
import { instantIn, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import Papa from "papaparse";
import { phoneOn } from "./changes";

export const rowsOf = (csv) => Papa.parse(String(csv), { header: true, skipEmptyLines: true }).data;

/** An agency, with short ways to sell visits and to have them worked. */
export async function billingOffice(server, company = {}) {
  const agency = await server.agency(company);
  const { admin } = agency;
  const phone = phoneOn(server.clock);
  const routes = new Map();

  /** A brand with one template. */
  async function brand(name, template = {}) {
    const made = await agency.template({
      name: `${name} shelf`,
      brand: name,
      steps: [],
      ...template,
    });
    const [{ id }] = await server.sql("select id from brands where company_id = $1 and name = $2", [
      agency.id,
      name,
    ]);
    return { ...made, brandId: id };
  }

  const sell = (template, store, terms = {}) =>
    admin.call(createContract, {
      body: {
        templateId: template.id,
        storeId: store.id,
        times: 2,
        per: "week",
        plannedMin: 30,
        ...terms,
      },
    });

  /** One more stop on that promoter's published route of that day. */
  async function plan(promoter, date, store, templates) {
    const route = routes.get(promoter.id + date);
    if (!route) {
      routes.set(
        promoter.id + date,
        await agency.route(promoter, { date, stores: [store], templates }),
      );
      return routes.get(promoter.id + date).visits[0];
    }
    const visit = await agency.insert("visits", {
      routeId: route.id,
      promoterId: promoter.id,
      date,
      storeId: store.id,
      seq: route.visits.length + 1,
      plannedMin: 30,
      templateIds: templates.map(({ id }) => id),
      published: true,
    });
    route.visits.push(visit);
    return visit;
  }

  /** Hands in 30 minutes on the visit's own day, whatever day it is now. `during` makes the changes between. */
  async function work(promoter, visit, during = () => []) {
    const start =
      instantIn(agency.timezone, visit.date, "07:00").getTime() + visit.seq * 40 * MINUTE_MS;
    const at = (minutes) => new Date(start + minutes * MINUTE_MS).toISOString();
    const between = during(at(10)).map((change) => ({
      clientId: randomUUID(),
      visitId: visit.id,
      ...change,
    }));
    const changes = [
      phone.checkIn(visit, { at: at(0) }),
      ...between,
      phone.checkOut(visit, { at: at(30) }),
    ];
    const refused = (await phone.send(promoter, ...changes)).results.find(({ error }) => error);
    if (refused) throw new Error(JSON.stringify(refused));
    return visit;
  }

  return {
    agency,
    admin,
    brand,
    sell,
    plan,
    work,
    worked: async (promoter, date, store, templates, during = undefined) =>
      work(promoter, await plan(promoter, date, store, templates), during),
    close: (month) => admin.call(closeMonth, { params: { month } }),
    decide: (endpoint, visit, template, note = "Shelf was empty") =>
      admin.call(endpoint, { params: { id: visit.id, templateId: template.id }, body: { note } }),
  };
}
