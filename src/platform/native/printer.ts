import { printToFileAsync } from 'expo-print'
import { Platform } from 'react-native'
import type { Printer } from '../types'

/** iOS takes the `margins` option. Newer WebKit also reads `@page`; `auto` leaves only the option. */
const IOS_PAGE_STYLE = '<style>@page { margin: auto }</style>'

export const printer: Printer = {
  async printHtml(html, layout) {
    const { uri } = await printToFileAsync({
      ...layout,
      html: Platform.OS === 'ios' ? html + IOS_PAGE_STYLE : html,
      // Android's web view would otherwise scale the text by the system's font size setting.
      textZoom: 100,
    })
    return uri
  },
}
