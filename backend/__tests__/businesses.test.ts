import { afterEach, describe, expect, test } from '@jest/globals'
import { createItem, createManager, signInUser, type TestMember } from '@rentlark/dev/testing'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const server = setUpServer()
const body = { name: 'Harbour Hire', currency: 'USD', timeZone: 'UTC' }

afterEach(() => {
  server.config.businessCreatorEmails = null
})

describe('creating', () => {
  test("applies the add-on's defaults, and makes the caller the manager", async () => {
    const user = await signInUser(server)

    const business = await user.createBusiness({ body: { ...body, industryAddon: 'property' } })

    expect(business).toMatchObject({
      requiredDocTypes: ['photo_id', 'proof_of_income'],
      termsVersion: 1,
      createdBy: user.user.id,
    })
    expect((await user.getAccount()).memberships).toMatchObject([{ businessId: business.id, role: 'manager' }])
  })

  test.each([
    ['name', 'H'],
    ['name', 'H'.repeat(81)],
    ['currency', 'EURO'],
    ['timeZone', 'Europe/Atlantis'],
  ])('returns 422 for %s %s', async (path, value) => {
    const user = await signInUser(server)

    await expect(user.createBusiness({ body: { ...body, [path]: value } })).rejects.toMatchObject({
      status: 422,
      details: { issues: [{ path }] },
    })
  })

  test('is limited to the listed emails when BUSINESS_CREATOR_EMAILS is set', async () => {
    const [creator, otherUser] = [await signInUser(server), await signInUser(server)]
    server.config.businessCreatorEmails = [creator.user.email]

    await expect(otherUser.createBusiness({ body })).rejects.toMatchObject({
      status: 403,
      details: { reason: 'business_creation_restricted' },
    })
    expect(await creator.createBusiness({ body })).toMatchObject(body)
  })

  test('is limited to 20 per user, also with concurrent requests', async () => {
    const user = await signInUser(server)

    const outcomes = await listOutcomes(Array.from({ length: 22 }, () => user.createBusiness({ body })))

    expect(outcomes).toEqual(['forbidden', 'forbidden', ...Array(20).fill('ok')])
    await expect(user.createBusiness({ body })).rejects.toMatchObject({
      details: { reason: 'business_limit_reached', limit: 20 },
    })
  })
})

describe('updating', () => {
  test("takes a new add-on's defaults, except for a list that the business edited", async () => {
    const manager = await createManager(server, { industryAddon: 'vehicles' })
    await manager.updateBusiness({ body: { checklist: ['tyres', 'Roof rack'] } })

    await manager.updateBusiness({ body: { industryAddon: 'equipment' } })

    expect(await manager.getBusiness()).toMatchObject({
      industryAddon: 'equipment',
      requiredDocTypes: ['photo_id'],
      checklist: ['tyres', 'Roof rack'],
    })
  })

  test.each<[string, (manager: TestMember) => Promise<unknown>]>([
    ['an item', createItem],
    ['a service', (manager) => manager.createService({ body: { name: 'Delivery', price: 100, per: 'day' } })],
  ])('fixes the currency once there is %s', async (_description, createPricedRecord) => {
    const manager = await createManager(server)
    expect(await manager.updateBusiness({ body: { currency: 'JPY' } })).toMatchObject({
      currency: 'JPY',
      isCurrencyFixed: false,
    })

    await createPricedRecord(manager)

    await expect(manager.updateBusiness({ body: { currency: 'USD' } })).rejects.toMatchObject({
      status: 409,
      details: { reason: 'currency_fixed' },
    })
    expect(await manager.updateBusiness({ body: { currency: 'JPY', name: 'Kobe Hire' } })).toMatchObject({
      name: 'Kobe Hire',
      isCurrencyFixed: true,
    })
  })

  test("reports stock and deposits from the business's own items", async () => {
    await createItem(await createManager(server), { stockQuantity: 5, deposit: 100 })
    const manager = await createManager(server)
    const { id: itemId } = await createItem(manager, { deposit: 0 })
    expect(await manager.getBusiness({})).toMatchObject({ hasStockedItems: false, hasDeposits: false })

    await manager.updateItem({ itemId, body: { stockQuantity: 2 } })
    expect(await manager.getBusiness({})).toMatchObject({ hasStockedItems: true, hasDeposits: false })

    await manager.updateItem({ itemId, body: { deposit: 100 } })
    expect(await manager.getBusiness({})).toMatchObject({ hasStockedItems: true, hasDeposits: true })
  })

  test('gives each changed text of the terms its own version, and an unchanged text none', async () => {
    const manager = await createManager(server)

    const results = await Promise.all(['A', 'B', 'C'].map((terms) => manager.updateBusiness({ body: { terms } })))
    const { terms } = await manager.getBusiness()

    expect(results.map(({ termsVersion }) => termsVersion).sort()).toEqual([2, 3, 4])
    expect(await manager.updateBusiness({ body: { terms } })).toMatchObject({ termsVersion: 4 })
  })

  test('answers with the date of the new time zone, and refuses an unknown one', async () => {
    server.clock.setTime('2031-03-01T20:00:00Z')
    const manager = await createManager(server)

    expect(await manager.updateBusiness({ body: { timeZone: 'Asia/Tokyo' } })).toMatchObject({ today: '2031-03-02' })
    await expect(manager.updateBusiness({ body: { timeZone: 'Tokyo' } })).rejects.toMatchObject({ status: 422 })
  })
})
