import { MAX_SIGNATURE_PATH_LENGTH } from '@domain/inspections/limits'
import { addPoint, toSignature, toSignaturePoint } from './strokes'

test('keeps a touch outside the pad at its edge', () => {
  expect(toSignaturePoint({ x: 400, y: -20 }, 300)).toEqual({ x: 600, y: 0 })
})

test('draws a single touch as a dot', () => {
  expect(toSignature([[{ x: 5, y: 8 }]]).path).toBe('M5 8L5 8')
})

test('keeps endless scribbling within the length that the server accepts', () => {
  let strokes = []
  for (let index = 0; index < 12_000; index++) {
    strokes = addPoint(strokes, { x: 500 + (index % 2), y: 200 + (index % 2) }, index % 100 === 0)
  }
  expect(toSignature(strokes).path.length).toBeLessThanOrEqual(MAX_SIGNATURE_PATH_LENGTH)
})
