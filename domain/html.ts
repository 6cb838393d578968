/** Markup that is safe to embed, because every interpolated value in it was escaped. */
export class SafeHtml {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup
  }
}

type HtmlValue = SafeHtml | string | number | false | null | undefined | HtmlValue[]

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.toString()
  if (Array.isArray(value)) return value.map(renderValue).join('')
  if (value === false || value === null || value === undefined) return ''
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** Tagged template that escapes every interpolated value except nested `html` results. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(
    literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  )
}
