// Runs while the browser is still reading the app's bundle. A page's first date format and its first
// look into storage are both slow, and Today needs both.
new Intl.DateTimeFormat("en-GB", { hour: "2-digit", timeZone: "Europe/London" }).format();
void localStorage.length;
