import { givenPassword } from "@shelftrail/domain/api/accounts";
import { email, filledText, id } from "@shelftrail/domain/api/fields";
import { phone } from "@shelftrail/domain/api/users";
import { explain } from "@shelftrail/domain/validation";
import { z } from "zod";

/** What one field holds: an e-mail, a phone number, or neither. */
export const contactIn = (typed: string) => ({
  email: email.safeParse(typed).data,
  phone: phone.safeParse(typed).data,
});

export const signInForm = z.object({
  contact: filledText(254).refine(
    (typed) => Object.values(contactIn(typed)).some(Boolean),
    explain({
      en: "Enter a valid e-mail address, or a phone number with its area code.",
      pt: "Digite um e-mail válido ou um telefone com DDD.",
    }),
  ),
  password: givenPassword,
  companyId: id.optional(),
});
