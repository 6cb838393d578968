import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { ImageProcessor } from '../types'

export const images: ImageProcessor = {
  async compress(uri, { maxEdge, quality, rotation = 0 }) {
    const context = ImageManipulator.manipulate(uri)
    if (rotation) context.rotate(rotation)
    // The first render applies the EXIF orientation, so these are the upright dimensions.
    const original = await context.renderAsync()
    if (Math.max(original.width, original.height) > maxEdge) {
      context.resize(original.width >= original.height ? { width: maxEdge } : { height: maxEdge })
    }
    const resized = await context.renderAsync()
    try {
      const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })
      return { uri: saved.uri, width: saved.width, height: saved.height }
    } finally {
      // A decoded 12-megapixel photo is 48 MB, too much to leave to the garbage collector.
      for (const sharedObject of [context, original, resized]) sharedObject.release()
    }
  },
}
