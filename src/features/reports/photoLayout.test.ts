import { computePhotoGeometry } from '@domain/inspections/photoGeometry'
import { computePhotoPlacement } from './photoLayout'

const SQUARE = { width: 120, height: 120 }
const PHOTO = { width: 1600, height: 1200, rotation: 0, ring: null }

test('centres a whole photo that is turned upright', () => {
  const geometry = computePhotoGeometry({ ...PHOTO, rotation: 90 })
  expect(computePhotoPlacement(geometry, SQUARE, 'contain')).toEqual({
    left: 15,
    top: 0,
    scale: 0.075,
  })
})

test('crops a thumbnail towards its ring', () => {
  const geometry = computePhotoGeometry({ ...PHOTO, ring: { x: 0.95, y: 0.5, radius: 0.05 } })
  expect(computePhotoPlacement(geometry, SQUARE, 'cover')).toEqual({
    left: -40,
    top: 0,
    scale: 0.1,
  })
})
