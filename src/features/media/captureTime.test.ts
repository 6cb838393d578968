import { readCaptureTime } from './captureTime'

test('keeps the offset that the camera recorded', () => {
  const exif = { DateTimeOriginal: '2026:03:01 09:30:00', OffsetTimeOriginal: '+13:00' }
  expect(readCaptureTime(exif)).toBe('2026-03-01T09:30:00+13:00')
})

test('keeps the wall-clock time when the photo has no offset', () => {
  expect(readCaptureTime({ DateTimeOriginal: '2026:03:01 09:30:00' })).toMatch(
    /^2026-03-01T09:30:00/,
  )
})

test.each([null, {}, { DateTimeOriginal: '0000:00:00 00:00:00' }])(
  'has no time for the EXIF %j',
  (exif) => {
    expect(readCaptureTime(exif)).toBeNull()
  },
)
