import type { ReactElement } from 'react'
import Pdf from 'react-native-pdf'
import { useTheme } from '@/theme'
import type { PdfViewerProps } from '../types'

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  const { tw } = useTheme()
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onError={onError}
      style={tw`flex-1 bg-background`}
    />
  )
}
