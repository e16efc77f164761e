import { FEED_NAMES, openClientBook, openClientPage } from "@shelftrail/domain/api/clientLinks";
import { notFound } from "@shelftrail/domain/api/problems";
import type { Tx } from "../db/transaction";
import { reportedProblem } from "../http/errors";
import { handlePublic, type Call } from "../http/handler";
import { html } from "../notices/html";
import { gatherBook } from "../reports/book/contents";
import { writeBook } from "../reports/book/writeBook";
import { baseName } from "../reports/edition";
import { offerAs } from "../sheets/send";
import { clientWith } from "./client";
import { delivery } from "./delivery";
import { filters, storesOf } from "./filters";
import { findings } from "./findings";
import { addressesOf } from "./links";
import { photos } from "./photos";
import { clientPage } from "./style";
import { viewOf, type View } from "./view";
import { WORDS } from "./words";

/** Keeps a file's name or a query on one line. */
const unbroken = (text: string) =>
  text
    .split(/(\w+\.csv|\?days=\d+)/)
    .map((part, place) => (place % 2 === 1 ? html`<span class="whole">${part}</span>` : part));

function data(_: Tx, { words, edition, token }: View) {
  const { feeds } = addressesOf(edition.services.settings, token);
  return html`<div class="card">
    <p>${unbroken(words.feedsNote)}</p>
    ${FEED_NAMES.map(
      (name) =>
        html`<p>
          <b>${words.feeds[name]}</b
          ><a class="address" href="${feeds[name]}">${unbroken(feeds[name])}</a>
        </p>`,
    )}
    <small>${words.private}</small>
  </div>`;
}

const TABS = { delivery, findings, photos, data };

async function bodyOf(tx: Tx, view: View) {
  const { words, brand, linkTo } = view;
  const { company } = view.edition;
  const stores = await storesOf(tx, view);
  const tabs = (Object.keys(TABS) as View["tab"][]).map((tab) => {
    const current = tab === view.tab && html`aria-current="page"`;
    return html`<a href="${linkTo({ tab })}" ${current}>${words.tabs[tab]}</a>`;
  });

  return html`<header>
      <div>
        <h1>${brand}</h1>
        <p>${words.preparedBy} ${company.name}</p>
        <nav>${tabs}</nav>
      </div>
    </header>
    <main>
      ${view.tab !== "data" && filters(view, stores)} ${await TABS[view.tab](tx, view, stores)}
    </main>
    <footer>
      <small>Shelftrail · ${words.timesIn} ${company.timezone.replaceAll("_", " ")}</small>
      <a href="${linkTo({ language: view.language === "en" ? "pt" : "en" })}"
        >${words.otherLanguage}</a
      >
    </footer>`;
}

/** A person reads these addresses in a browser, so a refusal or a fault is a page too. */
async function inView<Result>(
  call: Call<typeof openClientPage | typeof openClientBook>,
  show: (view: View) => Promise<Result>,
) {
  const { params, query, reply, services } = call;
  const language = query.language ?? call.language;
  try {
    return await show(await viewOf(await clientWith(params.token, call), query, language));
  } catch (error) {
    const problem = reportedProblem(error as Error, call.request);
    const words = WORDS[language];
    const isGone = problem.code === notFound.code;
    const title = isGone ? words.gone : words.refused;
    const { url } = addressesOf(services.settings, params.token);
    const body = html`<main>
      <div class="card">
        <h1>${title}</h1>
        <p>${isGone ? words.goneHint : problem.text[language]}</p>
      </div>
      ${!isGone && html`<a class="button" href="${url}">${words.back}</a>`}
    </main>`;
    return clientPage(reply.status(problem.status), { language, title, body });
  }
}

const page = handlePublic(openClientPage, (call) =>
  inView(call, async (view) => {
    const body = await view.transact((tx) => bodyOf(tx, view));
    return clientPage(call.reply, { language: view.language, title: view.brand, body });
  }),
);

const book = handlePublic(openClientBook, (call) =>
  inView(call, async ({ edition, transact, filter }) => {
    const gathered = await gatherBook(edition, transact);
    offerAs(call.reply, `${baseName(edition.words.photoBook, filter)}.pdf`);
    return writeBook(gathered);
  }),
);

export const pageHandlers = [page, book];
