import { createPerson, type DemoBusiness, type DemoItem } from '../definition'
import { TEST_LOGINS } from '../logins'
import type { Picture } from '../pictures'

type Dwelling = [
  name: string,
  category: string,
  dailyRate: number,
  bedrooms: number,
  floorArea: number,
  picture: Picture,
]

const DWELLINGS: Dwelling[] = [
  ['Flat 2, Merchant House', 'Flats', 9500, 1, 48, ['apartment', '#c9856a']],
  ['Flat 10, Merchant House', 'Flats', 12_500, 2, 71, ['apartment', '#c9856a']],
  ['7 Ropewalk Terrace', 'Houses', 16_000, 3, 104, ['house', '#efd9a7']],
  ['Studio 3, The Maltings', 'Studios', 7000, 1, 31, ['apartment', '#9fb0b8']],
  ['Pilot Cottage', 'Houses', 14_000, 2, 82, ['house', '#f7f7f5']],
  ['Studio 5, The Maltings', 'Studios', 7000, 1, 33, ['apartment', '#9fb0b8']],
]

const createDwelling = ([name, category, dailyRate, bedrooms, floorArea, picture]: Dwelling): DemoItem => ({
  name,
  category,
  dailyRate,
  deposit: 50_000,
  attrs: {
    address: 'Harbour Quarter, Galway',
    bedrooms: String(bedrooms),
    bathrooms: String(Math.ceil(bedrooms / 2)),
    floorArea: `${floorArea} m²`,
    furnished: 'true',
  },
  picture,
})

export const property: DemoBusiness = {
  details: { name: 'Quayside Lettings', currency: 'EUR', timeZone: 'Europe/Dublin', industryAddon: 'property' },
  settings: {
    email: 'office@quayside.example.com',
    phone: '+353 20 912 0300',
    address: '3 Dock Street\nGalway',
    invoicePrefix: 'QL-',
    inspectionIntervalDays: 60,
    transferInstructions: 'Quayside Lettings\nIBAN IE00 DEMO 0000 0012 3456 78',
    terms:
      'The home is let to the named tenant only, and may not be sublet.\n\nTest the smoke alarms monthly, and report leaks, damp and damage at once.',
  },
  manager: TEST_LOGINS.niamh,
  clients: {
    regular: TEST_LOGINS.sam,
    overdue: createPerson('Seán Gallagher'),
    expiring: createPerson('Lucía Fernández'),
    expired: createPerson('Jonas Müller'),
    requesting: createPerson('Aoife Kelly'),
    applicant: createPerson('Mateus Araújo'),
    walkIn: createPerson('Patrick Walsh'),
    invited: createPerson('Élodie Martin'),
  },
  phonePrefix: '+353 20 912 04',
  clientStreet: 'Canal Road, Galway',
  items: DWELLINGS.map(createDwelling),
  services: [
    { name: 'Final cleaning', price: 6500, per: 'booking' },
    { name: 'Parking space', price: 600, per: 'day' },
  ],
  damageDescription:
    'A delivery trolley hit the front door and left deep scratches in the paint. The lock still works.',
}
