import { buildMembership } from '@test/builders/sharing'
import { buildProperty } from '@test/testAccount'
import { buildPreview, listUnselectedLinkedIds } from './preview'

const property = buildProperty()
const inventory = {
  items: [{ id: 'boiler' }, { id: 'safe' }],
  documents: [{ id: 'manual' }, { id: 'invoice' }, { id: 'deeds' }],
  links: [
    { item_id: 'boiler', document_id: 'manual' },
    { item_id: 'boiler', document_id: 'invoice' },
    { item_id: 'safe', document_id: 'deeds' },
  ],
  serviceCounts: [
    { item_id: 'boiler', record_count: 3 },
    { item_id: 'safe', record_count: 1 },
  ],
  inspectionCount: 2,
  memberships: [
    buildMembership(property, { role: 'owner', invite_email: 'robin@lintel.example' }),
    buildMembership(property, { invite_email: 'priya@lintel.example' }),
    buildMembership(property),
  ],
}
const selection = { scope: 'selected', item_ids: ['boiler'], document_ids: ['manual'] }

test('previews only the selected records and their services', () => {
  expect(buildPreview(inventory, selection, 'sam@lintel.example')).toEqual({
    scope: 'selected',
    items: [{ id: 'boiler' }],
    documents: [{ id: 'manual' }],
    service_record_count: 3,
    inspection_count: 0,
    members: [],
  })
})

test('lists the members other than the owner and the recipient for scope all', () => {
  const { members } = buildPreview(inventory, { ...selection, scope: 'all' }, 'sam@lintel.example')
  expect(members).toMatchObject([{ email: 'priya@lintel.example' }])
})

test("suggests the selected items' unselected documents", () => {
  expect(listUnselectedLinkedIds(inventory, selection)).toEqual(['invoice'])
})
