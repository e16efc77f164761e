import { preparePage } from "./preparePage";

/**
 * Starts once the bundle's top level has returned. To take a stack trace that holds that level, as
 * for a warning or for its developer tools, Chromium parses the whole bundle again.
 */
export function launch(startApp: () => void) {
  void Promise.resolve().then(() => {
    preparePage();
    startApp();
  });
}
