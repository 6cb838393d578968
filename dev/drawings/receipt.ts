import { html } from '../../domain/html'

interface ReceiptContent {
  seller: string
  date: string
  name: string
  price: string
}

/** An SVG of a till receipt for one purchase. */
export function drawReceipt({ seller, date, name, price }: ReceiptContent): string {
  return html`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-family="monospace" font-size="30">
    <rect width="900" height="1200" fill="#8A7B6B"/><rect x="110" y="70" width="680" height="1060" fill="#FBFAF6"/>
    <text x="450" y="190" text-anchor="middle" font-size="44" font-weight="bold">${seller}</text>
    <text x="450" y="250" text-anchor="middle">${date}</text>
    <path d="M160 320h580M160 520h580" stroke="#333" stroke-width="3" stroke-dasharray="12 10"/>
    <text x="160" y="420">${name}</text><text x="740" y="420" text-anchor="end">${price}</text>
    <text x="160" y="600" font-weight="bold">TOTAL GBP</text><text x="740" y="600" text-anchor="end" font-weight="bold">${price}</text>
    <text x="450" y="980" text-anchor="middle">Keep this as proof of purchase</text>
  </svg>`.toString()
}
