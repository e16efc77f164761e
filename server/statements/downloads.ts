import { exportMonth } from "@shelftrail/domain/api/months";
import { exportBrandStatement, exportPromoterStatements } from "@shelftrail/domain/api/statements";
import type { Actor } from "../http/actor";
import { handle, handleInSteps, type Call, type Transact } from "../http/handler";
import { offerAs, sheetDownload } from "../sheets/send";
import { brandStatement } from "./brandStatements";
import { fileName, monthBundle } from "./bundle";
import { loadMonth } from "./month";
import { brandSheet, promoterSheet } from "./sheets";
import { statementPdf } from "./statementPdf";
import { WORDS } from "./words";

type BrandCall = Call<typeof exportBrandStatement.pdf> & { actor: Actor; transact: Transact };

const asked = ({ transact, query, actor, language }: BrandCall) =>
  transact(async (tx) => {
    const month = await loadMonth(tx, query.month, actor.today);
    const statement = await brandStatement(tx, month, query.brandId ?? null, language);
    return { statement, name: fileName(WORDS[language].statement, statement.brand, query.month) };
  });

const pdf = handleInSteps(exportBrandStatement.pdf, async (call) => {
  const { statement, name } = await asked(call);
  offerAs(call.reply, `${name}.pdf`);
  return statementPdf(statement, call.language);
});

const sheets = (["csv", "xlsx"] as const).flatMap((format) => [
  handleInSteps(exportBrandStatement[format], async (call) => {
    const { statement, name } = await asked(call);
    return sheetDownload(
      call.reply,
      name,
      format,
      brandSheet(call.transact, statement, call.language),
    );
  }),
  handle(exportPromoterStatements[format], async ({ tx, actor, query, language, reply }) => {
    const sheet = await promoterSheet(tx, await loadMonth(tx, query.month, actor.today), language);
    return sheetDownload(reply, fileName(sheet.name, null, query.month), format, sheet);
  }),
]);

const everything = handleInSteps(exportMonth, async (call) => {
  const month = await call.transact((tx) => loadMonth(tx, call.params.month, call.actor.today));
  offerAs(call.reply, `${fileName("Shelftrail", month.companyName, month.month)}.zip`);
  return monthBundle({ ...call, month, language: call.query.language ?? call.language });
});

export const downloadHandlers = [pdf, ...sheets, everything];
