import { randomUUID } from 'node:crypto'
import { listFields, replaceField } from './fields'
import { FIXTURES } from './fixtures'

/** `{item.id}` is a field of a fixture, and `{new.item}` is an id that no record has yet. */
export function parsePlaceholder(value) {
  const match = typeof value === 'string' && /^{(\w+)\.(\w+)}$/.exec(value)
  if (!match) return undefined
  const [, source, key] = match
  return source === 'new'
    ? { isNewId: true, fixture: key, key: 'id' }
    : { isNewId: false, fixture: source, key }
}

/** An isolated set of accounts and records. Each fixture is created on first use. */
export function createScenario(server, callerName = 'owner', sharedFixtures = {}) {
  const fixtures = { ...sharedFixtures }
  const scenario = {
    server,
    callerName,
    get: (name) => (fixtures[name] ??= FIXTURES[name](scenario)),
    getCaller: () => scenario.get(callerName),

    /** Replaces the placeholders of a request from the table. */
    async resolve(template) {
      await scenario.getCaller()
      if (template.requires) await scenario.get(template.requires)
      const newIds = {}
      let request = template
      for (const { path, value } of listFields(template)) {
        const placeholder = parsePlaceholder(value)
        if (!placeholder) continue
        const { isNewId, fixture, key } = placeholder
        const resolvedValue = isNewId
          ? (newIds[fixture] ??= randomUUID())
          : (await scenario.get(fixture))[key]
        request = replaceField(request, path, resolvedValue)
      }
      return request
    },
  }
  return scenario
}
