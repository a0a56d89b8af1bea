import type { Addon } from './addon'

export const property: Addon = {
  itemFields: [
    { key: 'address', type: 'text' },
    { key: 'bedrooms', type: 'integer' },
    { key: 'bathrooms', type: 'decimal' },
    { key: 'floorArea', type: 'text' },
    { key: 'furnished', type: 'boolean' },
    { key: 'utilityMeter', type: 'decimal' },
  ],
  identifierKey: 'address',
  meterKey: 'utilityMeter',
  requiredDocTypes: ['photo_id', 'proof_of_income'],
  checklist: ['smoke_alarms', 'heating', 'plumbing', 'walls_and_floors', 'appliances', 'locks', 'damp'],
  chargeKinds: ['cleaning', 'damage', 'late', 'usage', 'other'],
  hasStock: false,
  hasCertificates: true,
}
