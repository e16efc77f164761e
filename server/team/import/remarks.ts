import { NEW_RECORD } from "@shelftrail/domain/api/imports";
import type { Doubt } from "../../sheets/import/questions";
import { quote, type Note } from "../../sheets/read/sheetRow";

interface Named {
  name: string;
  email: string;
  phone?: string | null;
}

export const contactOf = ({ email, phone }: Named) => email || (phone ?? "");

/** Why a row of the team is left out. */
export const REMARKS = {
  incomplete: {
    en: "Fill in the name, and an e-mail or a phone.",
    pt: "Preencha o nome, e um e-mail ou telefone.",
  },
  repeated: (contact: string, row: number) => ({
    en: `Row ${row} already has ${quote(contact)}. Give each person their own.`,
    pt: `A linha ${row} já tem ${quote(contact)}. Cada pessoa precisa do seu.`,
  }),
  phoneTaken: (phone: string, name: string) => ({
    en: `The phone ${quote(phone)} belongs to ${quote(name)}. Give each person their own.`,
    pt: `O telefone ${quote(phone)} é de ${quote(name)}. Cada pessoa precisa do seu.`,
  }),
  ownRole: {
    en: "An import cannot change your own role. Another admin can do that in Team.",
    pt: "Uma importação não pode mudar a sua própria função. Outro administrador pode fazer isso em Equipe.",
  },
  deactivated: (contact: string) => ({
    en: `${quote(contact)} is deactivated. Reactivate this person in Team first.`,
    pt: `A conta de ${quote(contact)} está desativada. Reative-a primeiro em Equipe.`,
  }),
};

export const NOTES = {
  supervisorUnknown: (written: string): Note => ({
    kind: "supervisor_unknown",
    en: `The supervisor was not set: ${quote(written)} is not exactly one other supervisor or admin. Write their e-mail.`,
    pt: `O supervisor não foi definido: ${quote(written)} não corresponde a um único outro supervisor ou administrador. Escreva o e-mail dessa pessoa.`,
  }),
  homeNotFound: (address: string): Note => ({
    kind: "home_not_found",
    en: `The home was not set: ${quote(address)} was not found for certain. Place it on this person's page.`,
    pt: `A casa não foi definida: ${quote(address)} não foi localizado com certeza. Marque-a na página desta pessoa.`,
  }),
  notAPhone: (written: string): Note => ({
    kind: "contact_unused",
    en: `The phone was not set: ${quote(written)} is not one number with its area code.`,
    pt: `O telefone não foi definido: ${quote(written)} não é um único número com DDD.`,
  }),
  emailKept: (written: string): Note => ({
    kind: "contact_unused",
    en: `The e-mail ${quote(written)} was not set, since this person has already signed in.`,
    pt: `O e-mail ${quote(written)} não foi definido, pois esta pessoa já entrou no aplicativo.`,
  }),
};

export const sameOrNew = (row: Named, namesakes: readonly (Named & { id: string })[]): Doubt => ({
  kind: "same_or_new",
  text: {
    en: `${quote(row.name)} (${contactOf(row)}) has the name of someone whom you invited. Is it the same person, or a new one?`,
    pt: `${quote(row.name)} (${contactOf(row)}) tem o nome de alguém que você convidou. É a mesma pessoa ou uma nova?`,
  },
  fix: { en: "Say which in the preview.", pt: "Responda na prévia." },
  options: [
    ...namesakes.map((person) => ({
      value: person.id,
      label: { en: `The same as ${person.name}`, pt: `A mesma pessoa que ${person.name}` },
      detail: contactOf(person),
    })),
    { value: NEW_RECORD, label: { en: "A new person", pt: "Uma pessoa nova" } },
  ],
});
