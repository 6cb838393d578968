import type { FastifyReply } from 'fastify'
import Type from 'typebox'
import { html, SafeHtml } from '@domain/html'
import { LOGO_PATH } from '@domain/logo'

export interface PageContent {
  title: string
  body: SafeHtml
  /** Constant CSS for this page, added after the shared rules. It is not escaped. */
  styles?: string
}

/** The response schema of a route that calls `sendPage`. */
export const HtmlPage = {
  description: 'A web page',
  content: { 'text/html': { schema: Type.String() } },
}

const SHARED_STYLES = `
:root {
  color-scheme: light dark;
  --background: #EEF1F6; --surface: #FFFFFF; --raised: #F1F4F8; --outline: #D5DBE4;
  --title: #0F172A; --body: #1E293B; --secondary: #475569; --accent: #0359D6; --on-accent: #FFFFFF;
  --success: #166534; --warning: #854D0E; --danger: #B42318;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000; --surface: #0C1220; --raised: #141D30; --outline: #222D42;
    --title: #F1F5F9; --body: #CBD5E1; --secondary: #94A3B8; --accent: #0EA5E9; --on-accent: #000000;
    --success: #34D399; --warning: #FBBF24; --danger: #F87171;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 720px; margin: 0 auto; padding: 24px 16px 48px; overflow-wrap: anywhere;
  background: var(--background); color: var(--body);
  font: 16px/1.5 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
h1, h2, h3 { margin: 0 0 8px; color: var(--title); line-height: 1.25; }
h1 { font-size: 26px; }
h2 { font-size: 20px; }
h3 { font-size: 17px; }
a { color: var(--accent); }
.brand { display: flex; align-items: center; gap: 8px; margin-bottom: 20px; color: var(--title); font-size: 20px; font-weight: 700; }
.brand svg { fill: var(--accent); }
.card { margin-bottom: 12px; padding: 20px; border: 1px solid var(--outline); border-radius: 14px; background: var(--surface); }
.centred { padding: 32px 20px 20px; text-align: center; }
.secondary { color: var(--secondary); font-size: 14px; }
.code { margin-top: 0; color: var(--title); font: 700 32px ui-monospace, Menlo, monospace; letter-spacing: 6px; }
.button {
  display: inline-flex; align-items: center; justify-content: center; min-height: 52px; padding: 0 32px;
  border: 0; border-radius: 26px; background: var(--accent); color: var(--on-accent);
  font: inherit; font-weight: 700; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.8; }
`

function renderPage({ title, body, styles = '' }: PageContent): SafeHtml {
  return html`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${title}</title>
  <style>${new SafeHtml(SHARED_STYLES + styles)}</style>
</head>
<body>
  <header class="brand">
    <svg width="24" height="24" viewBox="0 0 48 48" aria-hidden="true"><path d="${LOGO_PATH}"/></svg>
    Lintel
  </header>
  <main>${body}</main>
</body>
</html>`
}

/** Sends `content` in the branded layout. Its URL can hold a secret, so nothing may cache it. */
export function sendPage(reply: FastifyReply, content: PageContent): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(renderPage(content).toString())
}
