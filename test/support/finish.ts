import { AxeBuilder } from "@axe-core/playwright";

/** Runs in the page. */
function roughEdges() {
  const found = [];
  const controls =
    "button, select, textarea, input, [role=button], [role=tab], [role=checkbox], [role=radio], [role=menuitem], [role=link]";
  for (const control of document.querySelectorAll(controls)) {
    const shown =
      control.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !control.closest("[aria-hidden=true]");
    const { height } = control.getBoundingClientRect();
    if (shown && height > 0 && height < 47.5) {
      found.push(`${Math.round(height)} px tall: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  const raw =
    /[\da-f]{8}-[\da-f]{4}-|\b[a-z]+_[a-z_]+\b|\b(undefined|null|NaN|Invalid Date)\b|\[object|{{/g;
  for (const text of new Set(document.body.innerText.match(raw))) found.push(`Raw text: ${text}`);
  if (document.documentElement.scrollWidth > innerWidth) found.push("Wider than the window");
  return found;
}

/** What keeps a screen from being finished: axe's serious findings, small controls, raw ids and codes. */
export async function flawsOf(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.slice(0, 200)}`);
  return [...serious, ...(await page.evaluate(roughEdges))];
}
