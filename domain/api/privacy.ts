import { z } from "zod";
import { LANGUAGES } from "../language";
import { defineEndpoint } from "./endpoint";

export const openPrivacyPage = defineEndpoint({
  method: "GET",
  path: "/privacy",
  summary: "A page that says what is collected; with PRIVACY_URL set, a redirect to that",
  access: "public",
  query: z.object({ language: z.enum(LANGUAGES).optional() }),
  download: "text/html; charset=utf-8",
});
