import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib'
import sharp from 'sharp'
import { extractText } from 'unpdf'

async function describeImage({ contents }) {
  const { width, height } = await sharp(contents).metadata()
  return { width, height, bytes: contents }
}

/** The text of each page, and every embedded image, decoded as a JPEG. */
export async function readPdf(bytes) {
  const { text: pages } = await extractText(new Uint8Array(bytes))
  const imageStreams = (await PDFDocument.load(bytes)).context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream)
    .filter(({ dict }) => dict.get(PDFName.of('Subtype')) === PDFName.of('Image'))
  return {
    pages,
    text: pages.join('\n'),
    images: await Promise.all(imageStreams.map(describeImage)),
  }
}
