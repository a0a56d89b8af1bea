import type { Addon } from './addon'

export const equipment: Addon = {
  itemFields: [
    { key: 'serialNumber', type: 'text' },
    { key: 'make', type: 'text' },
    { key: 'model', type: 'text' },
    { key: 'powerSource', type: 'choice', options: ['mains', 'battery', 'petrol', 'diesel', 'air', 'manual'] },
    { key: 'hours', type: 'decimal' },
  ],
  identifierKey: 'serialNumber',
  meterKey: 'hours',
  requiredDocTypes: ['photo_id'],
  checklist: ['guards', 'controls', 'cables_and_hoses', 'leaks', 'accessories', 'safety_labels'],
  chargeKinds: ['fuel', 'cleaning', 'damage', 'late', 'usage', 'other'],
  hasStock: false,
  hasCertificates: true,
}
