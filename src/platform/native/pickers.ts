import { getDocumentAsync } from 'expo-document-picker'
import { launchImageLibraryAsync } from 'expo-image-picker'
import type { Pickers } from '../types'

export const pickers: Pickers = {
  async pickPhotos(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      exif: true,
    })
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      name: asset.fileName ?? '',
      sizeBytes: asset.fileSize ?? null,
      exif: asset.exif ?? null,
    }))
  },
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], base64: false })
    const asset = assets?.[0]
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null
  },
}
