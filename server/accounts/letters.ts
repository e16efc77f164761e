import type { Language, Translated } from "@shelftrail/domain/language";
import type { Letter } from "../notices/letter";
import type { Recipient } from "../notices/recipient";
import { INVITATION_DAYS, MAGIC_LINK_MINUTES, type Link } from "./links";

export function invitationLetter(recipient: Recipient, inviter: string, link: Link): Letter {
  const { name, companyName, language } = recipient;
  const inField = recipient.role === "promoter";
  const letters: Translated<Letter> = {
    en: {
      subject: `You are invited to ${companyName} on Shelftrail`,
      heading: `Join ${companyName}`,
      paragraphs: [
        `Hello, ${name}. ${inviter} has invited you to the team on Shelftrail.`,
        inField
          ? "Your routes, tasks, documents and badge will be there, with or without signal."
          : "You will plan routes there, and follow the team's visits as they happen.",
      ],
      actions: [{ label: "Choose a password", ...link }],
      footnote: `This invitation lasts ${INVITATION_DAYS} days. If you did not expect it, ignore it.`,
    },
    pt: {
      subject: `Convite de ${companyName} para o Shelftrail`,
      heading: `Faça parte de ${companyName}`,
      paragraphs: [
        `Olá, ${name}. ${inviter} convidou você para a equipe no Shelftrail.`,
        inField
          ? "Seus roteiros, tarefas, documentos e crachá estarão lá, com ou sem sinal."
          : "Lá você planeja roteiros e acompanha as visitas da equipe enquanto acontecem.",
      ],
      actions: [{ label: "Criar minha senha", ...link }],
      footnote: `Este convite vale por ${INVITATION_DAYS} dias. Se você não o esperava, ignore-o.`,
    },
  };
  return letters[language];
}

export function confirmationLetter({ companyName, language }: Recipient, link: Link): Letter {
  const letters: Translated<Letter> = {
    en: {
      subject: "Confirm your e-mail for Shelftrail",
      heading: "Welcome to Shelftrail",
      paragraphs: [
        `The workspace ${companyName} is ready. Confirm that this address is yours, and you can invite a team of any size.`,
      ],
      actions: [{ label: "Confirm my e-mail", ...link }],
      footnote: `This link lasts ${INVITATION_DAYS} days. If you did not create this workspace, do not confirm it.`,
    },
    pt: {
      subject: "Confirme seu e-mail no Shelftrail",
      heading: "Boas-vindas ao Shelftrail",
      paragraphs: [
        `A empresa ${companyName} está pronta. Confirme que este e-mail é seu para convidar uma equipe de qualquer tamanho.`,
      ],
      actions: [{ label: "Confirmar meu e-mail", ...link }],
      footnote: `Este link vale por ${INVITATION_DAYS} dias. Se você não criou esta empresa, não confirme.`,
    },
  };
  return letters[language];
}

type MagicLink = Link & { companyName: string; endsPassword: boolean };

export function magicLetter(language: Language, links: MagicLink[]): Letter {
  const unproven = links.filter(({ endsPassword }) => endsPassword);
  const actions = (verb: string) =>
    links.map((link) => ({ ...link, label: `${verb} ${link.companyName}` }));
  const letters: Translated<Letter> = {
    en: {
      subject: "Your sign-in link for Shelftrail",
      heading: "Sign in to Shelftrail",
      paragraphs: [
        "No password is needed. If you forgot yours, choose a new one in Profile.",
        ...unproven.map(
          ({ companyName }) =>
            `This address is not confirmed yet for ${companyName}. Its link confirms it and removes the password that was set before, and you then choose a new one.`,
        ),
      ],
      actions: actions("Sign in to"),
      footnote: `A link works once, for ${MAGIC_LINK_MINUTES} minutes. If you did not ask for it, ignore this mail, and do not pass it on.`,
    },
    pt: {
      subject: "Seu link de acesso ao Shelftrail",
      heading: "Entre no Shelftrail",
      paragraphs: [
        "Não precisa de senha. Se esqueceu a sua, crie uma nova em Perfil.",
        ...unproven.map(
          ({ companyName }) =>
            `Este e-mail ainda não foi confirmado em ${companyName}. O link o confirma e remove a senha criada antes; em seguida, você escolhe uma nova.`,
        ),
      ],
      actions: actions("Entrar em"),
      footnote: `O link funciona uma vez, por ${MAGIC_LINK_MINUTES} minutos. Se você não o pediu, ignore este e-mail e não o repasse.`,
    },
  };
  return letters[language];
}
