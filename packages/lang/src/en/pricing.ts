export const pricing = {
  unitCounts: {
    month: { one: '{{count}} month', other: '{{count}} months' },
    week: { one: '{{count}} week', other: '{{count}} weeks' },
    day: { one: '{{count}} day', other: '{{count}} days' },
  },
  unitRates: { month: '{{price}}/month', week: '{{price}}/week', day: '{{price}}/day' },
  lines: {
    flat: 'Flat rate',
    override: 'Agreed price',
    discount: 'Discount',
    billed_elsewhere: 'Already billed elsewhere',
    percentOf: '{{percent}} of {{amount}}',
    deductedFrom: 'Taken off {{amount}}',
  },
  charges: {
    kinds: {
      fuel: 'Fuel',
      toll: 'Toll',
      fine: 'Fine',
      cleaning: 'Cleaning',
      damage: 'Damage',
      late: 'Late return',
      usage: 'Extra usage',
      other: 'Other',
    },
  },
}
