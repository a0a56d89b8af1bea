import { addDays } from '@rentlark/domain'
import { createApprovedDocument, createTestBusiness, type TestBusiness, type TestServer } from '@rentlark/dev/testing'

/** Creates a Vehicles business whose client has an approved licence that expired yesterday. */
export const createExpiredLicence = async (server: TestServer): Promise<TestBusiness> => {
  const business = await createTestBusiness(server, { industryAddon: 'vehicles' })
  const { manager, client } = business
  await createApprovedDocument(manager, { clientId: client.membershipId, expiry: addDays(manager.business.today, -1) })
  return business
}
