import type { PageLayout } from '@/platform/types'
import { lightPalette as colors } from '@/theme/palette'

const TONE_STYLES = (['accent', 'success', 'warning', 'danger'] as const)
  .map(
    (tone) =>
      `.${tone} { color: ${colors[tone]} } .chip.${tone} { background: ${colors[`${tone}-tint`]} }`,
  )
  .join('\n')

/**
 * Widths are fluid and nothing fills a page's height, because iOS prints about 7% larger than
 * Android. iOS also ignores `break-after`, so wrap a heading and what follows it in `.keep`.
 */
export function buildBaseStyles({ margins }: PageLayout): string {
  return `
@page { margin: ${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { font: 10pt/1.35 'Source Sans', sans-serif; color: ${colors.body}; overflow-wrap: anywhere; font-variant-ligatures: none }
h1, h2, h3, .brand { font-family: 'DM Sans', 'Source Sans', sans-serif; font-weight: 700; color: ${colors.title} }
h1 { font-size: 26pt; line-height: 1.15 }
h2 { font-size: 15pt; padding: 18pt 0 7pt; break-after: avoid }
h3 { font-size: 11pt; break-after: avoid }
b, th { font-weight: 600 }
.keep, tr { break-inside: avoid }
.new-page { break-before: page }
.brand { display: flex; align-items: center; gap: 5pt; font-size: 14pt; padding-bottom: 18pt }
.brand svg { width: 18pt; height: 18pt; fill: ${colors.accent} }
.label, th { font: 700 7pt/1.5 'DM Sans', sans-serif; letter-spacing: 0.05em; text-transform: uppercase; color: ${colors.secondary} }
.secondary { color: ${colors.secondary} }
.figure { font-family: 'Space Mono', monospace; font-size: 0.92em }
.right { text-align: right }
.note { white-space: pre-wrap; unicode-bidi: plaintext }
.card { border: 0.75pt solid ${colors.outline}; border-radius: 8pt; padding: 10pt; margin-top: 8pt; break-inside: avoid }
.chip { display: inline-block; padding: 1pt 7pt; border-radius: 9pt; font-size: 8.5pt; font-weight: 600; background: ${colors['secondary-tint']} }
${TONE_STYLES}
table { width: 100%; border-collapse: collapse }
th { text-align: left }
th, td { padding: 5pt 8pt 5pt 0; vertical-align: top; border-bottom: 0.5pt solid ${colors.outline} }
th:last-child, td:last-child { padding-right: 0 }
.facts, .stats { display: flex; flex-wrap: wrap; gap: 8pt 22pt }
.facts dd { font-weight: 600; color: ${colors.title} }
.facts dd.figure { font-weight: 400 }
.stats > div { flex: 1 1 auto }
.stats dd { font: 700 18pt/1.25 'Space Mono', monospace }
.photos { display: flex; gap: 8pt; padding-top: 8pt; break-inside: avoid }
.photos > * { flex: 1 1 0; min-width: 0 }
.photo { position: relative; padding-top: 75%; background: ${colors.raised} }
.photo img, .photo svg { position: absolute; inset: 0; width: 100%; height: 100% }
.photo img { object-fit: contain }
.photo circle { fill: none; stroke: ${colors.white}; stroke-width: 1.6% }
.photo circle + circle { stroke: ${colors.ring}; stroke-width: 0.9% }
figcaption { padding-top: 3pt; font-size: 8pt; line-height: 1.25; color: ${colors.secondary} }
figcaption b { color: ${colors.title} }`
}
