import { randomUUID } from "node:crypto";
import { sync } from "@shelftrail/domain/api/sync";

/** Makes a phone's changes, timed by the test's clock, and hands them in. */
export function phoneOn(clock) {
  const at = () => clock.now().toISOString();
  const about = (type, visit) => ({ type, visitId: visit.id, clientId: randomUUID() });
  const answer = (visit, template, stepId, value) => ({
    ...about("answer", visit),
    answeredAt: at(),
    templateId: template.id,
    templateVersion: template.version,
    stepId,
    value,
  });
  const onTask = (type, visit, template) => ({
    ...about(type, visit),
    at: at(),
    templateId: template.id,
  });
  return {
    checkIn: (visit, fields = {}) => ({
      ...about("checkin", visit),
      at: at(),
      lat: -23.5614,
      lon: -46.6559,
      ...fields,
    }),
    undoCheckIn: (visit) => ({ ...about("undo_checkin", visit), at: at() }),
    answer,
    observe: (visit, template, stepId, product, value) => ({
      ...answer(visit, template, stepId, value),
      type: "product",
      productId: product.id,
    }),
    notDone: (visit, template, fields = {}) => ({
      ...onTask("not_done", visit, template),
      reason: "No stock",
      ...fields,
    }),
    resumeTask: (visit, template) => onTask("undo_not_done", visit, template),
    checkOut: (visit, fields = {}) => ({ ...about("checkout", visit), at: at(), ...fields }),
    skip: (visit, reason = "Store closed") => ({ ...about("skip", visit), at: at(), reason }),
    send: (promoter, ...changes) => promoter.call(sync, { body: { sentAt: at(), changes } }),
  };
}
