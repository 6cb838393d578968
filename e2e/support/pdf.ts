import { extractImages, extractText, getDocumentProxy } from 'unpdf'

/** The text of each page, and every image with its size and the colour of its first pixel. */
export async function readPdf(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes))
  const { text: pages } = await extractText(document)
  const images = []
  for (let pageNumber = 1; pageNumber <= pages.length; pageNumber++) {
    for (const { width, height, data } of await extractImages(document, pageNumber)) {
      images.push({ width, height, color: [...data.subarray(0, 3)] })
    }
  }
  await document.destroy()
  return { pages, text: pages.join('\n'), images }
}
