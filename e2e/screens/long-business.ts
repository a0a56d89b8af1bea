import { DEMO_BUSINESSES, type DemoBusiness } from '@rentlark/dev/demo'

const { vehicles } = DEMO_BUSINESSES
const UNBROKEN_TEXT = 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft'
const AMOUNT_FACTOR = 123_457

const extendName = (name: string, index: number): string =>
  `${name} ${index % 2 === 0 ? UNBROKEN_TEXT : 'de la Santísima Trinidad Ruiz y Picasso von Hohenzollern-Sigmaringen'}`

const extendPerson = ({ name, email }: DemoBusiness['manager'], index: number): DemoBusiness['manager'] => ({
  name: extendName(name, index),
  email: email.replace('@', '.accounts.payable@internationalefahrzeugvermietungsgesellschaft.'),
})

/** The van hire demo with very long names, unbroken strings and amounts in the millions. */
export const LONG_BUSINESS: DemoBusiness = {
  ...vehicles,
  details: { ...vehicles.details, name: UNBROKEN_TEXT, currency: 'CHF' },
  settings: {
    ...vehicles.settings,
    email: extendPerson({ name: '', email: 'desk@example.com' }, 0).email,
    address: `${UNBROKEN_TEXT} 1\n8001 Zürich`,
    invoicePrefix: 'RECHNUNGSNUMMER-ZRH-',
    transferInstructions: UNBROKEN_TEXT.repeat(2),
    terms: `${vehicles.settings.terms}\n\nhttps://example.com/${UNBROKEN_TEXT}`,
  },
  manager: extendPerson(vehicles.manager, 0),
  clients: Object.fromEntries(
    Object.entries(vehicles.clients).map(([role, person], index) => [role, extendPerson(person, index)]),
  ) as DemoBusiness['clients'],
  clientStreet: UNBROKEN_TEXT,
  items: vehicles.items.map((item, index) => ({
    ...item,
    // Distinct names keep the order of the items the same in every run.
    name: `${extendName(item.name, index)} ${index + 1}`,
    category: `${item.category} ${UNBROKEN_TEXT}`,
    description: UNBROKEN_TEXT.repeat(3),
    dailyRate: item.dailyRate * AMOUNT_FACTOR,
    deposit: 25_000 * AMOUNT_FACTOR,
  })),
  services: vehicles.services.map((service, index) => ({
    ...service,
    name: extendName(service.name, index),
    price: service.price * AMOUNT_FACTOR,
  })),
  damageDescription: `${UNBROKEN_TEXT} ${vehicles.damageDescription.repeat(4)}`,
}
