import { openPrivacyPage } from "@shelftrail/domain/api/privacy";
import type { Language } from "@shelftrail/domain/language";
import { handlePublic } from "../http/handler";
import { html } from "../notices/html";
import { LOOK } from "../notices/look";
import { styledPage } from "../notices/styledPage";
import { PRIVACY_WORDS } from "./privacyWords";

const send = styledPage(`
body { margin: 0; padding: 16px; background: ${LOOK.ground}; color: ${LOOK.text}; font: 16px/1.5 ${LOOK.font} }
main { max-width: 640px; margin: 2vh auto; padding: 20px; background: ${LOOK.card};
  border: 1px solid ${LOOK.line}; border-top: 5px solid ${LOOK.action}; border-radius: 8px }
h1, h2 { margin: 0; color: ${LOOK.heading}; line-height: 1.2 }
h1 { font-size: 30px }
h2 { margin-top: 28px; font-size: 20px }
ul { margin: 0; padding-left: 20px }
li { margin-top: 10px }
`);

function privacyPage(language: Language) {
  const { title, lead, sections } = PRIVACY_WORDS[language];
  const parts = sections.map(
    ({ heading, points }) =>
      html`<h2>${heading}</h2>
        <ul>
          ${points.map((point) => html`<li>${point}</li>`)}
        </ul>`,
  );
  const body = html`<main>
    <h1>${title}</h1>
    <p>${lead}</p>
    ${parts}
  </main>`;
  return { language, title, body };
}

export const servePrivacyPage = handlePublic(openPrivacyPage, async (call) => {
  const { PRIVACY_URL } = call.services.settings;
  if (PRIVACY_URL) {
    call.reply.status(302).header("location", new URL(PRIVACY_URL).href);
    return "";
  }
  return send(call.reply, privacyPage(call.query.language ?? call.language));
});
