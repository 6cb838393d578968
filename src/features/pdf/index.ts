// A document is a list of `html` blocks, styled by the classes in styles.ts. `usePdfActions` prints,
// shows and shares it.
export {
  prependHeading,
  renderBrand,
  renderChip,
  renderFacts,
  renderGrid,
  renderNote,
  renderStats,
} from './parts'
export { renderPhoto, type PdfPhoto } from './photos'
export type { CreatedPdf, PdfAttachment, PdfBlock, PdfDocument, PdfFile } from './types'
export { usePdfActions, type PdfActions } from './usePdfActions'
