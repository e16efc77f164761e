/** The app's look, for what the server draws by itself: mail, and the pages that need no account. */
export const LOOK = {
  action: "#347ab8",
  link: "#2f6fa8",
  outline: "#858585",
  heading: "#1f3759",
  text: "#333333",
  muted: "#666666",
  ground: "#fafafa",
  card: "#ffffff",
  line: "#cccccc",
  done: "#008000",
  warning: "#c2410c",
  error: "#c62828",
  font: "system-ui, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif",
  monospace: "ui-monospace, Menlo, Consolas, monospace",
};
