export const deposits = {
  title: 'Kaution',
  held: 'Kaution hinterlegt',
  heldAmount: '{{amount}} hinterlegt',
  settled: 'Es ist keine Kaution mehr hinterlegt',
  emptyHint: 'Die Kaution von {{amount}} wurde noch nicht hinterlegt.',
  cardTerminal: 'Kartenterminal',
  kinds: {
    collect: 'Hinterlegt',
    apply: 'Verrechnet mit {{number}}',
    refund: 'Erstattet',
    reversal: 'Zurückgebucht von {{number}}',
  },
  collect: {
    label: 'Erfassen',
    title: 'Kaution erfassen',
    description:
      'Erfassen Sie den erhaltenen Betrag. Er bleibt von Rechnungen getrennt, bis Sie ihn verrechnen oder erstatten.',
    done: 'Kaution erfasst',
  },
  apply: {
    label: 'Verrechnen',
    title: 'Kaution verrechnen',
    description: 'Begleichen Sie eine Rechnung aus den hinterlegten {{held}}.',
    invoiceOption: '{{number}} · {{amount}} offen',
    done: 'Kaution verrechnet',
  },
  refund: {
    label: 'Erstatten',
    title: 'Kaution erstatten',
    description: 'Hinterlegt sind {{held}}. Zahlen Sie den Betrag zurück und erfassen Sie ihn dann hier.',
    stillOwed: 'Aus dieser Buchung sind noch {{amount}} offen.',
    done: 'Kaution erstattet',
  },
}
