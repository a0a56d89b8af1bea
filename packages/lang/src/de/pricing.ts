export const pricing = {
  unitCounts: {
    month: { one: '{{count}} Monat', other: '{{count}} Monate' },
    week: { one: '{{count}} Woche', other: '{{count}} Wochen' },
    day: { one: '{{count}} Tag', other: '{{count}} Tage' },
  },
  unitRates: { month: '{{price}}/Monat', week: '{{price}}/Woche', day: '{{price}}/Tag' },
  lines: {
    flat: 'Pauschale',
    override: 'Vereinbarter Preis',
    discount: 'Rabatt',
    billed_elsewhere: 'Bereits anderweitig berechnet',
    percentOf: '{{percent}} von {{amount}}',
    deductedFrom: 'Abgezogen von {{amount}}',
  },
  charges: {
    kinds: {
      fuel: 'Kraftstoff',
      toll: 'Maut',
      fine: 'Bußgeld',
      cleaning: 'Reinigung',
      damage: 'Schaden',
      late: 'Verspätete Rückgabe',
      usage: 'Mehrnutzung',
      other: 'Sonstiges',
    },
  },
}
