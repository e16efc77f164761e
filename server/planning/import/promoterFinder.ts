import { isPhone, phoneKey } from "@shelftrail/domain/rules/phone";
import type { Tx } from "../../db/transaction";
import { KeyIndex, nameKey, suggester } from "../../sheets/import/likeness";
import type { Questions } from "../../sheets/import/questions";
import { remembered } from "../../sheets/import/remembered";
import { quote, RowRefusal } from "../../sheets/read/sheetRow";
import type { RouteRow } from "./routeSheet";

/** Those who can be given work, by id. */
export async function loadPromoters({ db }: Tx) {
  const rows = await db
    .selectFrom("users")
    .select(["id", "name", "email", "phone"])
    .where("role", "=", "promoter")
    .where("status", "<>", "inactive")
    .orderBy("nameKey")
    .orderBy("id")
    .execute();
  return new Map(
    rows.map(({ id, name, email, phone }) => [
      id,
      { id, name, phone, contact: email || (phone ?? "") },
    ]),
  );
}
export type Promoters = Awaited<ReturnType<typeof loadPromoters>>;
export type Promoter = NonNullable<ReturnType<Promoters["get"]>>;

const keyOfText = (text: string) =>
  text.includes("@") ? text.toLowerCase() : isPhone(text) ? phoneKey(text) : nameKey(text);

const NOBODY = { en: "There is no promoter.", pt: "Não há promotor." };
const FIX = {
  en: "Write a promoter's e-mail, or their name as it is in Team.",
  pt: "Escreva o e-mail de um promotor, ou o nome dele como está em Equipe.",
};

/** Gives a function that finds each row's promoter, or has the user say who. Call it for the rows in order. */
export function promoterFinder(promoters: Promoters, questions: Questions) {
  const index = new KeyIndex<Promoter>();
  for (const promoter of promoters.values()) {
    const { name, contact, phone } = promoter;
    index.add(promoter, [name, contact || [], phone ?? []].flat().map(keyOfText));
  }
  const suggest = suggester([...promoters.values()], ({ name }) => name);
  const keyOf = remembered(keyOfText);
  let above: RouteRow | undefined;

  /** Merged cells are blank below their first row once they are saved as CSV. */
  function namingRow(row: RouteRow) {
    if (row.promoter || row.contact) return (above = row);
    if (!above)
      throw new RowRefusal({ en: `${NOBODY.en} ${FIX.en}`, pt: `${NOBODY.pt} ${FIX.pt}` });
    const label = { en: "Take the one from the row above", pt: "Usar o da linha de cima" };
    questions.ask("no promoter", row.row, () => ({
      kind: "reading",
      text: NOBODY,
      fix: FIX,
      options: [{ value: "above", label }],
    }));
    return above;
  }

  return (row: RouteRow): Promoter => {
    const { promoter, contact } = namingRow(row);
    const [named, reached] = [promoter, contact].map((text) => index.get(keyOf(text)));
    const agreed = reached.filter((person) => named.length === 0 || named.includes(person));
    const found = agreed.length > 0 ? agreed : [...named, ...reached];
    if (found.length === 1) return found[0];

    const shown = quote([promoter, contact].filter(Boolean).join(" · "));
    const answer = questions.ask(`promoter ${keyOf(promoter)}\n${keyOf(contact)}`, row.row, () => ({
      kind: "promoter",
      text:
        found.length > 0
          ? {
              en: `${shown} fits more than one promoter.`,
              pt: `${shown} corresponde a mais de um promotor.`,
            }
          : { en: `There is no promoter ${shown}.`, pt: `Não existe o promotor ${shown}.` },
      fix: FIX,
      options: (found.length > 0 ? found.slice(0, 10) : suggest(promoter || contact)).map(
        (person) => ({
          value: person.id,
          label: person.name,
          detail: person.contact,
        }),
      ),
      accepts: (id) => promoters.has(id),
    }));
    return promoters.get(answer)!;
  };
}
