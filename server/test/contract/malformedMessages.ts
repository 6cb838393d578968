const NESTING_DEPTH = 50_000

function replaceHeader(name, value) {
  return (message) => ({ ...message, headers: { ...message.headers, [name]: value } })
}

function replaceBody(contentType, payload) {
  return (message) => ({ ...replaceHeader('content-type', contentType)(message), payload })
}

function replaceJson(payload) {
  return replaceBody('application/json', payload)
}

function replaceMultipart(payload) {
  return replaceBody('multipart/form-data; boundary=b', payload.replaceAll('\n', '\r\n'))
}

function appendToPath(suffix) {
  return (message) => ({ ...message, url: message.url.replace(/(?=\?)|$/, suffix) })
}

const FILE_PART = '--b\nContent-Disposition: form-data; name="file"; filename="a"\n\n%PDF-1.7\n'

/** Functions that corrupt any valid HTTP message, by description. */
export const URL_AND_HEADER_FAULTS = {
  'invalid percent-encoding in the path': appendToPath('%E0%A4%A'),
  'encoded surrogate in the path': appendToPath('%ED%A0%BD'),
  'broken query': (message) => ({
    ...message,
    url: `${message.url.split('?')[0]}?limit=%&limit[]=%00&__proto__=1&=`,
  }),
  'NUL character in Authorization': replaceHeader('authorization', 'Bearer a\0b'),
  'oversized Authorization': replaceHeader('authorization', `Bearer ${'a'.repeat(15_000)}`),
}

/** The same, for methods that can have a body. */
export const BODY_FAULTS = {
  'NUL character in Idempotency-Key': replaceHeader('idempotency-key', 'a\0b'),
  'oversized Idempotency-Key': replaceHeader('idempotency-key', 'a'.repeat(15_000)),
  'wrong Content-Length': replaceHeader('content-length', '3'),
  'invalid Content-Type': replaceHeader('content-type', ';;/'),
  'no body': (message) => ({ ...message, payload: undefined }),
  'half of the body': (message) => ({
    ...message,
    payload: message.payload?.subarray(0, message.payload.length / 2),
  }),
  'plain text': replaceBody('text/plain', 'name'),
  XML: replaceBody('application/xml', '<name/>'),
  'URL-encoded form': replaceBody('application/x-www-form-urlencoded', 'name=%&body=%00'),
  'broken JSON': replaceJson('{"name":'),
  'JSON null': replaceJson('null'),
  'JSON array': replaceJson('[]'),
  'empty JSON object': replaceJson('{}'),
  'JSON with a prototype': replaceJson('{"__proto__":{"name":"a"}}'),
  'JSON in invalid UTF-8': replaceJson(Buffer.from([0x22, 0xff, 0x22])),
  'deeply nested JSON': replaceJson('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
  'oversized JSON': replaceJson(`"${'a'.repeat(2 ** 20)}"`),
  'multipart without a boundary': replaceBody('multipart/form-data', 'a'),
  'multipart without parts': replaceMultipart('--b--\n'),
  'multipart without an end': replaceMultipart(FILE_PART),
  'multipart with a broken header': replaceMultipart('--b\nContent-Disposition\n\na\n--b--\n'),
  'multipart with two files': replaceMultipart(`${FILE_PART}${FILE_PART}--b--\n`),
}
