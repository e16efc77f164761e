import { OFFICE, OUR_MARK, OUR_OFFICE } from "../../support/accessRows";

async function ofStockOut({ agency, visit, template, server }) {
  const { id: productId } = await agency.insert("products", { name: OUR_MARK });
  await agency.insert("observations", {
    visitId: visit.id,
    storeId: visit.storeId,
    date: visit.date,
    templateId: template.id,
    templateVersion: 1,
    stepId: "shelf",
    productId,
    clientId: productId,
    answeredAt: server.clock.now(),
    present: false,
  });
  return { query: { from: visit.date, to: visit.date, productId } };
}

export default {
  "GET /findings": [OFFICE, ofStockOut],
  "GET /findings/counts": [OFFICE, ofStockOut],
  "GET /findings/shelf": [OFFICE, ofStockOut],
  "GET /findings/prices": [OUR_OFFICE, ofStockOut],
};
