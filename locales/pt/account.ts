import type english from "../en/account";

export default {
  version: "Versão {{version}}",
  signIn: "Entrar",
  email: "E-mail",
  password: "Senha",
} satisfies typeof english;
