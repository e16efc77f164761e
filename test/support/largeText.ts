/** Runs in the page: text grows as on a phone, as far as its own props let it, and boxes do not. */
function scaleText(scale) {
  const TEXT = "[dir=auto], [dir=auto] *, input, textarea, select";
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    "[data-scaled] { font-size: var(--size) !important; line-height: var(--line) !important }",
  );
  document.adoptedStyleSheets = [sheet];

  // A browser is never told these props, so they are read from the component above the element.
  function scaleOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith("__reactFiber"));
    for (let fiber = element[key]?.return; fiber; fiber = fiber.return) {
      if (fiber.stateNode instanceof Element && !fiber.stateNode.matches(TEXT)) break;
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }

  new MutationObserver((changes) => {
    for (const { type, target } of changes) if (type === "attributes") delete target.dataset.scaled;
    const fresh = [...document.querySelectorAll(`:is(${TEXT}):not([data-scaled])`)];
    if (fresh.length === 0) return;
    sheet.disabled = true;
    const plain = fresh.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { "--size": fontSize, "--line": lineHeight };
    });
    sheet.disabled = false;
    fresh.forEach((element, i) => {
      for (const [name, size] of Object.entries(plain[i]))
        element.style.setProperty(name, `calc(${size} * ${scaleOf(element)})`);
      if (plain[i]["--line"] === "normal") element.style.setProperty("--line", "normal");
      element.dataset.scaled = "";
    });
  }).observe(document, { subtree: true, childList: true, attributeFilter: ["class"] });
}

/**
 * Gives a page a phone's text size setting, which browsers lack. Call it before the page loads.
 * `useWindowDimensions` reports the scale too, since layouts depend on it.
 */
export async function enlargeText(page, scale) {
  await page.addInitScript(scaleText, scale);
  await page.route("**/app/**/*.js", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll("{fontScale:1,", `{fontScale:${scale},`);
    await route.fulfill({ body, contentType: "text/javascript" });
  });
}
