/** A run of text on one line. Lengths are in pixels for an image and in points for a PDF. */
export interface TextBox {
  text: string
  /** The probability of the least certain letter or digit. 1 for a PDF's text layer. */
  confidence: number
  centreX: number
  centreY: number
  width: number
  height: number
  /** The clockwise slope of the baseline, in radians. */
  angle: number
}
