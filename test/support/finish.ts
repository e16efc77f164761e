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

/** Runs in the page: text of the topmost layer that cannot be read whole. */
function spoiltText() {
  const SLACK = 2;
  /** An ellipsis is a choice, unless it leaves fewer ems than this. */
  const LEAST_EMS = 5;
  /** A longer word, such as a link, may have to be broken. */
  const LONGEST_WORD = 16;
  const AXES = [
    ["left", "right", "overflowX"],
    ["top", "bottom", "overflowY"],
  ];

  function linesOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    // Only the middle of a line is ink.
    return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => ({
      left,
      right,
      top: top + height / 5,
      bottom: bottom - height / 5,
    }));
  }

  const scrolls = (overflow) => /auto|scroll/.test(overflow);
  const isDrawn = (style) =>
    style.backgroundColor !== "rgba(0, 0, 0, 0)" || style.borderWidth !== "0px";

  /** Goes out through the boxes around a text, and keeps the words that stay in view. */
  function fit(element, words) {
    let axes = AXES;
    let flaw, scroller;
    for (let box = element; box && axes.length > 0; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.display === "inline" || style.display === "contents") continue;
      const edges = box.getBoundingClientRect();
      if (scrolls(style.overflow)) scroller ??= box;
      axes = axes.filter(([, , overflow]) => !scrolls(style[overflow]));
      const isOut = (word) =>
        axes.some(([from, to]) => word[from] < edges[from] - SLACK || word[to] > edges[to] + SLACK);
      if (!words.some(isOut)) continue;
      if (style.textOverflow === "ellipsis") {
        if (edges.width < LEAST_EMS * parseFloat(style.fontSize)) flaw ??= "Shortened too far";
        words = words.filter((word) => !isOut(word));
      } else if (style.overflow !== "visible") flaw ??= "Cut off";
      else if (isDrawn(style)) flaw ??= "Out of its box";
    }
    return { words, flaw, scroller };
  }

  const found = [];
  const seen = [];
  const touch = (a, b) =>
    AXES.every(([from, to]) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > SLACK);
  const layer =
    [...document.querySelectorAll("[aria-modal=true], [role=menu]")].at(-1) ?? document.body;
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const shown = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    // A toast lies over the screen, and a map is cut off at its edges.
    if (!shown || element.closest("[aria-hidden=true], [role=alert], [data-testid=map]")) continue;
    const text = element.textContent.slice(0, 60);
    const pieces = [...node.data.matchAll(/[^\s\-–/]+/g)].map(({ 0: word, index }) => {
      const lines = linesOf(node, index, index + word.length);
      const broken = lines.some(({ top }) => top > lines[0].bottom);
      if (broken && word.length <= LONGEST_WORD) found.push(`Broken word: ${word}`);
      return lines;
    });
    const { words, flaw, scroller } = fit(element, pieces.flat());
    if (flaw) found.push(`${flaw}: ${text}`);
    for (const other of seen)
      if (other.scroller === scroller && other.words.some((a) => words.some((b) => touch(a, b))))
        found.push(`Overlapping: ${other.text} | ${text}`);
    seen.push({ text, words, scroller });
  }
  return found;
}

/** What keeps a screen from being finished: axe's serious findings, small controls, raw codes, spoilt text. */
export async function flawsOf(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.slice(0, 200)}`);
  return [...serious, ...(await page.evaluate(roughEdges)), ...(await page.evaluate(spoiltText))];
}
