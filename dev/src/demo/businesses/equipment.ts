import { createPerson, type DemoBusiness, type DemoItem } from '../definition'
import { TEST_LOGINS } from '../logins'
import type { Picture } from '../pictures'

type Machine = [
  name: string,
  category: string,
  dailyRate: number,
  make: string,
  model: string,
  hours: number,
  picture: Picture,
]

const MACHINES: Machine[] = [
  ['Mini excavator 1.7 t', 'Earthmoving', 24_000, 'Kubota', 'U17-3', 1240, ['excavator', '#e8742a']],
  ['Excavator 3.5 t', 'Earthmoving', 36_000, 'Yanmar', 'ViO35', 2015, ['excavator', '#e8b424']],
  ['Scissor lift 5.8 m', 'Access', 16_500, 'Genie', 'GS-1932', 486, ['lift', '#2f6fb5']],
  ['Generator 7 kVA', 'Power', 8500, 'Honda', 'EU70is', 932, ['generator', '#b8372f']],
  ['Scissor lift 7.9 m', 'Access', 21_000, 'JLG', 'ES2646', 310, ['lift', '#e8742a']],
  ['Mini excavator 1.7 t', 'Earthmoving', 24_000, 'Kubota', 'U17-3', 655, ['excavator', '#e8742a']],
  ['Generator 3 kVA', 'Power', 5500, 'Yamaha', 'EF3000iSE', 1780, ['generator', '#2f6fb5']],
]

const createMachine = ([name, category, dailyRate, make, model, hours, picture]: Machine, index: number): DemoItem => ({
  name,
  category,
  dailyRate,
  deposit: 2 * dailyRate,
  attrs: { serialNumber: `SN-${48_210 + 377 * index}`, make, model, hours: String(hours) },
  picture,
})

export const equipment: DemoBusiness = {
  details: { name: 'Ironbark Plant & Tool', currency: 'AUD', timeZone: 'Australia/Sydney', industryAddon: 'equipment' },
  settings: {
    email: 'hire@ironbark.example.com',
    phone: '+61 2 5550 4410',
    address: '18 Foundry Road\nNewcastle NSW 2300',
    invoicePrefix: 'IPT-',
    transferInstructions: 'Ironbark Plant & Tool Pty Ltd\nBSB 000-000, account 12345678',
    terms:
      'Only trained operators may use the equipment. Check the guards and controls before each use.\n\nReturn the equipment clean and refuelled. Stop work and call us if it develops a fault.',
  },
  manager: TEST_LOGINS.priya,
  clients: {
    regular: TEST_LOGINS.sam,
    overdue: createPerson('Lachlan Reid'),
    expiring: createPerson('Mei Chen'),
    expired: createPerson('Nikos Pappas'),
    requesting: createPerson('Tara Sullivan'),
    applicant: createPerson('Minh Nguyen'),
    walkIn: createPerson('Bruce Hartley'),
    invited: createPerson('Isla Cameron'),
  },
  phonePrefix: '+61 2 5550 71',
  clientStreet: 'Wattle Street, Newcastle NSW 2300',
  items: MACHINES.map(createMachine),
  services: [
    { name: 'Delivery and collection', price: 12_000, per: 'booking' },
    { name: 'Damage waiver', price: 2500, per: 'day' },
    { name: 'Plant trailer', price: 4500, per: 'day' },
  ],
  damageDescription:
    'A length of pipe fell against the engine cover. The cover is scratched and dented, and the machine runs normally.',
}
