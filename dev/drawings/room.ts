const COLOR_SCHEMES = [
  ['#E9E2D6', '#B98A5E', '#3F6C7A', '#E0A458'],
  ['#DCE6E4', '#8C6A4F', '#B5533C', '#2F4858'],
  ['#EFE7E4', '#C9A97E', '#55708F', '#D98E73'],
  ['#E3E6EE', '#77604C', '#6B8F71', '#F2C14E'],
]

/** An SVG of a living room, 1600 × 1200. Each `variant` has other colours and positions. */
export function drawRoom(variant: number): string {
  const [wall, floor, sofa, cushion] = COLOR_SCHEMES[variant % COLOR_SCHEMES.length] ?? []
  const shift = (variant * 70) % 210
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
    <rect width="1600" height="1200" fill="${wall}"/><rect y="880" width="1600" height="320" fill="${floor}"/>
    <rect y="856" width="1600" height="28" fill="#FFF"/>
    <rect x="${980 - shift / 3}" y="160" width="420" height="460" fill="#BFE0F2" stroke="#FFF" stroke-width="24"/>
    <path d="M${1190 - shift / 3} 160v460m-210-230h420" stroke="#FFF" stroke-width="14"/>
    <ellipse cx="760" cy="1060" rx="560" ry="80" fill="#FFF" opacity=".35"/>
    <g transform="translate(${140 + shift})">
      <rect x="170" y="220" width="300" height="220" fill="#FFF" stroke="#333" stroke-width="10"/>
      <circle cx="320" cy="330" r="64" fill="${cushion}"/>
      <rect x="40" y="600" width="640" height="260" rx="48" fill="${sofa}"/>
      <rect y="730" width="720" height="210" rx="44" fill="${sofa}" stroke="#0002" stroke-width="8"/>
      <rect x="100" y="650" width="150" height="140" rx="28" fill="${cushion}"/>
      <path d="M70 940v50m580-50v50" stroke="#333" stroke-width="22"/>
    </g>
    <path d="M1400 850c-120-90-90-200-60-240 50 60 70 140 60 240 0-120 50-190 110-210 10 90-30 170-110 210z" fill="#4F7F52"/>
    <path d="M1340 840h120l-20 140h-80z" fill="#C4703F"/>
  </svg>`
}
