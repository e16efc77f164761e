export const colors = {
  action: "#347ab8",
  actionText: "#2f6fa8",
  text: "#333333",
  muted: "#666666",
  heading: "#1f3759",
  success: "#008000",
  warning: "#c2410c",
  error: "#c62828",
  waiting: "#8a5a00",
  screen: "#fafafa",
  card: "#ffffff",
  onFill: "#ffffff",
  line: "#cccccc",
  faintLine: "#e6e6e6",
  outline: "#858585",
  hover: "#f3f7fb",
  pressed: "rgba(52, 122, 184, 0.12)",
  pressedFill: "rgba(0, 0, 0, 0.24)",
  scrim: "rgba(0, 0, 0, 0.7)",
  viewer: "#111111",
} as const;

/** Each meaning's colours: `fill` under white text, `ink` for text and icons, `tint` behind ink. */
export const tones = {
  info: { fill: colors.action, ink: colors.actionText, tint: "#ebf3fa" },
  success: { fill: colors.success, ink: colors.success, tint: "#edf7ed" },
  warning: { fill: colors.warning, ink: colors.warning, tint: "#fef2eb" },
  error: { fill: colors.error, ink: colors.error, tint: "#fceeee" },
  waiting: { fill: colors.waiting, ink: colors.waiting, tint: "#fdf5e3" },
  neutral: { fill: colors.muted, ink: colors.muted, tint: "#f0f0f0" },
} as const;
export type Tone = keyof typeof tones;

export const fontSizes = { caption: 12, small: 14, body: 16, heading: 20, count: 30 } as const;
/** How far a phone's text size enlarges big type, a grid's labels, and bars that are always in view. */
export const mostTextScale = { heading: 1.6, count: 1.4, grid: 1.3, bar: 1.15 } as const;
export const radii = { control: 5, card: 8, thumbnail: 10, dialog: 15, round: 999 } as const;
export const spacing = { xs: 5, sm: 10, md: 15, lg: 20, xl: 30 } as const;

export const sizes = {
  control: 48,
  bar: 56,
  icon: 22,
  rail: 240,
  /** The widest that a form or a page of reading gets. */
  column: 720,
  /** From this window width on, the desk layout is used. */
  wide: 900,
} as const;

export const shadows = {
  raised: "0 1px 4px rgba(0, 0, 0, 0.16)",
  floating: "0 6px 20px rgba(0, 0, 0, 0.22)",
} as const;
