import type { PhotoGeometry } from '@domain/inspections/photoGeometry'

export interface PhotoPlacement {
  left: number
  top: number
  /** Points for each pixel of the stored image. */
  scale: number
}

function computeOffset(frameLength: number, length: number, focus: number): number {
  if (length <= frameLength) return (frameLength - length) / 2
  return Math.min(0, Math.max(frameLength - length, frameLength / 2 - focus))
}

/** With `cover`, the crop is centred on the ring, so that a thumbnail shows the defect. */
export function computePhotoPlacement(
  { width, height, circle }: PhotoGeometry,
  frame: { width: number; height: number },
  fit: 'cover' | 'contain',
): PhotoPlacement {
  const scales = [frame.width / width, frame.height / height]
  const scale = fit === 'cover' ? Math.max(...scales) : Math.min(...scales)
  return {
    left: computeOffset(frame.width, width * scale, (circle?.cx ?? width / 2) * scale),
    top: computeOffset(frame.height, height * scale, (circle?.cy ?? height / 2) * scale),
    scale,
  }
}
