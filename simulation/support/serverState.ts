import assert from 'node:assert/strict'
import { syncedTableNames } from '@/database/records'

/** Every record that `device`'s user can read on the server, keyed by `<table>:<id>`. */
export async function pullServerRecords({ apiUrl, user }) {
  const records = {}
  for (let page = { cursors: {}, has_more: true }; page.has_more;) {
    const response = await fetch(`${apiUrl}/sync/pull`, {
      method: 'POST',
      headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ cursors: page.cursors }),
    })
    assert.equal(response.status, 200)
    page = await response.json()
    for (const { table, id, record } of page.changes) if (record) records[`${table}:${id}`] = record
  }
  return records
}

export async function assertEqualsServer(device) {
  const localRecords = {}
  for (const table of syncedTableNames) {
    for (const record of await device.account.database.list(table))
      localRecords[`${table}:${record.id}`] = record
  }
  const serverRecords = await pullServerRecords(device)
  for (const key of Object.keys({ ...localRecords, ...serverRecords }))
    assert.deepEqual({ [key]: localRecords[key] }, { [key]: serverRecords[key] })
}
