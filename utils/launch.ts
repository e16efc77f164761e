/** Only the web app has a page to prepare first. */
export const launch = (startApp: () => void) => startApp();
