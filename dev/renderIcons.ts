import { join } from 'node:path'
import sharp from 'sharp'
import { LOGO_PATH } from '../domain/logo'
import { darkPalette, lightPalette } from '../src/theme/palette'
import { PROJECT_DIRECTORY } from './services/paths'

// `padding` is in the mark's own units. Android masks an adaptive icon to its middle 61%.
const ICONS = [
  {
    name: 'icon',
    size: 1024,
    padding: 14,
    color: darkPalette.accent,
    background: darkPalette.surface,
  },
  { name: 'adaptive-icon', size: 1024, padding: 26, color: darkPalette.accent },
  { name: 'notification-icon', size: 96, padding: 0, color: darkPalette.white },
  { name: 'splash-light', size: 1024, padding: 12, color: lightPalette.accent },
  { name: 'splash-dark', size: 1024, padding: 12, color: darkPalette.accent },
]

for (const { name, size, padding, color, background } of ICONS) {
  const viewBox = [-padding, -padding, 48 + 2 * padding, 48 + 2 * padding].join(' ')
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}"><path fill="${color}" d="${LOGO_PATH}"/></svg>`
  void sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(join(PROJECT_DIRECTORY, 'assets', `${name}.png`))
}
