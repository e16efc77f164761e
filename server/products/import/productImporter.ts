import { barcodeTaken } from "@shelftrail/domain/api/products";
import { folded } from "@shelftrail/domain/rules/folded";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { brandNamed } from "../../brands/names";
import { onViolation } from "../../db/errors";
import { statement } from "../../db/transaction";
import { inBatches } from "../../jobs/batches";
import { oneImportAtATime, type Importer, type RowResult } from "../../sheets/import/importer";
import { Questions } from "../../sheets/import/questions";
import { attempt } from "../../sheets/read/sheetRow";
import { productsOfBrand } from "../read";
import { planProducts } from "./planProducts";
import type { ProductValues } from "./productSheet";
import { brandChecker } from "./sheetBrands";

const FIELDS = "name, ean, code, category, chains, competitor";

const saveProducts = statement(`
  insert into products (brand_id, id, ${FIELDS})
  select $1, * from json_to_recordset($2)
    sent (id uuid, name text, ean text, code text, category text, chains text[], competitor boolean)
  on conflict (company_id, id) do update set (${FIELDS}) = (${FIELDS.replace(/\w+/g, "excluded.$&")})`);

export const productImporter: Importer<ProductValues> = {
  kind: "products",
  thread: "products/readSheet",
  prepare: async (rows, context) => async (tx) => {
    const { answers, language, dryRun } = context;
    if (!dryRun) await oneImportAtATime(tx, "products");
    const questions = new Questions(answers, language);
    const { chosen, named, check } = await brandChecker(tx, context.brandId);
    const results: RowResult[][] = [];
    const ours = rows.filter(({ row, brand }) => {
      const { refusal } = attempt(() => check(brand ?? ""));
      if (refusal) results.push([refusal.ofRow(row, language)]);
      return !refusal;
    });

    const lists = [...groupBy(ours, ({ brand }) => (chosen ? "" : folded(brand ?? ""))).values()];
    for (const [i, theirs] of lists.entries()) {
      context.onProgress(i / lists.length);
      const known = chosen ?? named(theirs[0].brand ?? "");
      const brand = known?.name ?? theirs[0].brand ?? "";
      const list = known || !brand ? await productsOfBrand(tx, known?.id ?? null) : [];
      const plan = await planProducts(theirs, list, { brand, questions, language });
      results.push(plan.results);
      if (dryRun || plan.changed.length === 0) continue;
      const brandId = (known ?? (await brandNamed(tx, brand)))?.id;
      for (const batch of inBatches(plan.changed)) {
        await tx
          .run(saveProducts, [brandId, JSON.stringify(batch)])
          .catch(onViolation("products_barcode", barcodeTaken));
      }
    }
    return { rows: results.flat(), questions };
  },
};
