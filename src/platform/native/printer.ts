import { printToFileAsync } from 'expo-print'
import type { Printer } from '../types'

export const printer: Printer = {
  // Without `textZoom`, Android scales the document's text by the phone's font size setting.
  printHtml: async (html, layout) =>
    (await printToFileAsync({ html, ...layout, textZoom: 100 })).uri,
}
