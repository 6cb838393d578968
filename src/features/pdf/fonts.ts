import { Asset } from 'expo-asset'
import type { FileSystem } from '@/platform/types'
import { fontAssets } from '@/theme/fonts'

const FONT_FACES = [
  { family: 'DM Sans', weight: 700, asset: fontAssets.DMSans_700Bold },
  { family: 'Source Sans', weight: 400, asset: fontAssets.SourceSans3_400Regular },
  { family: 'Source Sans', weight: 600, asset: fontAssets.SourceSans3_600SemiBold },
  { family: 'Space Mono', weight: 400, asset: fontAssets.SpaceMono_400Regular },
  { family: 'Space Mono', weight: 700, asset: fontAssets.SpaceMono_700Bold },
]

/** `swap` keeps text visible if the phone's web view prints before it has decoded a font. */
export async function loadFontFaces(fileSystem: FileSystem): Promise<string> {
  const rules = await Promise.all(
    FONT_FACES.map(async ({ family, weight, asset }) => {
      const { localUri, uri } = await Asset.fromModule(asset).downloadAsync()
      const base64 = await fileSystem.readBase64(localUri ?? uri)
      return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}) }`
    }),
  )
  return rules.join('\n')
}
