import { randomBytes, randomUUID } from 'node:crypto'
import { readdir, rename, rm, writeFile } from 'node:fs/promises'
import { describe, expect, test } from '@jest/globals'
import {
  createClient,
  createItem,
  createManager,
  createTestBusiness,
  createConfirmedBooking,
  createTestImage,
  declareDimensions,
  uploadTestImage,
  waitUntil,
  type TestMember,
} from '@rentlark/dev/testing'
import { DAY_MS, LIMITS } from '@rentlark/domain'
import sharp from 'sharp'
import { runTransaction } from '../src/db/transaction'
import { deleteExpiredMedia } from '../src/jobs/media.job'
import { deleteDocumentImages } from '../src/services/media.service'
import { setUpServer } from './support/server'

const server = setUpServer()
const NOT_FOUND = { status: 404, code: 'not_found' }

const readMetadata = async (member: TestMember, key: string, size?: 'thumbnail') =>
  sharp(await member.getMedia({ key, query: { size } })).metadata()

const countFiles = async (key: string) =>
  (await readdir(server.config.mediaDirectory, { recursive: true })).filter((path) => path.includes(key)).length

describe('upload', () => {
  test('applies the EXIF orientation, strips metadata, enforces 2000 px and keeps a thumbnail', async () => {
    const manager = await createManager(server)
    const key = await uploadTestImage(manager, await createTestImage({ width: 4000, height: 3000, orientation: 6 }))

    const metadata = await readMetadata(manager, key)
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 })
    expect([metadata.exif, metadata.icc, metadata.orientation]).toEqual([undefined, undefined, undefined])
    expect(await readMetadata(manager, key, 'thumbnail')).toMatchObject({ width: 420, height: 560 })
  })

  test('does not enlarge a small image', async () => {
    const manager = await createManager(server)

    expect(await readMetadata(manager, await uploadTestImage(manager))).toMatchObject({ width: 320, height: 240 })
  })

  test.each<[string, () => Promise<Buffer>]>([
    ['a PNG', () => createTestImage({ format: 'png' })],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['text after a JPEG signature', async () => Buffer.from('\xff\xd8\xffnot an image', 'latin1')],
    ['a truncated JPEG', async () => (await createTestImage({ width: 2000, height: 2000 })).subarray(0, 5000)],
  ])('returns 415 for %s that is sent as image/jpeg', async (_description, createContent) => {
    const manager = await createManager(server)

    await expect(uploadTestImage(manager, await createContent())).rejects.toMatchObject({
      status: 415,
      code: 'unsupported_media_type',
    })
  })

  test.each([
    { progressive: false, marker: 0xc0, sidePixels: 60_000, expectedLimit: 120_000_000 },
    { progressive: true, marker: 0xc2, sidePixels: 9000, expectedLimit: 13_000_000 },
  ])(
    'returns 413 for a small JPEG that declares $sidePixels px a side',
    async ({ progressive, marker, sidePixels, expectedLimit }) => {
      const manager = await createManager(server)
      const jpeg = await sharp(await createTestImage())
        .jpeg({ progressive })
        .toBuffer()

      await expect(uploadTestImage(manager, declareDimensions(jpeg, marker, sidePixels))).rejects.toMatchObject({
        status: 413,
        message: `image of ${sidePixels}x${sidePixels} exceeds the limit of ${expectedLimit} pixels`,
      })
    },
  )

  test('accepts a file of exactly 5 MB', async () => {
    const manager = await createManager(server)
    const key = await uploadTestImage(manager, Buffer.concat([await createTestImage()], LIMITS.imageBytes))

    expect(await countFiles(key)).toBe(2)
  })

  test.each([LIMITS.imageBytes + 1, 30_000_000])('delivers 413 to the uploader of %i bytes', async (byteCount) => {
    const manager = await createManager(server)

    await expect(uploadTestImage(manager, Buffer.alloc(byteCount))).rejects.toMatchObject({
      status: 413,
      details: { limit: 5_242_880 },
    })
  })

  test('stores an image of pure noise within 5 MB', async () => {
    const manager = await createManager(server)
    const noise = sharp(randomBytes(2000 * 2000 * 3), { raw: { width: 2000, height: 2000, channels: 3 } })
    const key = await uploadTestImage(manager, await noise.jpeg({ quality: 80 }).toBuffer())

    expect((await manager.getMedia({ key })).byteLength).toBeLessThan(5_242_880)
  })

  test('returns the same key for concurrent repeats with one Idempotency-Key', async () => {
    const manager = await createManager(server)
    const input = {
      query: { businessId: manager.business.id },
      file: new Blob([new Uint8Array(await createTestImage())]),
    }

    const results = await Promise.all([1, 2, 3].map(() => manager.uploadMedia(input, { idempotencyKey: 'entry:0' })))

    expect(new Set(results.map(({ key }) => key)).size).toBe(1)
  })

  test('returns 503 while the media directory is not writable', async () => {
    const manager = await createManager(server)
    const { mediaDirectory } = server.config
    await rename(mediaDirectory, `${mediaDirectory}-moved`)
    await writeFile(mediaDirectory, '')

    const error = await uploadTestImage(manager).catch((reason: unknown) => reason)
    await rm(mediaDirectory)
    await rename(`${mediaDirectory}-moved`, mediaDirectory)

    expect(error).toMatchObject({ status: 503, code: 'service_unavailable' })
    expect(await countFiles(await uploadTestImage(manager))).toBe(2)
  })
})

