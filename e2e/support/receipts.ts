/** In `text`, a "|" separates a row's label from its right-aligned amount. */
async function renderReceipt(phone, text, capture) {
  const rows = text
    .split('\n')
    .map((row) => `<p><span>${row.replace('|', '</span><span>')}</span></p>`)
  const page = await phone.page
    .context()
    .browser()
    .newPage({ viewport: { width: 760, height: 1000 }, deviceScaleFactor: 1 })
  await page.setContent(`<style>
      body { margin: 0; padding: 90px 100px; font: 24px sans-serif }
      p { display: flex; justify-content: space-between; margin: 22px 0 }
      p:first-child { font-size: 32px; font-weight: bold }
      @media screen {
        body { background: #7d6f60 }
        main { padding: 60px 36px 160px; background: #fbfaf6; rotate: 3deg }
      }
    </style><main>${rows.join('')}</main>`)
  const bytes = await capture(page)
  await page.close()
  return bytes
}

/** A JPEG of the receipt lying slightly askew on a table. */
export function photographReceipt(phone, text) {
  return renderReceipt(phone, text, (page) => page.screenshot({ type: 'jpeg' }))
}

export function printReceipt(phone, text) {
  return renderReceipt(phone, text, (page) => page.pdf())
}
