import { createPerson, type DemoBusiness, type DemoItem } from '../definition'
import { TEST_LOGINS } from '../logins'
import type { Picture } from '../pictures'

type Stock = [
  name: string,
  category: string,
  dailyRate: number,
  stockQuantity: number,
  colour: string,
  picture: Picture,
]

const STOCK: Stock[] = [
  ['Pole tent 20 × 40 ft', 'Tents', 45_000, 1, 'White', ['marquee', '#ffffff']],
  ['PA system with two speakers', 'Sound', 12_000, 3, 'Black', ['speaker', '#262b30']],
  ['Chiavari chair', 'Furniture', 650, 200, 'Gold', ['chair', '#c39a3b']],
  ['Round table 60 in', 'Furniture', 1400, 30, 'Ivory', ['table', '#f4ecdc']],
  ['Sailcloth tent 32 × 50 ft', 'Tents', 90_000, 1, 'Sand', ['marquee', '#efd9a7']],
  ['Garden chair', 'Furniture', 350, 150, 'White', ['chair', '#ffffff']],
  ['Battery speaker pair', 'Sound', 6000, 1, 'Grey', ['speaker', '#8c969e']],
]

const createStock = ([name, category, dailyRate, stockQuantity, colour, picture]: Stock): DemoItem => ({
  name,
  category,
  dailyRate,
  stockQuantity,
  attrs: { colour },
  picture,
})

export const events: DemoBusiness = {
  details: { name: 'Juniper Events', currency: 'USD', timeZone: 'America/Los_Angeles', industryAddon: 'events' },
  settings: {
    email: 'hello@juniper.example.com',
    phone: '+1 503 555 0100',
    address: '820 Cedar Avenue\nPortland, OR 97209',
    invoicePrefix: 'JE-',
    transferInstructions: 'Juniper Events LLC\nRouting 000000000, account 12345678',
    terms:
      'Count everything on delivery, and tell us of any shortage before the event.\n\nKeep furniture and electrical equipment dry. Missing and broken items are charged at replacement cost.',
  },
  manager: TEST_LOGINS.jordan,
  clients: {
    regular: TEST_LOGINS.alex,
    overdue: createPerson('Marcus Bell'),
    expiring: createPerson('Sofía Ramírez'),
    expired: createPerson('Kenji Watanabe'),
    requesting: createPerson('Grace Adeyemi'),
    applicant: createPerson('Ethan Brooks'),
    walkIn: createPerson('Dolores Finch'),
    invited: createPerson('Naomi Stein'),
  },
  phonePrefix: '+1 503 555 01',
  clientStreet: 'Maple Street, Portland, OR 97214',
  items: STOCK.map(createStock),
  services: [
    { name: 'Delivery and setup', price: 15_000, per: 'booking' },
    { name: 'On-site technician', price: 32_000, per: 'day' },
  ],
  damageDescription:
    'The wind blew a gate into the entrance panel overnight. The fabric has three tears, each about a foot long.',
}
