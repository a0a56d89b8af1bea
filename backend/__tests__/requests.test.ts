import { describe, expect, test } from '@jest/globals'
import { createManager } from '@rentlark/dev/testing'
import request from 'supertest'
import { setUpServer } from './support/server'

const server = setUpServer()
const body = { name: 'Delivery', price: 2500, per: 'booking' } as const

const prepareRequests = async () => {
  const manager = await createManager(server)
  const path = `/api/businesses/${manager.business.id}/services`
  return { manager, path, postService: () => request(server.url).post(path).auth(manager.token, { type: 'bearer' }) }
}

describe('input', () => {
  test.each([
    [400, 'malformed_request', 'json', '{"name":'],
    [413, 'payload_too_large', 'json', JSON.stringify({ name: 'x'.repeat(1024 * 1024) })],
    [415, 'unsupported_media_type', 'form', 'name=Delivery'],
    [422, 'validation_failed', 'json', '[]'],
  ])('returns %d %s', async (expectedStatus, expectedCode, contentType, text) => {
    const { postService } = await prepareRequests()

    const response = await postService().type(contentType).send(text)

    expect([response.status, response.body.error.code]).toEqual([expectedStatus, expectedCode])
  })

  test('names each invalid field', async () => {
    const { postService } = await prepareRequests()

    const response = await postService().send({ name: 'a\0b', price: 12.5 })

    expect(response.body.error.details.issues).toMatchObject([
      { path: 'name', code: 'invalid' },
      { path: 'price', code: 'not_integer' },
      { path: 'per', code: 'required' },
    ])
  })

  test.each([
    ['/not-a-uuid', 404],
    ['/a/b/c', 404],
    ['/%E0%A4%A', 400],
  ])('answers path suffix %s with status %d', async (suffix, expectedStatus) => {
    const { manager, path } = await prepareRequests()

    const response = await request(server.url)
      .get(path + suffix)
      .auth(manager.token, { type: 'bearer' })

    expect([response.status, response.type]).toEqual([expectedStatus, 'application/json'])
  })
})

describe('Idempotency-Key', () => {
  test('returns the first success to concurrent repeats, and creates one record', async () => {
    const { manager, postService } = await prepareRequests()

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postService().set('Idempotency-Key', 'key-1').send(body)),
    )

    const { data } = await manager.listServices()
    expect(data).toHaveLength(1)
    expect(responses.map((response) => [response.status, response.body])).toEqual(Array(20).fill([201, data[0]]))
  })

  test('returns 422 for the same key with another body', async () => {
    const { manager } = await prepareRequests()
    await manager.createService({ body }, { idempotencyKey: 'key-1' })

    await expect(
      manager.createService({ body: { ...body, price: 1 } }, { idempotencyKey: 'key-1' }),
    ).rejects.toMatchObject({ status: 422 })
  })

  test('repeats a 204, and does not store a failure', async () => {
    const { manager } = await prepareRequests()
    const options = { idempotencyKey: 'key-1' }
    const { id: serviceId } = await manager.createService({ body })
    await expect(manager.deleteService({ serviceId: manager.membershipId }, options)).rejects.toMatchObject({
      status: 404,
    })

    await manager.deleteService({ serviceId }, options)

    await expect(manager.deleteService({ serviceId }, options)).resolves.toBeUndefined()
  })
})

describe('session cookie', () => {
  test('authorizes a mutation only from the same origin', async () => {
    const { manager, path } = await prepareRequests()
    const postWithCookie = async (headers: Record<string, string>) =>
      (
        await request(server.url)
          .post(path)
          .set({ Cookie: `rentlark_session=${manager.token}`, ...headers })
          .send(body)
      ).status

    expect(await postWithCookie({ Origin: server.url })).toBe(201)
    expect(await postWithCookie({ Origin: 'https://other.example' })).toBe(403)
    expect(await postWithCookie({})).toBe(403)
    expect(await postWithCookie({ Origin: server.url, Authorization: 'Bearer invalid' })).toBe(401)
  })
})
