import { findBest, getMedian } from './statistics'
import type { TextBox } from './textBox'

/** The boxes that share a line of the page, from left to right. */
export interface Row {
  text: string
  boxes: TextBox[]
  /** The height of the tallest box, as a multiple of the page's median. */
  relativeHeight: number
}

/** A shorter box's outline says too little about the slope of its text. */
const MIN_SLOPE_ASPECT_RATIO = 3
const SLOPE_NEIGHBOUR_COUNT = 7
/** The vertical distance, in line heights, within which two boxes are on one row. */
const MAX_ROW_OFFSET = 0.5

function rotateBox(box: TextBox, angle: number): TextBox {
  return {
    ...box,
    centreX: box.centreX * Math.cos(angle) - box.centreY * Math.sin(angle),
    centreY: box.centreX * Math.sin(angle) + box.centreY * Math.cos(angle),
    angle: box.angle + angle,
  }
}

function selectLongBoxes(boxes: TextBox[]): TextBox[] {
  return boxes.filter(({ width, height }) => width >= MIN_SLOPE_ASPECT_RATIO * height)
}

/** Removes the page's skew, then the local slope that curled paper and perspective leave. */
function straightenBoxes(boxes: TextBox[]): TextBox[] {
  const skew = getMedian(selectLongBoxes(boxes).map(({ angle }) => angle))
  const rotatedBoxes = boxes.map((box) => rotateBox(box, -skew))
  const longBoxes = selectLongBoxes(rotatedBoxes)
  const middleX = getMedian(rotatedBoxes.map(({ centreX }) => centreX))
  return rotatedBoxes.map((box) => {
    const getDistance = (other: TextBox) => Math.abs(other.centreY - box.centreY)
    const neighbours = longBoxes
      .toSorted((first, second) => getDistance(first) - getDistance(second))
      .slice(0, SLOPE_NEIGHBOUR_COUNT)
    const slope = Math.tan(getMedian(neighbours.map(({ angle }) => angle)))
    return { ...box, centreY: box.centreY - slope * (box.centreX - middleX) }
  })
}

/** Returns the width that two boxes share, which is negative for the gap between them. */
export function getHorizontalOverlap(first: TextBox, second: TextBox): number {
  return (
    Math.min(first.centreX + first.width / 2, second.centreX + second.width / 2) -
    Math.max(first.centreX - first.width / 2, second.centreX - second.width / 2)
  )
}

function getRowOffset(row: TextBox[], box: TextBox): number {
  const isStacked = row.some(
    (other) => getHorizontalOverlap(other, box) > Math.min(other.width, box.width) / 2,
  )
  const nearest = findBest(row, (other) => getHorizontalOverlap(other, box))
  if (isStacked || !nearest) return Infinity
  return Math.abs(nearest.centreY - box.centreY) / ((nearest.height + box.height) / 2)
}

export function groupRows(boxes: TextBox[]): Row[] {
  const groups: TextBox[][] = []
  for (const box of straightenBoxes(boxes).sort(
    (first, second) => first.centreY - second.centreY,
  )) {
    const group = findBest(
      groups.slice(-2),
      (candidate) => -Math.min(1, getRowOffset(candidate, box)),
    )
    if (group && getRowOffset(group, box) < MAX_ROW_OFFSET) group.push(box)
    else groups.push([box])
  }

  const medianHeight = getMedian(boxes.map(({ height }) => height))
  return groups.map((group) => {
    const rowBoxes = group.toSorted((first, second) => first.centreX - second.centreX)
    return {
      text: rowBoxes.map(({ text }) => text).join(' '),
      boxes: rowBoxes,
      relativeHeight: Math.max(...rowBoxes.map(({ height }) => height)) / medianHeight,
    }
  })
}
