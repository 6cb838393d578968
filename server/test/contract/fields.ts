const REQUEST_PARTS = ['params', 'query', 'body', 'form', 'multipart']

export function isContainer(value) {
  return typeof value === 'object' && value !== null && !Buffer.isBuffer(value)
}

function listNestedFields(container, parentPath) {
  return Object.entries(container ?? {}).flatMap(([key, value]) => {
    const path = [...parentPath, key]
    const field = { path, name: path.join('.'), value }
    return [field, ...(isContainer(value) ? listNestedFields(value, path) : [])]
  })
}

/** Every value of a request at every depth, as `{ path, name, value }`. */
export function listFields(request) {
  return REQUEST_PARTS.flatMap((part) => listNestedFields(request[part], [part]))
}

/** A copy of `container` with `value` at `path`. */
export function replaceField(container, [key, ...remainingPath], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container }
  copy[key] = remainingPath.length ? replaceField(container[key], remainingPath, value) : value
  return copy
}
