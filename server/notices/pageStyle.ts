import { createHash } from "node:crypto";
import { Markup } from "./html";

/** For a page with no script: its style element, and a content policy that allows only that. */
export const pageStyle = (rules: string) => ({
  element: new Markup(`<style>${rules}</style>`),
  contentPolicy: [
    "default-src 'none'",
    `style-src 'sha256-${createHash("sha256").update(rules).digest("base64")}'`,
    "img-src data:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join("; "),
});
