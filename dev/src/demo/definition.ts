import type { EndpointInput } from '@rentlark/contract'
import type { Picture } from './pictures'

export interface DemoPerson {
  name: string
  email: string
}

export type DemoItem = EndpointInput<'createItem', 'body'> & { picture: Picture }

/** The part that each of a business's clients plays in the demo data. */
export type ClientRole =
  'regular' | 'overdue' | 'expiring' | 'expired' | 'requesting' | 'applicant' | 'walkIn' | 'invited'

export interface DemoBusiness {
  details: EndpointInput<'createBusiness', 'body'>
  settings: EndpointInput<'updateBusiness', 'body'>
  manager: DemoPerson
  clients: Record<ClientRole, DemoPerson>
  /** A range that is reserved for fiction. Two digits complete a number. */
  phonePrefix: string
  /** A house number completes an address. */
  clientStreet: string
  /** At least 6. The last one is put into maintenance. */
  items: DemoItem[]
  /** At least 2. */
  services: EndpointInput<'createService', 'body'>[]
  damageDescription: string
}

export const createPerson = (name: string): DemoPerson => ({
  name,
  email: `${name
    .normalize('NFD')
    .replace(/[^\w ]/g, '')
    .replaceAll(' ', '.')
    .toLowerCase()}@example.com`,
})
