import { PROPERTY_TYPES } from '@domain/properties'
import { buildStandardRooms, DEFAULT_LAYOUTS, suggestPhrases } from './presets'

const LAYOUT = { bedroomCount: 2, bathroomCount: 1, isFurnished: false }

function listNames(propertyType, layout) {
  return buildStandardRooms(propertyType, 'move_in', layout).map(({ name }) => name)
}

function listElements(template, layout) {
  return buildStandardRooms('flat', template, layout).flatMap(({ elements }) => elements)
}

test('numbers only the rooms that repeat', () => {
  expect(listNames('flat', LAYOUT).slice(-3)).toEqual(['Bedroom 1', 'Bedroom 2', 'Bathroom'])
})

test('gives a studio no bedroom', () => {
  expect(listNames('flat', { ...LAYOUT, bedroomCount: 0 })).not.toContain('Bedroom')
})

test('gives a commercial unit work areas', () => {
  expect(listNames('commercial', LAYOUT)).toContain('Work area 2')
})

test('lists furniture only in a furnished property', () => {
  expect(listElements('move_in', LAYOUT)).not.toContain('Sofa')
  expect(listElements('move_in', { ...LAYOUT, isFurnished: true })).toContain('Sofa')
})

test('makes a routine visit shorter than a move-in', () => {
  expect(listElements('routine', LAYOUT).length).toBeLessThan(
    listElements('move_in', LAYOUT).length / 2,
  )
})

test.each(PROPERTY_TYPES)('repeats no element within a room of a %s', (type) => {
  const rooms = buildStandardRooms(type, 'move_in', { ...DEFAULT_LAYOUTS[type], isFurnished: true })
  for (const { elements } of rooms) expect([...new Set(elements)]).toEqual(elements)
})

test('suggests the defects that are usual for an element', () => {
  expect(suggestPhrases('Basin and taps', 'poor')).toContain('Limescale')
})

test('suggests no defect for an element in good condition', () => {
  expect(suggestPhrases('Basin and taps', 'good')).not.toContain('Limescale')
})
