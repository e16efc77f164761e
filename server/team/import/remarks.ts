import { quote } from "../../sheets/read/sheetRow";

/** What an import of the team says about single rows. */
export const REMARKS = {
  incomplete: {
    en: "The name or the e-mail is blank. Fill in both.",
    pt: "O nome ou o e-mail está em branco. Preencha os dois.",
  },
  emailRepeated: (email: string, row: number) => ({
    en: `Row ${row} already has the e-mail ${quote(email)}. Give each person their own.`,
    pt: `A linha ${row} já tem o e-mail ${quote(email)}. Cada pessoa precisa do seu.`,
  }),
  ownRole: {
    en: "An import cannot change your own role. Another admin can do that in Team.",
    pt: "Uma importação não pode mudar a sua própria função. Outro administrador pode fazer isso em Equipe.",
  },
  deactivated: (email: string) => ({
    en: `${quote(email)} is deactivated. Reactivate this person in Team first.`,
    pt: `A conta de ${quote(email)} está desativada. Reative-a primeiro em Equipe.`,
  }),
  supervisorUnknown: (written: string) => ({
    en: `The supervisor was not set: ${quote(written)} is not exactly one other supervisor or admin. Write their e-mail.`,
    pt: `O supervisor não foi definido: ${quote(written)} não corresponde a um único outro supervisor ou administrador. Escreva o e-mail dessa pessoa.`,
  }),
  homeNotFound: (address: string) => ({
    en: `The home was not set: ${quote(address)} was not found for certain. Place it on this person's page.`,
    pt: `A casa não foi definida: ${quote(address)} não foi localizado com certeza. Marque-a na página desta pessoa.`,
  }),
};
