import { printToFileAsync } from 'expo-print'
import { Platform } from 'react-native'
import { printer } from './printer'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///a' })) }))

const HTML = '<style>@page { margin: 40pt }</style><p>Report</p>'
const LAYOUT = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } }

async function capturePrintOptions(system) {
  jest.replaceProperty(Platform, 'OS', system)
  await printer.printHtml(HTML, LAYOUT)
  return jest.mocked(printToFileAsync).mock.lastCall[0]
}

test('prints with the page margins and at a fixed text size on Android', async () => {
  expect(await capturePrintOptions('android')).toMatchObject({ html: HTML, textZoom: 100 })
})

test('takes the margins from the option alone on iOS', async () => {
  expect(await capturePrintOptions('ios')).toMatchObject({
    html: expect.stringMatching(/@page { margin: auto }<\/style>$/),
    margins: LAYOUT.margins,
  })
})
