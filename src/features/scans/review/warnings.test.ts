import { buildExtraction } from '@test/builders/scans'
import { buildInitialValues } from './reviewValues'
import { countWarnings, getWarnings } from './warnings'

function getFormWarnings(extraction, edits = {}) {
  return getWarnings(
    { ...buildInitialValues(extraction, 'GBP'), ...edits },
    extraction,
    '2026-06-15',
  )
}

test('has no warning for confident fields', () => {
  expect(countWarnings(getFormWarnings(buildExtraction()))).toBe(0)
})

test('asks for a check of a field with low confidence', () => {
  expect(getFormWarnings(buildExtraction({}, { seller: 0.65 })).seller).toMatch(/hard to read/)
})

test('drops the warning once the user changes the value', () => {
  const extraction = buildExtraction({}, { seller: 0.65 })
  expect(getFormWarnings(extraction, { seller: 'Quayside' }).seller).toBeUndefined()
})

test('says that a field was not found', () => {
  expect(getFormWarnings(buildExtraction({ seller: null }, { seller: 0 })).seller).toMatch(
    /Not found/,
  )
})

test('names the other reading of an ambiguous date', () => {
  const extraction = buildExtraction(
    { alternative_purchase_date: '2026-04-01' },
    { purchase_date: 0.55 },
  )
  expect(getFormWarnings(extraction).purchase_date).toMatch(/could also be .*April/)
})

test('flags a future date whatever its confidence', () => {
  expect(getFormWarnings(buildExtraction({ purchase_date: '2026-06-16' })).purchase_date).toMatch(
    /future/,
  )
})

test('flags a future date that was entered by hand', () => {
  expect(getFormWarnings(null, { purchase_date: '2026-06-16' }).purchase_date).toMatch(/future/)
})
