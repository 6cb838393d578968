import { MAX_FILE_BYTES, MAX_SELECTION_SIZE } from '@domain/limits'
import { isContainer } from './fields'

const OVERSIZED_LENGTH = 100_000

function listTextValues(text) {
  return {
    empty: '',
    'NUL character': `a\0${text}`,
    'lone surrogate': `\ud83d${text}`,
    'oversized text': text.padEnd(OVERSIZED_LENGTH, 'a'),
  }
}

function listDateValues(text) {
  const time = text.slice('YYYY-MM-DD'.length)
  return {
    'impossible day': `2026-02-30${time}`,
    'impossible month': `2026-13-01${time}`,
    'year 0': `0000-01-01${time}`,
    'year 2999': `2999-12-31${time}`,
    'year 275760': `+275760-09-13${time}`,
    'leap second': '2016-12-31T23:59:60Z',
    'impossible offset': '2026-06-15T12:00:00+23:59',
  }
}

const AMOUNT_VALUES = { negative: '-1.00', exponent: '1e9', 'too large': '99999999999.00' }
const NUMBER_VALUES = { negative: -1, fraction: 0.5, 'above int4': 2 ** 31, 'above int8': 1e308 }

function listFileValues(bytes) {
  return {
    empty: Buffer.alloc(0),
    truncated: bytes.subarray(0, 20),
    'NUL characters': Buffer.concat([bytes, Buffer.from('a\0b,1,\0\n')]),
    'invalid UTF-8': Buffer.concat([bytes, Buffer.from([0xed, 0xa0, 0xbd])]),
    oversized: Buffer.concat([bytes], MAX_FILE_BYTES + 1),
  }
}

function listValuesOfSameType(value) {
  if (Buffer.isBuffer(value)) return listFileValues(value)
  if (Array.isArray(value)) {
    return { empty: [], oversized: Array(MAX_SELECTION_SIZE + 1).fill(value[0]) }
  }
  if (isContainer(value)) return { empty: {} }
  if (typeof value === 'number') return NUMBER_VALUES
  if (typeof value !== 'string') return {}
  if (/^\d{4}-\d\d-\d\d/.test(value)) return { ...listTextValues(value), ...listDateValues(value) }
  if (/^\d+\.\d+$/.test(value)) return { ...listTextValues(value), ...AMOUNT_VALUES }
  return listTextValues(value)
}

/** Replacements for the valid `value` of a field, by description. */
export function listMalformedValues(value) {
  return {
    null: null,
    'wrong scalar type': typeof value === 'string' ? 7 : 'seven',
    'wrong container type': Array.isArray(value) ? { length: 1 } : [{}, {}],
    ...listValuesOfSameType(value),
  }
}
