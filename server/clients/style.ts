import { LOOK } from "../notices/look";
import { styledPage } from "../notices/styledPage";

export const clientPage = styledPage(`
* { box-sizing: border-box }
body { margin: 0; background: ${LOOK.ground}; color: ${LOOK.text}; font: 1rem/1.4 ${LOOK.font}; overflow-wrap: break-word }
h1, h2, p, ul, figure { margin: 0; padding: 0 }
a { color: ${LOOK.link} }
small { display: block; color: ${LOOK.muted}; font-size: .8125rem; font-weight: 400 }
header { background: ${LOOK.heading}; color: ${LOOK.card} }
header > div, main, footer { max-width: 1040px; margin: 0 auto; padding: 16px }
header > div { padding-bottom: 0 }
h1 { font-size: min(1.875rem, 10vw); line-height: 1.2 }
h2 { margin-top: 8px; color: ${LOOK.heading}; font-size: 1.25rem }
nav { display: flex; flex-wrap: wrap; margin-top: 8px }
nav a { flex: 1 1 auto; max-width: 8rem; padding: 13px 4px 10px; border-bottom: 4px solid transparent; color: inherit;
  text-align: center; text-decoration: none }
nav [aria-current] { border-color: ${LOOK.card}; font-weight: 600 }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 14px; container-type: inline-size }
.card, details, table, .tiles li, figure { background: ${LOOK.card}; border: 1px solid ${LOOK.line}; border-radius: 8px }
.card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; padding: 16px }
.card h1 { color: ${LOOK.heading}; font-size: 1.5rem }
summary { display: flex; flex-wrap: wrap; gap: 0 12px; align-items: center; justify-content: space-between; min-height: 48px;
  padding: 10px 16px; cursor: pointer }
summary > span { flex: 1 1 10rem }
summary > b { color: ${LOOK.link} }
form, .presets { display: flex; flex-wrap: wrap; gap: 10px; align-items: end; padding: 0 16px 14px }
label { flex: 1 1 8rem; min-width: 0; font-size: .875rem; font-weight: 600 }
label:has(select) { flex-basis: 240px }
input, select, .button { min-height: 48px; padding: 0 10px; border-radius: 5px; font: 1rem ${LOOK.font} }
input, select { width: 100%; margin-top: 4px; border: 1px solid ${LOOK.outline}; background: ${LOOK.card}; color: inherit }
.button { display: flex; align-items: center; justify-content: center; padding: 0 16px; border: 1px solid ${LOOK.action};
  background: ${LOOK.card}; color: ${LOOK.link}; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
.button:active, nav a:active { opacity: .7 }
.filled { background: ${LOOK.action}; color: ${LOOK.card} }
details .button { flex: 1 1 8rem; padding: 0 6px; font-size: .875rem }
.tiles { display: flex; flex-wrap: wrap; gap: 10px; list-style: none }
.tiles li { flex: 1 1 0; padding: 12px }
.tiles b { color: ${LOOK.heading}; font-size: 1.875rem; line-height: 1.2 }
table { width: 100%; border-spacing: 0; font-size: .875rem }
th, td { padding: 10px 4px; text-align: right; vertical-align: middle }
th:first-child, td:first-child { width: 80%; padding-left: 12px; text-align: left; overflow-wrap: anywhere }
th:last-child, td:last-child { padding-right: 12px }
th { color: ${LOOK.muted}; font-size: .75rem }
td { height: 48px; border-top: 1px solid ${LOOK.line} }
td a { display: grid; align-content: center; min-height: 48px; margin: -4px 0; font-weight: 600; text-decoration: none }
progress { display: block; width: 100%; max-width: 320px; height: 6px; margin-top: 6px; border: 0;
  background: ${LOOK.line}; appearance: none }
progress::-webkit-progress-bar { background: ${LOOK.line} }
progress::-webkit-progress-value { background: ${LOOK.done} }
progress::-moz-progress-bar { background: ${LOOK.done} }
.amiss { color: ${LOOK.warning}; font-weight: 600 }
td img { display: block; width: 64px; height: 64px; margin-left: auto; border-radius: 8px; object-fit: cover }
.photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(clamp(8rem, 46%, 14rem), 1fr)); gap: 10px }
figure { overflow: hidden }
figure img { display: block; width: 100%; aspect-ratio: 1; object-fit: cover }
figcaption { padding: 8px 10px; font-size: .875rem; font-weight: 600 }
.address { display: block; min-height: 48px; padding: 14px 0; font: .875rem ${LOOK.monospace}; overflow-wrap: anywhere }
.whole { white-space: nowrap }
footer { display: flex; flex-wrap: wrap; gap: 0 12px; align-items: center; justify-content: space-between; padding-top: 0 }
footer a { padding: 14px 0 }
@container (max-width: 16rem) {
  tr { display: flex; flex-wrap: wrap }
  th:first-child, td:first-child { width: 100%; height: auto }
  th + th, td + td { flex: 1; height: auto; padding-top: 0; border: 0 }
}
@media (min-width: 700px) { main > .button { justify-self: start } }
`);
