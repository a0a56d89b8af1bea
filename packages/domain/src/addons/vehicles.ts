import type { Addon } from './addon'

export const vehicles: Addon = {
  itemFields: [
    { key: 'registration', type: 'text' },
    { key: 'vin', type: 'text' },
    { key: 'make', type: 'text' },
    { key: 'model', type: 'text' },
    { key: 'year', type: 'year' },
    { key: 'fuelType', type: 'choice', options: ['petrol', 'diesel', 'electric', 'hybrid', 'gas'] },
    { key: 'odometer', type: 'decimal' },
  ],
  identifierKey: 'registration',
  meterKey: 'odometer',
  requiredDocTypes: ['driving_licence'],
  checklist: ['tyres', 'lights', 'brakes', 'glass', 'bodywork', 'interior', 'fluids', 'warning_lights'],
  chargeKinds: ['fuel', 'toll', 'fine', 'cleaning', 'damage', 'late', 'usage', 'other'],
  hasStock: false,
  hasCertificates: true,
}
