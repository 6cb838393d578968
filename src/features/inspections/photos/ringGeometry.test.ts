import { ROTATIONS } from '@domain/inspections/enums'
import { computePhotoGeometry } from '@domain/inspections/photoGeometry'
import { toRingCentre } from './ringGeometry'

test.each(ROTATIONS)('draws the ring at the touched point of a photo turned by %d', (rotation) => {
  const ring = { ...toRingCentre({ x: 0.25, y: 0.6 }, rotation), radius: 0.1 }
  const { width, height, circle } = computePhotoGeometry({
    width: 1600,
    height: 1200,
    rotation,
    ring,
  })
  expect([circle.cx / width, circle.cy / height]).toEqual([
    expect.closeTo(0.25),
    expect.closeTo(0.6),
  ])
})

test('keeps a ring that is dragged off the photo on its edge', () => {
  expect(toRingCentre({ x: -0.2, y: 1.4 }, 0)).toEqual({ x: 0, y: 1 })
})
