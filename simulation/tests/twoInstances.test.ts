import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'
import { startApiServer } from '../../dev/services/apiServer'
import { findFreePort } from '../../dev/services/http'
import { assertConverges, setUpBackend, waitUntil } from '../support/fixture'
import { addProperty, photoBytes, savePhoto } from '../support/records'
import { addItem, downloadBytes, offerProperty, openOwner } from '../support/scenarios'

const MAIL_COUNT = 8

const fixture = setUpBackend()

function waitUntilQueueIsEmpty() {
  return waitUntil(
    async () => (await fixture.query('select from graphile_worker.jobs')).length === 0,
  )
}

describe('two instances on one database', () => {
  let servers
  const startInstance = async () =>
    startApiServer({ ...fixture.backend.settings, PORT: String(await findFreePort()) })
  const sendTo = (server, url, request) => fetch(server.url + new URL(url).pathname, request)

  before(async () => {
    servers = [fixture.backend.server, await startInstance()]
  })
  after(() => Promise.all(servers.map((server) => server.stop())))

  test('apply a write once when both receive it', async () => {
    const { device, property } = await openOwner(fixture)
    device.sendRequest = async (url, request) =>
      (await Promise.all(servers.map((server) => sendTo(server, url, request))))[0]
    await addItem(device, property, { photo_key: (await savePhoto(device)).storageKey })
    await assertConverges(device)
    assert.equal((await device.account.database.list('items')).length, 1)
  })

  test('serve a file that the other one stored', async () => {
    const { device, property } = await openOwner(fixture)
    const item = await addItem(device, property, {
      photo_key: (await savePhoto(device)).storageKey,
    })
    await device.synchronise()
    const otherDevice = await fixture.openDevice(device.user)
    otherDevice.sendRequest = (url, request) => sendTo(servers[1], url, request)
    assert.deepEqual(await downloadBytes(otherDevice, item.photo_key), await photoBytes)
  })

  test('send each mail once', async () => {
    const [sender, recipient] = [await fixture.openDevice(), await fixture.openDevice()]
    for (let index = 0; index < MAIL_COUNT; index++)
      await offerProperty(sender, await addProperty(sender), recipient)
    await assertConverges(sender)
    await waitUntilQueueIsEmpty()
    assert.equal((await fixture.listMails(recipient.user.email)).length, MAIL_COUNT)
  })

  test('run each missed daily job once when both start', async () => {
    await Promise.all(servers.map((server) => server.stop()))
    await fixture.query(`
      update graphile_worker._private_known_crontabs
        set known_since = now() - interval '3 days', last_execution = now() - interval '2 days';
      create table job_runs (task_id integer);
      create function record_job_run() returns trigger language plpgsql as $$
        begin insert into public.job_runs values (new.task_id); return null; end $$;
      create trigger record_job_run after update on graphile_worker._private_jobs
        for each row when (new.attempts > old.attempts) execute function record_job_run();`)
    const listRunCounts = async () =>
      (
        await fixture.query(`
          select count(job_runs.task_id)::int from graphile_worker._private_known_crontabs
          left join graphile_worker._private_tasks as task using (identifier)
          left join job_runs on job_runs.task_id = task.id
          group by identifier`)
      ).map(({ count }) => count)

    servers = await Promise.all([startInstance(), startInstance()])
    await waitUntil(async () => !(await listRunCounts()).includes(0))
    await waitUntilQueueIsEmpty()
    assert.deepEqual(new Set(await listRunCounts()), new Set([1]))
  })
})
