import { createPerson, type DemoBusiness, type DemoItem } from '../definition'
import { TEST_LOGINS } from '../logins'
import type { Picture } from '../pictures'

type Vehicle = [
  make: string,
  model: string,
  category: string,
  dailyRate: number,
  registration: string,
  fuelType: string,
  odometer: number,
  picture: Picture,
]

const VEHICLES: Vehicle[] = [
  ['Ford', 'Transit Custom', 'Medium vans', 6500, 'LD73 KWX', 'diesel', 28_410, ['van', '#f7f7f5']],
  ['Mercedes', 'Sprinter LWB', 'Large vans', 8900, 'YK24 PFA', 'diesel', 19_870, ['van', '#9aa4ad']],
  ['Vauxhall', 'Vivaro Electric', 'Medium vans', 7200, 'MT74 EVB', 'electric', 8240, ['van', '#2f6fb5']],
  ['Volkswagen', 'Golf', 'Cars', 4500, 'YE23 HNC', 'petrol', 24_905, ['car', '#b8372f']],
  ['Renault', 'Master', 'Large vans', 8500, 'LS72 RMD', 'diesel', 51_330, ['van', '#e8b424']],
  ['Toyota', 'Corolla Touring', 'Cars', 5200, 'YB25 TCE', 'hybrid', 6120, ['car', '#37607a']],
  ['Ford', 'Transit Custom', 'Medium vans', 6500, 'LD73 KWY', 'diesel', 31_056, ['van', '#0f766e']],
  ['Peugeot', 'Boxer', 'Large vans', 7900, 'HG71 PBF', 'diesel', 68_742, ['van', '#f7f7f5']],
]

const createVehicle = ([
  make,
  model,
  category,
  dailyRate,
  registration,
  fuelType,
  odometer,
  picture,
]: Vehicle): DemoItem => ({
  name: `${make} ${model}`,
  category,
  dailyRate,
  deposit: 25_000,
  dailyAllowance: 150,
  usagePrice: 18,
  attrs: { registration, make, model, fuelType, year: `202${registration[3]}`, odometer: String(odometer) },
  picture,
})

export const vehicles: DemoBusiness = {
  details: { name: 'Northgate Van Hire', currency: 'GBP', timeZone: 'Europe/London', industryAddon: 'vehicles' },
  settings: {
    email: 'desk@northgate.example.com',
    phone: '+44 113 496 0120',
    address: 'Unit 4, Northgate Yard\nLeeds LS7 2BB',
    invoicePrefix: 'NVH-',
    transferInstructions: 'Northgate Van Hire Ltd\nSort code 00-00-00, account 12345678',
    terms:
      'Only the named driver may drive the vehicle, and only with a valid licence.\n\nReturn the vehicle on the agreed date, clean and with the fuel it had at pickup.\n\nTolls, fines and damage during the rental are charged to the client. Report damage and accidents within 24 hours.',
  },
  manager: TEST_LOGINS.alex,
  clients: {
    regular: TEST_LOGINS.sam,
    overdue: createPerson('Daniel Okafor'),
    expiring: createPerson('Hannah Whitfield'),
    expired: createPerson('Tomasz Zieliński'),
    requesting: createPerson('Amira Haddad'),
    applicant: createPerson('Oliver Grant'),
    walkIn: createPerson('Margaret Doyle'),
    invited: createPerson('Chloe Bennett'),
  },
  phonePrefix: '+44 7700 9001',
  clientStreet: 'Alder Road, Leeds LS8 4AB',
  items: VEHICLES.map(createVehicle),
  services: [
    { name: 'Damage waiver', price: 1200, per: 'day' },
    { name: 'Additional driver', price: 800, per: 'day' },
    { name: 'Moving blankets and trolley', price: 1500, per: 'booking' },
  ],
  damageDescription:
    'I scraped the sliding door on a gatepost while reversing. The paint is scratched, but the door still opens and locks.',
}
