import { createHash } from 'node:crypto'

/** A reproducible stream of random numbers. Streams with different names are independent. */
export function createRandom(streamName) {
  let drawCount = 0
  const drawFraction = () =>
    createHash('sha256').update(`${streamName}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32
  const pickElement = (elements) => elements[Math.floor(drawFraction() * elements.length)]
  return {
    pickElement,
    drawBoolean: (probability) => drawFraction() < probability,
    /** `weights` maps each name to an integer. */
    pickName: (weights) =>
      pickElement(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name))),
  }
}
