import { notFound } from "@shelftrail/domain/api/problems";
import { folded } from "@shelftrail/domain/rules/folded";
import type { Tx } from "../../db/transaction";
import { quote, RowRefusal } from "../../sheets/read/sheetRow";

/** The brands that a sheet may name, and the one that it was sent for, if any. */
export async function brandChecker({ db }: Tx, brandId: string | undefined) {
  const brands = await db.selectFrom("brands").select(["id", "name"]).execute();
  const chosen = brands.find(({ id }) => id === brandId);
  if (brandId && !chosen) throw notFound();
  const byName = new Map(brands.map((brand) => [folded(brand.name), brand]));
  const named = (name: string) => byName.get(folded(name));

  /** A client's sheet may name its own labels, but not another client. */
  function check(name: string) {
    if (chosen && (named(name) ?? chosen) !== chosen)
      throw new RowRefusal({
        en: `This row is for ${quote(name)}, and you are importing for ${quote(chosen.name)}.`,
        pt: `Esta linha é de ${quote(name)}, e você está importando para ${quote(chosen.name)}.`,
      });
  }
  return { chosen, named, check };
}
