import { expect } from "./browser";

const MOST_TABS = 40;

/** Runs in the page: the key that leads towards a control, or none once it has the focus. */
function keyTowards(control) {
  const focused = document.activeElement;
  if (control === focused) return undefined;
  const behind = focused.compareDocumentPosition(control) & Node.DOCUMENT_POSITION_PRECEDING;
  return behind ? "Shift+Tab" : "Tab";
}

/** Works a page with no pointer: each control is reached by Tab, as a person would reach it. */
export function keyboardOf(page) {
  async function reach(role, name) {
    const control = page.getByRole(role, { name, exact: true }).last();
    for (let tabs = 0; tabs < MOST_TABS; tabs++) {
      const key = await control.evaluate(keyTowards);
      if (!key) break;
      await page.keyboard.press(key);
    }
    await expect(control).toBeFocused();
  }

  const strike = (role, key) => async (name) => {
    await reach(role, name);
    await page.keyboard.press(key);
  };
  const press = strike("button", "Enter");

  return {
    press,
    open: strike("tab", "Enter"),
    tick: strike("checkbox", "Space"),
    async type(name, words) {
      await strike("textbox", "ControlOrMeta+A")(name);
      await page.keyboard.type(words);
    },
    async choose(button, name, content) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(button)]);
      await chooser.setFiles({ name, mimeType: "", buffer: Buffer.from(content) });
    },
  };
}
