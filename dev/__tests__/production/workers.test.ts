import { mkdir, readdir } from 'node:fs/promises'
import { expect, test } from '@jest/globals'
import { createItem, encodeRequest, loadMember, uploadTestImage, waitUntil } from '@rentlark/dev/testing'
import sharp from 'sharp'
import request from 'supertest'
import { createTestDeployment, listIndexes, mapConcurrently } from '../support/cluster'

const CALLER_COUNT = 16
const MAX_RESIDENT_BYTES = 190 * 2 ** 20

const startBusiness = async () => {
  const deployment = await createTestDeployment()
  const temporaryDirectory = `${deployment.mediaDirectory}-temporary`
  await mkdir(temporaryDirectory)
  const replica = await deployment.startReplica({ environment: { TMPDIR: temporaryDirectory } })
  const owner = await deployment.signIn(replica)
  const { id } = await owner.createBusiness({ body: { name: '東京レンタル', currency: 'USD', timeZone: 'UTC' } })
  const manager = await loadMember(owner, id)
  await mapConcurrently(listIndexes(30), CALLER_COUNT, () => createItem(manager))
  return { replica, manager, temporaryDirectory }
}

test('stays within 190 MB after PDFs, photos, exports and lists, and leaves no temporary file', async () => {
  const { replica, manager, temporaryDirectory } = await startBusiness()
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const
  const photo = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'gray', noise } })
    .jpeg({ quality: 100 })
    .toBuffer()

  await mapConcurrently(listIndexes(CALLER_COUNT), CALLER_COUNT, async () => {
    await uploadTestImage(manager, photo)
    await expect(uploadTestImage(manager, photo.subarray(2))).rejects.toMatchObject({ status: 415 })
    await manager.getItemLabelsPdf({})
    await manager.exportItems({})
  })
  await mapConcurrently(listIndexes(500), CALLER_COUNT, () => manager.listItems())

  expect(await replica.getResidentBytes()).toBeLessThan(MAX_RESIDENT_BYTES)
  expect(await replica.listWorkers()).toHaveLength(1)
  expect(await readdir(temporaryDirectory)).toEqual([])
})

test('answers 503 for the tasks of a worker process that dies, replaces it, and stops it at exit', async () => {
  const { replica, manager } = await startBusiness()
  const killWorker = async () => {
    const { pid } = await waitUntil('a worker process', async () => (await replica.listWorkers())[0])
    process.kill(pid, 'SIGKILL')
    await waitUntil('its exit', async () => (await replica.listWorkers()).every((worker) => worker.pid !== pid))
  }

  // The typed client would retry a 503.
  const { path, headers } = await encodeRequest('getItemLabelsPdf', { businessId: manager.business.id }, manager.token)
  const responses = Promise.all(listIndexes(8).map(() => request(replica.url).get(path).set(headers)))
  await killWorker()
  expect(new Set((await responses).map(({ status }) => status))).toEqual(new Set([503, 200]))
  // This process is idle.
  await killWorker()
  await uploadTestImage(manager)

  const [worker] = await replica.listWorkers()
  expect(await replica.stop()).toBe(0)
  expect(() => process.kill(worker!.pid, 0)).toThrow('ESRCH')
})
