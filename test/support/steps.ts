import { press } from "./photograph";

/** More steps for a tour's `act` and `then`. */
export const escape = (page) => page.keyboard.press("Escape");

export const openMenu = press(/^(More actions|Mais ações)$/);

/** Refreshes a loaded screen while the calls under `path` fail. */
export const goStale = (path) => async (page) => {
  await page.waitForLoadState("networkidle");
  await page.route(
    ({ pathname }) => pathname.startsWith(path),
    (route) => route.fulfill({ status: 500, body: "" }),
  );
  await press(/^(Refresh|Atualizar)$/)(page);
};

export const fromMenu = (name) => async (page) => {
  await openMenu(page);
  await page.getByRole("menuitem", { name }).click();
};
