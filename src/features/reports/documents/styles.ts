import { lightPalette as colors } from '@/theme/palette'

export const REPORT_STYLES = `
.cover .photo { padding-top: 62%; border-radius: 10pt; overflow: hidden; background: ${colors['accent-tint']} }
.cover .photo img { object-fit: cover; z-index: 1 }
.cover .photo svg { inset: 35%; width: 30%; height: 30%; fill: ${colors['accent-outline']} }
.cover .type { margin-top: 26pt; font-size: 10pt; color: ${colors.accent} }
.cover .address { margin: 4pt 0 18pt; font-size: 14pt }
.cover td { font-size: 11pt; padding: 6pt 0 }
.cover td:first-child { width: 26%; color: ${colors.secondary} }
.cover td + td { font-weight: 600 }
.heading { padding-bottom: 10pt }
.heading h1 { font-size: 20pt }
.new-page > h2:first-child { padding-top: 0 }
.bar { display: flex; gap: 1.5pt; height: 7pt; margin: 12pt 0 7pt; border-radius: 4pt; overflow: hidden }
.bar > * { min-width: 3pt; background: currentColor }
.bar .secondary { color: ${colors.outline} }
.room { border-bottom: 1.5pt solid ${colors.accent}; margin-bottom: 6pt; padding-bottom: 4pt }
.room .number { color: ${colors.accent} }
.subheading { padding: 14pt 0 4pt }
.line { padding: 4pt 0; border-bottom: 0.5pt solid ${colors.outline}; break-inside: avoid }
.columns { display: flex; gap: 8pt; align-items: baseline }
.columns > * { flex: 1 1 0; min-width: 0 }
.columns > .name { flex: 0 0 27% }
.columns > .rating { flex: 0 0 15% }
.columns > .amount { flex: 0 0 14%; text-align: right }
.columns > .fit { flex: 0 1 auto }
.name { display: flex; gap: 4pt }
.name .number { flex: none; min-width: 22pt; color: ${colors.secondary} }
.excerpt { white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
.detail { font-size: 9pt }
.sum { display: flex; justify-content: flex-end; gap: 16pt; padding-top: 4pt }
.sum .figure { min-width: 14%; text-align: right }
.sum:last-child { font-weight: 600; color: ${colors.title} }
.sum:last-child .figure { font-weight: 700 }
.card:not(.stats) > * + *, .line:not(.columns) > * + * { margin-top: 5pt }
.card .photos { padding-top: 0 }
.card .columns .label { margin-bottom: 2pt }
.card .columns .note { margin-top: 3pt }
.line .facts { gap: 4pt 14pt }
.photo.absent > p { position: absolute; top: 46%; width: 100%; text-align: center; color: ${colors.secondary} }
.signature { display: block; width: 100%; height: 70pt; border-bottom: 0.5pt solid ${colors.secondary} }
.signature path { fill: none; stroke: ${colors.title}; stroke-width: 5; stroke-linecap: round; stroke-linejoin: round }
.hash { background: ${colors.raised}; border: 0 }
.reply { margin-left: 16pt; padding-left: 8pt; border-left: 1.5pt solid ${colors.accent} }`
