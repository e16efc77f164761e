import { SESSION_MODE_HEADER } from "@shelftrail/domain/api/accounts";
import type { Exchange } from "../http/handler";
import { FILES_COOKIE, SESSION_LIFE_MS } from "../http/tokens";

const REFRESH_COOKIE = "shelftrail_session";
const REFRESH_PATH = "/auth";

/** Another site's page cannot send this header, so it cannot make use of the cookie. */
export const usesCookies = ({ request }: Exchange) =>
  request.headers[SESSION_MODE_HEADER] === "cookie";

export const refreshCookie = (exchange: Exchange) =>
  usesCookies(exchange) ? exchange.request.cookies[REFRESH_COOKIE] : undefined;

const attributes = ({ services }: Exchange, path: string) => ({
  path,
  httpOnly: true,
  // The files cookie only downloads, and a link in a sheet or a mail must be able to use it.
  sameSite: path === REFRESH_PATH ? ("strict" as const) : ("lax" as const),
  secure: services.settings.PUBLIC_URL.startsWith("https:"),
  maxAge: SESSION_LIFE_MS / 1000,
});

export function setCookies(exchange: Exchange, refreshToken: string, filesToken: string) {
  exchange.reply
    .setCookie(REFRESH_COOKIE, refreshToken, attributes(exchange, REFRESH_PATH))
    .setCookie(FILES_COOKIE, filesToken, attributes(exchange, "/"));
}

export function clearCookies(exchange: Exchange) {
  exchange.reply
    .clearCookie(REFRESH_COOKIE, attributes(exchange, REFRESH_PATH))
    .clearCookie(FILES_COOKIE, attributes(exchange, "/"));
}
