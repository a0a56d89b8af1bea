import { createTestEmail, uploadTestImage } from '@rentlark/dev/testing'
import { requireRecord, selectRecord, type Samples } from './sample'
import { RENTAL_DATES, type Scenario } from './scenario'

const REASON = { body: { reason: 'Unreadable' } }

const buildItemFields = async ({ manager, getTaxRateId }: Scenario) => ({
  name: 'Box van',
  category: 'Vans',
  dailyRate: 7000,
  weeklyRate: 30_000,
  status: 'maintenance' as const,
  attrs: { fuelType: 'diesel', odometer: '120' },
  taxRateId: await getTaxRateId(),
  imageKeys: [await uploadTestImage(manager)],
})

const buildServiceFields = async ({ getTaxRateId }: Scenario) => ({
  name: 'Delivery',
  price: 2500,
  per: 'booking' as const,
  taxRateId: await getTaxRateId(),
})

/** The managers' endpoints for settings, the catalogue and clients. */
export const ADMINISTRATION_SAMPLES: Samples = {
  updateBusiness: async ({ manager, getTaxRateId }) => ({
    body: {
      industryAddon: 'equipment',
      requiredDocTypes: ['photo_id'],
      pricesIncludeTax: true,
      terms: 'No smoking.',
      defaultTaxRateId: await getTaxRateId(),
      logoKey: await uploadTestImage(manager),
    },
  }),
  listTaxRates: requireRecord('getTaxRateId'),
  createTaxRate: () => ({ body: { name: 'Sales tax', percent: 8.875 } }),
  updateTaxRate: selectRecord('taxRateId', 'getTaxRateId', { body: { percent: 7 } }),
  deleteTaxRate: selectRecord('taxRateId', 'getTaxRateId'),
  listSeasons: requireRecord('getSeasonId'),
  createSeason: () => ({ body: { name: 'Spring', ...RENTAL_DATES, percent: 10 } }),
  updateSeason: selectRecord('seasonId', 'getSeasonId', { body: { percent: -10 } }),
  deleteSeason: selectRecord('seasonId', 'getSeasonId'),
  listApiKeys: requireRecord('getApiKeyId'),
  createApiKey: () => ({ body: { name: 'Website', scope: 'write' } }),
  revokeApiKey: selectRecord('apiKeyId', 'getApiKeyId'),
  listCalendarFeeds: requireRecord('getFeedId'),
  createCalendarFeed: async ({ getItemId }) => ({ body: { name: 'Van', itemId: await getItemId() } }),
  revokeCalendarFeed: selectRecord('feedId', 'getFeedId'),
  listAuditEvents: async ({ manager, getItemId }) => ({
    query: { recordId: await getItemId(), actorId: manager.membershipId },
  }),

  createItem: async (scenario) => ({ body: await buildItemFields(scenario) }),
  updateItem: async (scenario) => ({ itemId: await scenario.getItemId(), body: await buildItemFields(scenario) }),
  deleteItem: selectRecord('itemId', 'getItemId'),
  getItemLabelsPdf: async ({ getItemId }) => ({ query: { itemId: await getItemId() } }),
  createService: async (scenario) => ({ body: await buildServiceFields(scenario) }),
  updateService: async (scenario) => ({
    serviceId: await scenario.getServiceId(),
    body: await buildServiceFields(scenario),
  }),
  deleteService: selectRecord('serviceId', 'getServiceId'),
  listItemRequirements: async ({ getRequirementId, getItemId }) => {
    await getRequirementId()
    return { query: { itemId: await getItemId() } }
  },
  createItemRequirement: async ({ getItemId }) => ({
    body: { itemId: await getItemId(), kind: 'service', type: 'Oil change', intervalMonths: 12 },
  }),
  updateItemRequirement: selectRecord('requirementId', 'getRequirementId', {
    body: { type: 'safety_test', dueDate: '2032-01-31' },
  }),
  deleteItemRequirement: selectRecord('requirementId', 'getRequirementId'),
  recordItemService: selectRecord('requirementId', 'getRequirementId', { body: { reading: 900 } }),
  listItemBlocks: async ({ getBlockId, getItemId }) => {
    await getBlockId()
    return { query: { itemId: await getItemId() } }
  },
  createItemBlock: async ({ getItemId }) => ({
    body: { itemId: await getItemId(), kind: 'maintenance', ...RENTAL_DATES },
  }),
  getItemBlock: selectRecord('blockId', 'getBlockId'),
  updateItemBlock: selectRecord('blockId', 'getBlockId', { body: { kind: 'own_use', qty: 2 } }),
  deleteItemBlock: selectRecord('blockId', 'getBlockId'),

  listInvites: requireRecord('getInviteId'),
  createInvite: async ({ manager }) => {
    const body = { name: 'Walter', email: createTestEmail() }
    return { body: { ...body, membershipId: (await manager.createMembership({ body })).id } }
  },
  resendInvite: selectRecord('inviteId', 'getInviteId'),
  revokeInvite: selectRecord('inviteId', 'getInviteId'),
  createMembership: () => ({ body: { name: 'Walter' } }),
  deleteMembership: ({ clientId }) => ({ membershipId: clientId }),
  approveOnboarding: async ({ manager }) => ({
    membershipId: (await manager.createMembership({ body: { name: 'Walter' } })).id,
  }),
  rejectOnboarding: ({ clientId }) => ({ membershipId: clientId, ...REASON }),
  approveDocument: selectRecord('documentId', 'getDocumentId', { body: { expiry: '2035-01-31' } }),
  rejectDocument: selectRecord('documentId', 'getDocumentId', REASON),
  listCompliance: async ({ manager, clientId }) => {
    await manager.updateBusiness({ body: { requiredDocTypes: ['photo_id'] } })
    return { query: { clientId } }
  },
}
