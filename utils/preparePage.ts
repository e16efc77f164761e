/** Only the web app has a page to prepare. */
export function preparePage() {}
