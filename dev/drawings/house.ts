const COLOR_SCHEMES = [
  ['#B5664A', '#3D4654', '#1F4E79'],
  ['#E4D3B0', '#5B4A42', '#2F6B4F'],
  ['#9FB2C4', '#2F3A4A', '#B5392F'],
]

function drawWindow(x: number, y: number): string {
  return `<rect x="${x}" y="${y}" width="130" height="150" fill="#CFE8F7" stroke="#FFF" stroke-width="16"/><path d="M${x + 65} ${y}v150m-65-75h130" stroke="#FFF" stroke-width="8"/>`
}

/** An SVG of a house front, 1600 × 1200. */
export function drawHouse(variant: number): string {
  const [wall, roof, door] = COLOR_SCHEMES[variant % COLOR_SCHEMES.length] ?? []
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
    <rect width="1600" height="1200" fill="#A9D6F0"/><circle cx="1260" cy="190" r="80" fill="#FFF3C4"/>
    <rect y="940" width="1600" height="260" fill="#7FAE6B"/><path d="M730 980h140l90 220H640z" fill="#D9D2C5"/>
    <rect x="990" y="190" width="80" height="200" fill="${wall}"/><rect x="430" y="450" width="740" height="530" fill="${wall}"/>
    <path d="M370 470l170-220h520l170 220z" fill="${roof}"/>
    ${[500, 735, 970].map((x) => drawWindow(x, 520)).join('')}${[500, 970].map((x) => drawWindow(x, 760)).join('')}
    <rect x="735" y="750" width="130" height="230" fill="${door}" stroke="#FFF" stroke-width="14"/>
    <rect x="235" y="760" width="36" height="240" fill="#6B4F3A"/><circle cx="253" cy="690" r="150" fill="#4F8A54"/>
    <circle cx="1240" cy="940" r="80" fill="#4F8A54"/><circle cx="1340" cy="960" r="60" fill="#5E9B62"/>
  </svg>`
}
