import { expect, test } from '@jest/globals'
import { isDatabaseEmpty, loadDemoData, TEST_LOGINS } from '@rentlark/dev/demo'
import { loadMember, signInUser } from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'
import { setUpServer } from '../../backend/__tests__/support/server'

const server = setUpServer()

test('loads one business per add-on, each with work on its dashboard', async () => {
  expect(await isDatabaseEmpty(server)).toBe(true)

  await loadDemoData(server, server.clock)

  const { alex, priya, niamh, jordan } = TEST_LOGINS
  const addons = []
  for (const { email } of [alex, priya, niamh, jordan]) {
    const account = await signInUser(server, { email })
    const { memberships } = await account.getAccount()
    const manager = await loadMember(account, memberships.find(({ role }) => role === 'manager')!.businessId)
    addons.push([manager.business.industryAddon, memberships.map(({ role }) => role)])
    expect(await manager.getDashboard()).toMatchObject({
      pickupCount: 1,
      returnCount: 2,
      overdueInvoiceCount: 1,
      openIncidentCount: 1,
      requestCount: 1,
      pendingChangeCount: 1,
      submittedOnboardingCount: 1,
    })
    const { today } = manager.business
    const { totals } = await manager.getBusinessReport({ query: { from: addDays(today, -360), to: today } })
    expect(totals.rentedDays / totals.availableDays).toBeGreaterThan(0.2)
  }
  expect(addons).toEqual([
    ['vehicles', ['client', 'manager']],
    ['equipment', ['manager']],
    ['property', ['manager']],
    ['events', ['manager']],
  ])
  expect(await isDatabaseEmpty(server)).toBe(false)
}, 600_000)
