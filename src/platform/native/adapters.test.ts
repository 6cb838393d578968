import { resolveApiUrl } from './apiUrl'
import { removePersonalFields } from './crashEvent'
import { toPermissionStatus } from './permissions'

test('refuses a cleartext API URL in a release build', () => {
  expect(() => resolveApiUrl('http://lintel.example', false)).toThrow('https://')
})

test('accepts a cleartext API URL in a development build', () => {
  expect(resolveApiUrl('http://localhost:3000/', true)).toBe('http://localhost:3000')
})

test('removes personal fields from a crash report', () => {
  const event = removePersonalFields({
    user: { email: 'robin@lintel.example' },
    breadcrumbs: [{ message: 'robin opened Alder House' }],
    contexts: { device: { name: "robin's phone", model: 'Pixel 9' } },
    exception: { values: [{ type: 'TypeError', value: 'robin is not a number' }] },
  })
  expect(JSON.stringify(event)).not.toContain('robin')
})

test('reports a permission as denied only when no prompt can be shown', () => {
  expect(
    [true, false].map((canAskAgain) => toPermissionStatus({ granted: false, canAskAgain })),
  ).toEqual(['undetermined', 'denied'])
})
