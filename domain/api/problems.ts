import { defineProblem } from "../problem";

// Refusals that any endpoint can give. Each subject declares its own beside its endpoints.

export const noSession = defineProblem("no_session", 401, {
  en: "Your session has ended. Sign in again.",
  pt: "Sua sessão terminou. Entre novamente.",
});

export const wrongRole = defineProblem("wrong_role", 403, {
  en: "Your role does not allow this.",
  pt: "Sua função não permite fazer isso.",
});

export const accountInactive = defineProblem("account_inactive", 403, {
  en: "This account was deactivated. Talk to your company's admin.",
  pt: "Esta conta foi desativada. Fale com o administrador da sua empresa.",
});

export const notFound = defineProblem("not_found", 404, {
  en: "This does not exist, or is no longer available to you.",
  pt: "Isto não existe ou não está mais disponível para você.",
});

export const unreadableRequest = defineProblem("unreadable_request", 400, {
  en: "The request could not be read.",
  pt: "Não foi possível ler a solicitação.",
});

export const tooLarge = defineProblem("too_large", 413, ({ limitMb }: { limitMb: number }) => ({
  en: `This is too large. The limit is ${limitMb} MB.`,
  pt: `Tamanho excedido. O limite é de ${limitMb} MB.`,
}));

export const wrongContentType = defineProblem("wrong_content_type", 415, {
  en: "This call does not take that type of content.",
  pt: "Esta chamada não aceita esse tipo de conteúdo.",
});

export const serverFault = defineProblem("server_fault", 500, {
  en: "Something went wrong on our side. Try again in a moment.",
  pt: "Algo deu errado do nosso lado. Tente de novo em instantes.",
});

export const unavailable = defineProblem("unavailable", 503, {
  en: "The server cannot answer right now. Try again in a moment.",
  pt: "O servidor não pode responder agora. Tente de novo em instantes.",
});
