import { isCutShort } from "./cells";
import { mostly } from "./columns";

export const EMAIL_CLUES = {
  titles: "e-mail, correo, correo electrónico, e-mail address, endereço de e-mail, mail",
  starts: "email, correo",
  fits: mostly((text) => text.includes("@")),
};

export const PHONE_CLUES = {
  titles: `celular, mobile, móvil, whatsapp, cell phone, mobile phone, telefone celular, phone, telefone,
    teléfono, telephone, telemóvel, phone number, número de telefone, fone, tel, cel,
    contact phone, telefone de contato, teléfono de contacto`,
  maybe: "contato, contacto, contact",
  starts: "telefone, teléfono, phone, celular, whatsapp, fone, tel",
  fits: mostly((text) => isCutShort(text) || /^\P{L}{8,}$/u.test(text)),
};
