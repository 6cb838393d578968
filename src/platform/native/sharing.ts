import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import type { Sharing } from '../types'
import { createTemporaryFile } from './fileSystem'

export const sharing: Sharing = {
  async shareFile(uri, { fileName, mime }) {
    // The share sheet takes the name, and on iOS the type, from the file itself.
    const namedFile = createTemporaryFile(fileName)
    await new File(uri).copy(namedFile)
    await shareAsync(namedFile.uri, { mimeType: mime, dialogTitle: fileName })
  },
  async shareText(text) {
    await Share.share({ message: text })
  },
}
