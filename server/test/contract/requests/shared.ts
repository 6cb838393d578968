import { START_TIME } from '../../support/testServer'

export const PROPERTY = { id: '{property.id}' }
export const PAGE = { limit: 10, cursor: '00000000-0000-4000-8000-000000000000' }
export const EDIT_TIME = { updated_at: START_TIME }

export function getCreateFields(fixture) {
  return { id: `{new.${fixture}}`, ...EDIT_TIME }
}

export function getRecordParams(fixture) {
  return { ...PROPERTY, record_id: `{${fixture}.id}` }
}
