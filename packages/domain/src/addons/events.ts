import type { Addon } from './addon'

export const events: Addon = {
  itemFields: [
    { key: 'dimensions', type: 'text' },
    { key: 'colour', type: 'text' },
    { key: 'weight', type: 'text' },
    { key: 'setupMinutes', type: 'integer' },
  ],
  identifierKey: null,
  meterKey: null,
  requiredDocTypes: ['photo_id'],
  checklist: ['count', 'cleanliness', 'structure', 'electrics', 'packaging'],
  chargeKinds: ['cleaning', 'damage', 'late', 'other'],
  hasStock: true,
  hasCertificates: false,
}
