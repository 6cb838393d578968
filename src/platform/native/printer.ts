import { printToFileAsync } from 'expo-print'
import type { Printer } from '../types'

export const printer: Printer = {
  printHtml: async (html, layout) => (await printToFileAsync({ html, ...layout })).uri,
}
