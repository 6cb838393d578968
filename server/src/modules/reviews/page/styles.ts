const RULES = `
html { scroll-padding: 96px 0; }
body { padding-bottom: 112px; font-family: 'Source Sans 3', system-ui, sans-serif; }
h1, h2, h3, .brand, .button, .label { font-family: 'DM Sans', system-ui, sans-serif; }
time { white-space: nowrap; }
h1 { margin: 8px 0 14px; font-size: 28px; letter-spacing: -0.01em; }
h2, h3, figure, blockquote { margin: 0; }
p, ul { margin: 8px 0 0; }
:is(.card, .entry) > :first-child, p.secondary { margin-top: 0; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.figure, code { font-family: 'Space Mono', ui-monospace, monospace; font-weight: 700; }
.label { margin: 24px 0 8px; color: var(--secondary); font-size: 12px; letter-spacing: 0.08em; text-transform: uppercase; }
.room { margin: 28px 0 10px; font-size: 22px; }
.card { padding: 16px; }
p.card { margin-top: 0; }
.card.list { padding: 0 16px; }
.card h2 { font-size: 18px; }
.entry { position: relative; margin: 0; padding: 14px 0; }
.entry + .entry { border-top: 1px solid var(--outline); }
.row { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.row > :is(h1, h2, h3, div) { flex: 1 1 auto; min-width: 0; }
.row > h1 { margin: 0; font-size: 22px; }
.row > .chip, .count { flex: none; }
.row > bdi { max-width: 40%; text-align: end; }

.success { --tone: var(--success); }
.accent { --tone: var(--accent); }
.warning { --tone: var(--warning); }
.danger { --tone: var(--danger); }
:is(.chip, .notice).secondary { --tone: var(--secondary); }
.chip, .notice { background: color-mix(in srgb, var(--tone) 12%, var(--surface)); color: var(--tone); font-weight: 600; }
.chip { display: inline-block; padding: 3px 10px; border-radius: 13px; font-size: 13px; }
.chips { display: flex; flex-wrap: wrap; gap: 6px; margin-top: 8px; }
.chips:empty { display: none; }
p.notice { margin: 0 0 12px; padding: 10px 14px; border-radius: 10px; font-size: 14px; }

.hero { border-color: color-mix(in srgb, var(--accent) 45%, transparent); box-shadow: 0 0 20px color-mix(in srgb, var(--accent) 16%, transparent); }
.hero .row { align-items: flex-start; }
.hero img { flex: none; width: 56px; height: 56px; border-radius: 10px; object-fit: cover; }
.figures { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; margin-top: 8px; }
.figures b { display: block; color: var(--tone, var(--title)); font-size: clamp(20px, 6.6vw, 26px); line-height: 1.2; }

.jumps { display: flex; gap: 8px; margin: 0 -16px; padding: 4px 16px; overflow-x: auto; scrollbar-width: none; }
.jumps a { flex: none; padding: 10px 16px; border: 1px solid var(--outline); border-radius: 23px; background: var(--surface); color: var(--body); font-size: 15px; font-weight: 600; text-decoration: none; }
.facts { margin: 6px 0 0; }
.facts div { display: flex; flex-wrap: wrap; gap: 0 12px; padding: 4px 0; }
.facts dt { color: var(--secondary); }
.facts dd { margin: 0 0 0 auto; color: var(--title); text-align: end; }
.note { white-space: pre-wrap; }
.earlier { margin-top: 8px; }
.earlier .note, .comment .note { margin: 0; }
p.hash { margin-top: 10px; }
.hash code { display: block; padding: 8px 12px; border-radius: 10px; background: var(--raised); color: var(--body); font-size: 13px; word-break: break-all; }

.photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(112px, 1fr)); gap: 8px; margin-top: 10px; }
.sides { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 0 8px; margin-top: 10px; }
.sides > div { display: grid; grid-row: span 3; grid-template-rows: subgrid; align-items: start; }
.sides .photos { grid-template-columns: minmax(0, 1fr); }
.sides .chips { margin-top: 4px; }
.tile { position: relative; display: grid; place-items: center; aspect-ratio: 4 / 3; overflow: hidden; border-radius: 10px; background: var(--raised); }
.tile.empty { margin-top: 10px; color: var(--secondary); font-size: 14px; }
.image { position: relative; display: block; aspect-ratio: var(--ratio); overflow: hidden; }
.tile > .image { position: absolute; top: 50%; left: 50%; width: max(100%, 75% * var(--ratio)); translate: -50% -50%; }
.tile > .image:has(svg) { width: min(100%, 75% * var(--ratio)); }
.image img { position: absolute; top: 50%; left: 50%; translate: -50% -50%; }
.image svg { position: absolute; inset: 0; width: 100%; height: 100%; }
.image circle { fill: none; stroke: #FFFFFF; stroke-width: 5px; vector-effect: non-scaling-stroke; }
.image circle + circle { stroke: #DC2626; stroke-width: 3px; }
.full { margin: 12px -16px; }
figcaption { margin-top: 4px; color: var(--secondary); font-size: 13px; line-height: 1.3; }
figcaption span { display: block; color: var(--body); }
.signature { flex: none; width: 120px; height: 56px; }
.signature path { fill: none; stroke: var(--title); stroke-width: 1.5px; stroke-linecap: round; stroke-linejoin: round; vector-effect: non-scaling-stroke; }

summary, .action { display: flex; align-items: center; width: fit-content; min-height: 44px; color: var(--accent); font-size: 15px; font-weight: 600; text-decoration: none; cursor: pointer; }
summary::-webkit-details-marker { display: none; }
summary:active, .action:active, .tile:active, .jumps a:active { opacity: 0.7; }
.entry > :is(details:not([open], .composer), .action), .card > :is(details:not([open]), .action):last-child { margin-bottom: -10px; }
.composer svg { width: 20px; height: 20px; margin-right: 6px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linejoin: round; }
.entry:has(> .composer) > header { padding-right: 36px; }
.entry > .composer > summary { position: absolute; top: 5px; right: -12px; justify-content: center; width: 44px; font-size: 0; }
.entry > .composer svg { margin: 0; }
.entry > .composer label { margin-top: 12px; }
.thread { margin: 0; padding: 0; list-style: none; }
.comment { margin-top: 10px; padding: 10px 12px; border-radius: 10px; background: var(--raised); }
.comment.reply { margin-left: 20px; background: color-mix(in srgb, var(--accent) 10%, var(--surface)); }
label { display: block; margin: 12px 0; color: var(--secondary); font-size: 14px; font-weight: 600; }
.composer label { margin-top: 0; }
input, textarea { display: block; width: 100%; min-height: 48px; margin-top: 4px; padding: 11px 12px; border: 1px solid var(--secondary); border-radius: 10px; background: var(--surface); color: var(--title); font: 400 16px/1.5 'Source Sans 3', system-ui, sans-serif; resize: vertical; }
::file-selector-button { margin-right: 10px; padding: 4px 12px; border: 0; border-radius: 16px; background: var(--raised); color: var(--accent); font: inherit; font-weight: 600; }
form .button { width: 100%; }
.button.outlined { border: 1px solid var(--accent); background: var(--surface); color: var(--accent); }
.actions { position: fixed; inset: auto 0 0; display: flex; gap: 10px; padding: 12px max(16px, 50% - 344px) max(12px, env(safe-area-inset-bottom)); border-top: 1px solid var(--outline); background: var(--surface); }
.actions .button { flex: 1 1 auto; padding: 0 16px; }
body:has(:is(#acknowledge:target, form:focus-within)) .actions { position: static; padding: 12px 0; border: 0; background: none; }
@media print { .actions, .jumps, form, .composer { display: none; } }
`

function buildFontFace(family: string, weight: string, url: string): string {
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url('${url}') format('woff2'); }`
}

export function buildStyles(assetsPath: string): string {
  return [
    buildFontFace('DM Sans', '100 1000', `${assetsPath}/fonts/title`),
    buildFontFace('Source Sans 3', '200 900', `${assetsPath}/fonts/text`),
    buildFontFace('Space Mono', '700', `${assetsPath}/fonts/figures`),
    RULES,
  ].join('\n')
}
