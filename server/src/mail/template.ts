import { html, type SafeHtml } from '@domain/html'

export interface MailContent {
  heading: string
  paragraphs: string[]
  lists?: MailList[]
  code?: string
  action?: MailLink
  footnote?: string
  footerLink?: MailLink
}

export interface MailList {
  heading: string
  rows: { title: string; detail: string }[]
}

interface MailLink {
  label: string
  url: string
}

const FONT = "font-family:'DM Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif"

function renderListHtml({ heading, rows }: MailList): SafeHtml {
  return html`<h2 style="margin:22px 0 8px;font-size:12px;letter-spacing:1px;text-transform:uppercase;color:#475569">${heading}</h2>
    ${rows.map(({ title, detail }) => html`<p style="margin:0;padding:10px 0;border-top:1px solid #D5DBE4;font-size:16px;line-height:1.4"><b>${title}</b><br><span style="font-size:14px;color:#475569">${detail}</span></p>`)}`
}

function renderListText({ heading, rows }: MailList): string {
  return [heading, ...rows.map(({ title, detail }) => `• ${title} (${detail})`)].join('\n')
}

export function renderMailHtml(content: MailContent): string {
  const { heading, paragraphs, lists = [], code, action, footnote, footerLink } = content
  return html`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${heading}</title></head>
<body style="margin:0;padding:24px 16px;background:#EEF1F6;color:#1E293B;${FONT}">
  <div style="max-width:520px;margin:0 auto">
    <p style="margin:0 0 16px;font-size:20px;font-weight:700;color:#0F172A">
      <span style="display:inline-block;width:10px;height:13px;margin-right:8px;border:solid #0359D6;border-width:4px 3px 0"></span>Lintel
    </p>
    <div style="padding:28px 24px;background:#FFFFFF;border:1px solid #D5DBE4;border-radius:14px">
      <h1 style="margin:0 0 16px;font-size:22px;color:#0F172A">${heading}</h1>
      ${paragraphs.map((paragraph) => html`<p style="margin:0 0 14px;font-size:16px;line-height:1.5;white-space:pre-line">${paragraph}</p>`)}
      ${lists.map(renderListHtml)}
      ${code && html`<p style="margin:20px 0;font:700 32px Menlo,Consolas,monospace;letter-spacing:6px;color:#0F172A">${code}</p>`}
      ${action && html`<p style="margin:24px 0 0"><a href="${action.url}" style="display:inline-block;padding:14px 28px;border-radius:26px;background:#0359D6;color:#FFFFFF;font-weight:700;text-decoration:none">${action.label}</a></p>`}
    </div>
    <p style="margin:16px 8px 0;font-size:13px;line-height:1.5;color:#475569">
      ${footnote} ${footerLink && html`<a href="${footerLink.url}" style="color:#475569">${footerLink.label}</a>`}
    </p>
  </div>
</body>
</html>`.toString()
}

export function renderMailText(content: MailContent): string {
  const { heading, paragraphs, lists = [], code, action, footnote, footerLink } = content
  const formatLink = (link?: MailLink): string | undefined => link && `${link.label}: ${link.url}`
  return [
    heading,
    ...paragraphs,
    ...lists.map(renderListText),
    code,
    formatLink(action),
    footnote,
    formatLink(footerLink),
  ]
    .filter(Boolean)
    .join('\n\n')
}
