import {
  bindBusiness,
  type ApiOptions,
  type BusinessApi,
  type RentalApi,
  type UploadFile,
} from '@rentlark/app-core/api'
import type { Booking, Business, EndpointInput, Item, ServiceOption } from '@rentlark/contract'
import { addDays } from '@rentlark/domain'

/** The in-memory fake or a real server. */
export interface ApiBackend {
  createApi: (options: Pick<ApiOptions, 'getToken'>) => RentalApi
  readEmailCode: (email: string) => Promise<string>
}

export interface SampleBusiness {
  business: Business
  manager: BusinessApi & { token: string }
  client: BusinessApi & { token: string }
  clientId: string
  /** Already used. */
  inviteCode: string
  /** The client's approved licence. */
  documentId: string
  item: Item
  service: ServiceOption
  /** The manager books the item for the client. The offsets are in days from today. */
  createBooking: (
    startOffset: number,
    endOffset: number,
    fields?: Partial<EndpointInput<'createBooking', 'body'>>,
  ) => Promise<Booking>
}

let userCount = 0

export const signInNewUser = async ({
  createApi,
  readEmailCode,
}: ApiBackend): Promise<RentalApi & { token: string }> => {
  const email = `user${++userCount}@example.test`
  await createApi({}).requestEmailCode({ body: { email } })
  const { token } = await createApi({}).createSession({
    body: { grantType: 'email_code', email, code: await readEmailCode(email) },
  })
  return { ...createApi({ getToken: () => token }), token }
}

/** Creates a Vehicles business with an eligible client, a van at 50.00 a day and a service at 10.00 a day. */
export const createSampleBusiness = async (backend: ApiBackend, photo: UploadFile): Promise<SampleBusiness> => {
  const [owner, invitee] = await Promise.all([signInNewUser(backend), signInNewUser(backend)])
  const business = await owner.createBusiness({
    body: { name: 'Harbour Hire', currency: 'USD', timeZone: 'UTC', industryAddon: 'vehicles' },
  })
  const manager = { ...bindBusiness(owner, business.id), token: owner.token }
  const client = { ...bindBusiness(invitee, business.id), token: invitee.token }

  const { code } = await manager.createInvite({
    body: { name: 'Carl Client', email: 'carl@example.test', phone: '+1 202 555 0143' },
  })
  const { id: clientId } = await client.redeemInvite({ body: { code } })
  const { key } = await client.uploadMedia({ query: { businessId: business.id }, file: photo })
  const { id: documentId } = await client.createDocument({
    body: { clientId, type: 'driving_licence', expiry: addDays(business.today, 400), imageKeys: [key] },
  })
  await manager.approveDocument({ documentId })
  await manager.approveOnboarding({ membershipId: clientId })
  const item = await manager.createItem({
    body: { name: 'Transit van', category: 'Vans', dailyRate: 5000, attrs: { odometer: '1000' } },
  })
  const service = await manager.createService({ body: { name: 'Child seat', price: 1000, per: 'day' } })

  const createBooking: SampleBusiness['createBooking'] = (startOffset, endOffset, fields) =>
    manager.createBooking({
      body: {
        clientId,
        itemId: item.id,
        start: addDays(business.today, startOffset),
        end: addDays(business.today, endOffset),
        ...fields,
      },
    })
  return { business, manager, client, clientId, inviteCode: code, documentId, item, service, createBooking }
}
