import { expect, test } from 'vitest'
import { foldText, normaliseEmail } from '@domain/text'

test.each(['etagere', 'ÉTAGÈRE', 'e\u0301tage\u0300re'])(
  'finds "Étagère blanche" by %s',
  (query) => {
    expect(foldText('Étagère blanche')).toContain(foldText(query))
  },
)

test('ignores letter case and surrounding spaces in an email address', () => {
  expect(normaliseEmail(' Robin@Lintel.Example ')).toBe('robin@lintel.example')
})
