import { readFileSync } from 'node:fs'
import { createClient } from '../support/clients'

export const openApi = JSON.parse(readFileSync('openapi.json', 'utf8'))

export const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId, responses }]) => ({
    id: operationId,
    method: method.toUpperCase(),
    path,
    successStatus: Number(Object.keys(responses)[0]),
  })),
)

function formatText(value) {
  return typeof value === 'object' ? JSON.stringify(value) : String(value)
}

/** Unlike `encodeURIComponent`, this accepts a lone surrogate. */
function encodeUrlValue(value) {
  return new URLSearchParams({ '': formatText(value) }).toString().slice(1).replaceAll('+', '%20')
}

/** An array repeats its field name. */
function listFormEntries(fields) {
  return Object.entries(fields)
    .flatMap(([name, value]) => [value].flat().map((element) => [name, formatText(element)]))
    .filter(([name]) => fields[name] !== undefined)
}

async function encodeMultipart({ file, ...fields }) {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, formatText(value))
  }
  if (Buffer.isBuffer(file)) form.append('file', new Blob([file]), 'upload')
  else if (file !== undefined) form.append('file', formatText(file))
  const encoded = new Response(form)
  return [encoded.headers.get('content-type'), Buffer.from(await encoded.arrayBuffer())]
}

async function encodeBody({ body, form, multipart }) {
  if (multipart) return encodeMultipart(multipart)
  if (form) {
    const text = new URLSearchParams(listFormEntries(form)).toString()
    return ['application/x-www-form-urlencoded', Buffer.from(text)]
  }
  if (!body) return []
  // The API takes a snapshot as JSON text. A request holds it as an object, so tests can vary it.
  const snapshot = body.snapshot && JSON.stringify(body.snapshot)
  return ['application/json', Buffer.from(JSON.stringify({ ...body, snapshot }))]
}

/** Turns a resolved request into the HTTP message `{ method, url, headers, payload }`. */
export async function encodeRequest({ method, path }, request) {
  const pathname = path.replace(/{(.+?)}/g, (_, name) => encodeUrlValue(request.params[name]))
  const query = new URLSearchParams(listFormEntries(request.query ?? {})).toString()
  const [contentType, payload] = await encodeBody(request)
  return {
    method,
    url: query ? `${pathname}?${query}` : pathname,
    headers: {
      'idempotency-key': crypto.randomUUID(),
      ...(contentType && { 'content-type': contentType }),
    },
    payload,
  }
}

/** Resolves to the response's status, or to that of the first refused change of a bulk request. */
export async function sendMessage(server, caller, { method, url, headers, payload }) {
  const response = await createClient(server, caller.token).send(method, url, payload, headers)
  return response.body.results?.find(({ error }) => error)?.error.status ?? response.status
}

export async function sendRequest(server, caller, operation, request) {
  return sendMessage(server, caller, await encodeRequest(operation, request))
}