describe('authorization', () => {
  test('lets a client read the images of their own records and of the catalogue only', async () => {
    const business = await createTestBusiness(server)
    const { manager, client } = business
    const [otherClient, otherManager] = await Promise.all([createClient(server, manager), createManager(server)])
    const [reportKey, itemKey, unattachedKey] = await Promise.all([
      uploadTestImage(manager),
      uploadTestImage(manager),
      uploadTestImage(manager),
    ])
    const { id: bookingId } = await createConfirmedBooking(business)
    await manager.createInspection({ body: { bookingId, checklist: [], imageKeys: [reportKey] } })
    await createItem(manager, { imageKeys: [itemKey] })

    const listStatuses = (member: TestMember) =>
      Promise.all(
        [reportKey, itemKey, unattachedKey].map((key) =>
          member.getMedia({ key }).then(
            () => 200,
            (error: { status: number }) => error.status,
          ),
        ),
      )
    expect(await listStatuses(manager)).toEqual([200, 200, 200])
    expect(await listStatuses(client)).toEqual([200, 200, 404])
    expect(await listStatuses(otherClient)).toEqual([404, 200, 404])
    expect(await listStatuses(otherManager)).toEqual([404, 404, 404])
  })

  test('keeps every image out of shared caches, and a client’s image out of the browser’s', async () => {
    const { manager, client } = await createTestBusiness(server)
    const itemKey = await uploadTestImage(manager)
    await createItem(manager, { imageKeys: [itemKey] })
    const readCacheControl = async (key: string) =>
      (
        await fetch(`${server.url}/api/media/${key}`, { headers: { Authorization: `Bearer ${client.token}` } })
      ).headers.get('Cache-Control')

    expect(await readCacheControl(await uploadTestImage(client))).toBe('private, no-store')
    expect(await readCacheControl(itemKey)).toBe('private, max-age=2592000, immutable')
  })

  test('returns 404 when a key is attached by another member, in another business, or does not exist', async () => {
    const { manager, client } = await createTestBusiness(server)
    const otherMembership = await createManager(server, {}, { email: manager.user.email })

    for (const key of [await uploadTestImage(client), await uploadTestImage(otherMembership), randomUUID()]) {
      await expect(createItem(manager, { imageKeys: [key] })).rejects.toMatchObject(NOT_FOUND)
    }
  })

  test('ends a client’s access to a photo that is removed from an item', async () => {
    const { manager, client } = await createTestBusiness(server)
    const [keptKey, removedKey] = await Promise.all([uploadTestImage(manager), uploadTestImage(manager)])
    const item = await createItem(manager, { imageKeys: [keptKey, removedKey] })

    await manager.updateItem({ itemId: item.id, body: { imageKeys: [keptKey] } })

    expect(await readMetadata(client, keptKey)).toMatchObject({ format: 'jpeg' })
    await expect(client.getMedia({ key: removedKey })).rejects.toMatchObject(NOT_FOUND)
  })
})

describe('deletion', () => {
  test('deletes document images only if the transaction commits', async () => {
    const { manager, client } = await createTestBusiness(server)
    const key = await uploadTestImage(manager)
    const document = await manager.createDocument({
      body: { clientId: client.membershipId, type: 'photo_id', imageKeys: [key] },
    })

    const failedDeletion = runTransaction(server.createContext(), async (context) => {
      await deleteDocumentImages(context, [client.membershipId])
      throw new Error('rollback')
    })
    await expect(failedDeletion).rejects.toThrow('rollback')
    expect(await readMetadata(client, key)).toMatchObject({ format: 'jpeg' })

    await runTransaction(server.createContext(), (context) => deleteDocumentImages(context, [client.membershipId]))
    await waitUntil('the files are deleted', async () => (await countFiles(key)) === 0)
    await expect(manager.getMedia({ key })).rejects.toMatchObject(NOT_FOUND)
    expect(await manager.getDocument({ documentId: document.id })).toMatchObject({ imageKeys: [] })
  })

  test('deletes an unattached image after 92 days, and keeps an attached one', async () => {
    const manager = await createManager(server)
    const [attachedKey, unattachedKey] = await Promise.all([uploadTestImage(manager), uploadTestImage(manager)])
    await createItem(manager, { imageKeys: [attachedKey] })
    const context = server.createContext()

    await deleteExpiredMedia({ ...context, now: context.now + 91 * DAY_MS })
    expect(await readMetadata(manager, unattachedKey)).toMatchObject({ format: 'jpeg' })

    await deleteExpiredMedia({ ...context, now: context.now + 93 * DAY_MS })
    await waitUntil('the files are deleted', async () => (await countFiles(unattachedKey)) === 0)
    expect(await countFiles(attachedKey)).toBe(2)
  })
})
