import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { buildItem } from '@test/builders/inventory'
import { renderApp } from '@test/renderApp'
import { buildProperty, stubServer } from '@test/testAccount'
import { createItem } from '@/features/items'

const property = buildProperty()
const PREVIEW = {
  items: [buildItem(property)],
  validation_errors: [],
  duplicate_indexes: [],
  columns: [{ header: 'Item', field: 'name', example: 'Combi boiler' }],
  currency: 'GBP',
  date_question: null,
  decimal_question: null,
}
const RESULT = { item_count: 1, invalid_row_count: 0, duplicate_count: 0 }
const SUMMARY = { item_count: 1, service_record_count: 0, file_count: 0, file_bytes: 0 }

function buildResponse(body, status = 200) {
  return {
    status,
    headers: { 'lintel-server-time': String(Date.now()) },
    body: JSON.stringify(body),
  }
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false, busy: false })
  await act(async () => fireEvent.press(button))
}

async function openOnline(path) {
  const app = await renderApp(path, { records: { properties: [property] } })
  jest.spyOn(app.account.sync, 'synchroniseRecords').mockResolvedValue()
  stubServer(app.account.api, () => ({ body: SUMMARY }))
  await act(async () => app.account.sync.status.setState({ isConnected: true, errorCode: null }))
  return app
}

/** Opens the import and picks a file, whose preview is `previewResponse`. Returns the upload mock. */
async function pickFile(previewResponse, sizeBytes = 20) {
  const { platform } = await openOnline(`/import?propertyId=${property.id}`)
  platform.pickers.pickFile.mockResolvedValue({
    uri: 'file:///list.csv',
    name: 'list.csv',
    sizeBytes,
  })
  platform.fileSystem.upload.mockResolvedValueOnce(previewResponse)
  await pressButton('Choose a file')
  return platform.fileSystem.upload
}

describe('import', () => {
  test('says that it needs a connection', async () => {
    await renderApp(`/import?propertyId=${property.id}`, { records: { properties: [property] } })
    expect(await screen.findByText('Importing needs a connection')).toBeOnTheScreen()
  })

  test('refuses a viewer', async () => {
    const properties = [{ ...property, role: 'viewer', permissions: ['read'] }]
    await renderApp(`/import?propertyId=${property.id}`, { records: { properties } })
    expect(await screen.findByText('You do not have permission')).toBeOnTheScreen()
  })

  test('refuses a file above 20 MB without sending it', async () => {
    const upload = await pickFile(buildResponse(PREVIEW), 25 * 2 ** 20)
    expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen()
    expect(upload).not.toHaveBeenCalled()
  })

  test('names the row of an unclosed quote', async () => {
    await pickFile(
      buildResponse({ code: 'import_unclosed_quote', field_errors: { row: '14' } }, 422),
    )
    expect(await screen.findByText(/isn’t closed properly.*Look at row 14/)).toBeOnTheScreen()
  })

  test('ignores a second tap while the first is on its way', async () => {
    const upload = await pickFile(buildResponse(PREVIEW))
    let respond
    upload.mockReturnValueOnce(new Promise((resolve) => (respond = resolve)))
    await pressButton('Import 1 item')
    fireEvent.press(screen.getByRole('button', { name: 'Import 1 item' }))
    await act(async () => respond(buildResponse(RESULT, 201)))
    await screen.findByText('1 item added')
    expect(upload.mock.calls.filter(([, , { url }]) => url.endsWith('/imports'))).toHaveLength(1)
  })

  test('repeats a failed confirmation with the same idempotency key', async () => {
    const upload = await pickFile(buildResponse(PREVIEW))
    await pressButton('Import 1 item')
    upload.mockResolvedValueOnce(buildResponse(RESULT, 201))
    await pressButton('Import 1 item')
    await screen.findByText('1 item added')
    const keys = upload.mock.calls.slice(1).map(([, , { headers }]) => headers['Idempotency-Key'])
    expect(keys).toEqual([expect.any(String), keys[0]])
  })
})

describe('export', () => {
  test('is disabled offline', async () => {
    await renderApp('/export')
    expect(await screen.findByRole('button', { name: 'Export everything' })).toBeDisabled()
  })

  test('asks before it leaves out an unsent change', async () => {
    const { account } = await openOnline('/export')
    await act(() => createItem(account, property.id, { name: 'Lamp', currency: 'GBP' }))
    await pressButton('Export everything')
    expect(await screen.findByText('Export without it?')).toBeOnTheScreen()
  })

  test('stops the download when it is cancelled', async () => {
    const { platform } = await openOnline('/export')
    const { download } = platform.fileSystem
    download.mockImplementation(
      (_, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    )
    await pressButton('Export everything')
    await waitFor(() => expect(download).toHaveBeenCalled())
    await pressButton('Cancel')
    expect(download.mock.calls[0][1].signal.aborted).toBe(true)
  })
})
