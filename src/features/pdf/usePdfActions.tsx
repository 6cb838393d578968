import { getLocales } from 'expo-localization'
import Share from 'lucide-react-native/icons/share'
import { createFileName } from '@domain/fileNames'
import { Button, runWithProgress, Screen, showOverlay } from '@/components/ui'
import { PdfView } from '@/features/media'
import { t } from '@/i18n'
import { usePlatform } from '@/platform/context'
import { useAccount } from '@/session'
import { createPdf } from './createPdf'
import { loadFontFaces } from './fonts'
import { getPageLayout } from './paper'
import type { CreatedPdf, PdfDocument, PdfFile } from './types'

export interface PdfActions {
  /** Prints behind a progress sheet. Resolves to undefined when the user cancels. */
  printPdf: (document: PdfDocument) => Promise<CreatedPdf | undefined>
  /** Opens the file full screen, with a Share button. */
  viewPdf: (file: PdfFile) => Promise<void>
  sharePdf: (file: PdfFile) => Promise<void>
  /** `printPdf`, then `viewPdf`. */
  previewPdf: (document: PdfDocument) => Promise<void>
}

export function usePdfActions(): PdfActions {
  const { fileSystem, images, printer, sharing } = usePlatform()
  const { files } = useAccount()

  function printPdf(document: PdfDocument): Promise<CreatedPdf | undefined> {
    const tools = {
      fileSystem,
      images,
      printer,
      files,
      layout: getPageLayout(getLocales()[0]?.regionCode),
      loadFontFaces: () => loadFontFaces(fileSystem),
    }
    return runWithProgress(t('pdf.making'), (controls) => createPdf(tools, document, controls))
  }

  function sharePdf({ title, uri }: PdfFile): Promise<void> {
    return sharing.shareFile(uri, {
      fileName: createFileName(title, 'pdf'),
      mime: 'application/pdf',
    })
  }

  function viewPdf(file: PdfFile): Promise<void> {
    return showOverlay((close) => (
      <Screen
        title={file.title}
        onBack={() => close()}
        footer={<Button icon={Share} label={t('pdf.share')} onPress={() => sharePdf(file)} />}
      >
        <PdfView uri={file.uri} />
      </Screen>
    ))
  }

  async function previewPdf(document: PdfDocument): Promise<void> {
    const file = await printPdf(document)
    if (file) await viewPdf(file)
  }

  return { printPdf, viewPdf, sharePdf, previewPdf }
}
