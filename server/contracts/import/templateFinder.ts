import { groupBy } from "@shelftrail/domain/rules/groupBy";
import type { Tx } from "../../db/transaction";
import { KeyIndex, nameKey, suggester } from "../../sheets/import/likeness";
import type { Choice, Questions } from "../../sheets/import/questions";
import { remembered } from "../../sheets/import/remembered";
import { quote } from "../../sheets/read/sheetRow";
import { currentTemplates } from "../../templates/records";

/** The templates by id, each with a `label` that adds its brand where the name alone would not tell it. */
export async function loadTemplates(tx: Tx) {
  const rows = await currentTemplates(tx).orderBy("tv.name").orderBy("t.id").execute();
  const namesakes = groupBy(rows, ({ name }) => nameKey(name));
  return new Map(
    rows.map(({ id, name, brand, brandId }) => {
      const isShared = brand && namesakes.get(nameKey(name))?.length !== 1;
      return [id, { id, name, brand, brandId, label: isShared ? `${name} (${brand})` : name }];
    }),
  );
}
export type Templates = Awaited<ReturnType<typeof loadTemplates>>;
type Template = NonNullable<ReturnType<Templates["get"]>>;

const MOST_OPTIONS = 6;

/** Finds templates by their own name or their brand's. Where that gives none or several, the user says which. */
export function templateFinder(templates: Templates, questions: Questions, more: Choice[] = []) {
  const all = [...templates.values()];
  const index = new KeyIndex<Template>();
  for (const template of all) {
    const { name, label, brand } = template;
    index.add(template, [nameKey(name), nameKey(label), `brand\n${nameKey(brand ?? "")}`]);
  }
  const suggest = suggester(all, ({ name, brand }) => `${name} ${brand ?? ""}`);
  const keyOf = remembered(nameKey);

  function search(name: string, brand: string) {
    const ofBrand = index.get(`brand\n${keyOf(brand)}`);
    if (!name) return brand ? ofBrand : all;
    const named = index.get(keyOf(name));
    const both = named.filter((template) => brand && ofBrand.includes(template));
    return [both, named].find(({ length }) => length > 0) ?? index.get(`brand\n${keyOf(name)}`);
  }

  /** A template's id, or the value of one of `more`. */
  function find(name: string, brand: string, row: number): string {
    const found = search(name, brand);
    if (found.length === 1) return found[0].id;
    const shown = quote([name, brand].filter(Boolean).join(" · "));
    return questions.ask(`template ${keyOf(name)}\n${keyOf(brand)}`, row, () => ({
      kind: "template",
      text:
        name || brand
          ? {
              en: `Which task template is meant by ${shown}?`,
              pt: `Qual é o modelo de tarefa de ${shown}?`,
            }
          : {
              en: "Which task template are these rows for?",
              pt: "Para qual modelo de tarefa são estas linhas?",
            },
      fix: {
        en: "Write a template's name in a column called Task.",
        pt: "Escreva o nome de um modelo em uma coluna chamada Tarefa.",
      },
      options: [
        ...(found.length > 0 ? found : suggest(`${name} ${brand}`))
          .slice(0, MOST_OPTIONS)
          .map((each) => ({ value: each.id, label: each.name, detail: each.brand ?? undefined })),
        ...more,
      ],
      accepts: (id) => templates.has(id),
    }));
  }

  return { find, knows: (text: string) => search(text, "").length > 0 };
}
