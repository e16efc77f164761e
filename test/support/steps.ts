import { press } from "./photograph";

/** More steps for a tour's `act` and `then`. */
export const escape = (page) => page.keyboard.press("Escape");

export const fromMenu = (name) => async (page) => {
  await press(/^(More actions|Mais ações)$/)(page);
  await page.getByRole("menuitem", { name }).click();
};
