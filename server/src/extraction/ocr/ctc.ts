import { getSum } from '../statistics'

const BLANK_INDEX = 0
/** The model under-predicts spaces, so one is emitted where the blank wins but a space is plausible. */
const MIN_SPACE_PROBABILITY = 0.05
/** A capital after a small letter nearly always starts a word, so a faint sign of a space suffices. */
const MIN_SPACE_PROBABILITY_BEFORE_CAPITAL = 0.002

export interface DecodedText {
  text: string
  /** The probability of the least certain letter or digit. */
  confidence: number
  /** The sum of the probabilities of all letters and digits, which is higher for upright text. */
  legibility: number
}

interface Glyph {
  character: string
  probability: number
  /** The highest probability of a space between the previous glyph and this one. */
  spaceProbability: number
}

function findMaximumIndex(values: Float32Array): number {
  let maximumIndex = 0
  let maximum = 0
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0
    if (value > maximum) {
      maximum = value
      maximumIndex = index
    }
  }
  return maximumIndex
}

function decodeGlyphs(probabilities: Float32Array, alphabet: string[]): Glyph[] {
  const glyphs: Glyph[] = []
  let previousIndex = BLANK_INDEX
  let spaceProbability = 0
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const step = probabilities.subarray(offset, offset + alphabet.length)
    const index = findMaximumIndex(step)
    const probability = step[index] ?? 0
    const previousGlyph = glyphs.at(-1)
    if (index === BLANK_INDEX || index === alphabet.length - 1) {
      spaceProbability = Math.max(spaceProbability, step.at(-1) ?? 0)
    } else if (index === previousIndex && previousGlyph) {
      previousGlyph.probability = Math.max(previousGlyph.probability, probability)
    } else {
      glyphs.push({ character: alphabet[index] ?? '', probability, spaceProbability })
      spaceProbability = 0
    }
    previousIndex = index
  }
  return glyphs
}

function joinGlyphs(glyphs: Glyph[]): string {
  return glyphs.reduce((text, { character, spaceProbability }) => {
    const isBeforeCapital = /[a-z]$/.test(text) && /[A-Z]/.test(character)
    const threshold = isBeforeCapital ? MIN_SPACE_PROBABILITY_BEFORE_CAPITAL : MIN_SPACE_PROBABILITY
    return text + (spaceProbability > threshold ? ' ' : '') + character
  }, '')
}

/**
 * Greedy CTC decoding. `probabilities` has one row per time step and one column per entry of
 * `alphabet`, whose first entry is the blank and whose last is the space.
 */
export function decodeCtc(probabilities: Float32Array, alphabet: string[]): DecodedText {
  const glyphs = decodeGlyphs(probabilities, alphabet)
  const scores = glyphs
    .filter(({ character }) => /[a-z\d]/i.test(character))
    .map(({ probability }) => probability)
  return {
    // NFKC turns the full-width punctuation of the model's Chinese alphabet into ASCII.
    text: joinGlyphs(glyphs).normalize('NFKC').trim(),
    confidence: Math.min(1, ...scores),
    legibility: getSum(scores),
  }
}
