import { exportProducts } from "@shelftrail/domain/api/imports";
import type { Product } from "@shelftrail/domain/api/products";
import { ofBrand } from "../../brands/names";
import { inBatches } from "../../jobs/batches";
import { exportHandlers, type ExportColumn } from "../../sheets/export";
import { liveProducts } from "../read";

const COLUMNS: ExportColumn<Omit<Product, "chains"> & { chains: string }>[] = [
  { field: "name", en: "Product name", pt: "Nome do produto", width: 44 },
  { field: "ean", en: "Barcode", pt: "Código de barras", width: 18 },
  { field: "code", en: "Code", pt: "Código" },
  { field: "category", en: "Category", pt: "Categoria", width: 22 },
  { field: "chains", en: "Chains", pt: "Redes", width: 36 },
  { field: "competitor", en: "Competitor", pt: "Concorrente" },
  { field: "brand", en: "Brand", pt: "Marca", width: 22 },
];

export const productExports = exportHandlers(exportProducts, {
  name: { en: "Products", pt: "Produtos" },
  columns: COLUMNS,
  async batches({ transact, query }) {
    const products = await transact((tx) =>
      liveProducts(tx)
        .where(ofBrand("p.brandId", query))
        .orderBy("b.key")
        .orderBy("p.sortName")
        .orderBy("p.id")
        .execute(),
    );
    return inBatches(
      products.map((product) => ({ ...product, chains: product.chains.join(", ") })),
    );
  },
});
