import type { Endpoint } from "@shelftrail/domain/api/endpoint";
import type { SheetFormat } from "@shelftrail/domain/api/exports";
import type { Translated } from "@shelftrail/domain/language";
import type { Actor } from "../http/actor";
import { handleInSteps, type Call, type Transact } from "../http/handler";
import type { SheetColumn, SheetLayout } from "./layout";
import { sheetDownload } from "./send";

/** With its title in each language, which the matching import knows. */
export type ExportColumn<Row> = Translated &
  Pick<SheetColumn<Row>, "width" | "kind"> & { field: keyof Row };

type Download = Endpoint & { access: "office"; download: string };

interface Export<E extends Download, Row> {
  name: Translated;
  columns: readonly ExportColumn<Row>[];
  batches(
    call: Call<E> & { actor: Actor; transact: Transact },
  ): Promise<SheetLayout<Row>["batches"]>;
}

const YES: Translated = { en: "yes", pt: "sim" };
const NO: Translated = { en: "no", pt: "não" };

/** Serves a list as the sheet that imports back unchanged, in each format. */
export const exportHandlers = <E extends Download, Row>(
  endpoints: Record<SheetFormat, E>,
  { name, columns, batches }: Export<E, Row>,
) =>
  (["csv", "xlsx"] as const).map((format) =>
    handleInSteps<Download>(endpoints[format], async (call) => {
      const { reply, actor, language } = call;
      const cellOf = (value: unknown) => {
        if (typeof value === "boolean") return (value ? YES : NO)[language];
        return typeof value === "number" || typeof value === "string" ? value : null;
      };
      const fileName = `${name[language].toLowerCase().replaceAll(" ", "-")}-${actor.today}`;
      return sheetDownload(reply, fileName, format, {
        name: name[language],
        language,
        columns: columns.map(({ field, width, kind, ...titles }) => ({
          title: titles[language],
          width,
          kind,
          value: (row: Row) => cellOf(row[field]),
        })),
        batches: await batches(call as Parameters<typeof batches>[0]),
      });
    }),
  );
