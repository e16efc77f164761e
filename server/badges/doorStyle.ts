import { LOOK } from "../notices/look";
import { styledPage } from "../notices/styledPage";

export const inDoorStyle = styledPage(`
body { margin: 0; padding: 16px; background: ${LOOK.ground}; color: ${LOOK.text};
  font: 16px/1.4 ${LOOK.font}; text-align: center; overflow-wrap: anywhere }
main { max-width: 420px; margin: 2vh auto 0; overflow: hidden; background: ${LOOK.card};
  border-radius: 15px; box-shadow: 0 2px 12px #0003 }
h1, h2, p, dl, dd { margin: 0 }
header { padding: 20px; color: ${LOOK.card} }
header:only-child { padding: 56px 20px }
.go { background: ${LOOK.done} }
.caution { background: ${LOOK.warning} }
.stop { background: ${LOOK.error} }
svg { display: block; width: 64px; margin: 0 auto 4px; fill: none; stroke: currentColor;
  stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
h1 { margin-bottom: 4px; font-size: 32px; line-height: 1.2 }
section { padding: 20px }
img { display: block; width: 180px; height: 216px; margin: 0 auto 14px; border-radius: 10px; object-fit: cover }
h2 { color: ${LOOK.heading}; font-size: 24px; line-height: 1.2 }
section p { margin-top: 6px; font-size: 18px }
dl { display: flex; border-top: 1px solid ${LOOK.line} }
dl div { flex: 1; padding: 12px 6px }
dl div + div { border-left: 1px solid ${LOOK.line} }
dt, footer { color: ${LOOK.muted}; font-size: 14px }
dd { color: ${LOOK.heading}; font-size: 18px; font-weight: 600 }
footer { padding: 14px 0 }
footer strong { display: block; color: ${LOOK.heading}; font-size: 16px }
`);
