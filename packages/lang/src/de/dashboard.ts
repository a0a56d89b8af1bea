export const dashboard = {
  today: 'Heute, {{date}}',
  counts: {
    pickupCount: 'Abholungen heute',
    returnCount: 'Rückgaben heute',
    overdueInvoiceCount: 'Überfällige Rechnungen',
    pendingDocumentCount: 'Ungeprüfte Dokumente',
    openIncidentCount: 'Offene Vorfälle',
    requestCount: 'Buchungsanfragen',
    pendingChangeCount: 'Änderungsanfragen',
    submittedOnboardingCount: 'Kunden zur Freigabe',
    dueRequirementCount: 'Nachweise und Wartung fällig',
    pendingTransferCount: 'Gemeldete Überweisungen',
    overdueInspectionCount: 'Überfällige Inspektionen',
    unbilledBookingCount: 'Beendet, nicht abgerechnet',
    unsettledDepositCount: 'Abzurechnende Kautionen',
    refundDueCount: 'Offene Erstattungen',
  },
  review: { title: 'Zu prüfen', emptyHint: 'Nichts wartet auf Sie. Anfragen von Kunden erscheinen hier.' },
  pickup: {
    title: 'Abholungen',
    emptyHint: 'Keine Abholung fällig. Eine bestätigte Buchung erscheint hier zum Mietbeginn.',
  },
  return: {
    title: 'Rückgaben',
    emptyHint: 'Keine Rückgabe fällig. Eine laufende Buchung erscheint hier zum Mietende.',
  },
  setup: {
    title: 'Richten Sie Ihre Firma ein',
    progress: '{{doneCount}} von {{stepCount}} Schritten erledigt',
    steps: {
      hasItem: { label: 'Erstes Mietobjekt anlegen', hint: 'Was Sie vermieten, mit Tagespreis.' },
      hasClient: { label: 'Ersten Kunden einladen', hint: 'Kunden tragen ihre Daten und Dokumente selbst ein.' },
      hasTransferInstructions: { label: 'Bankverbindung hinterlegen', hint: 'Kunden sehen sie, wenn sie überweisen.' },
      hasBooking: {
        label: 'Erste Buchung anlegen',
        hint: 'Wählen Sie Mietobjekt und Zeitraum. Den Kunden können Sie dabei anlegen.',
      },
      hasAddress: { label: 'Anschrift hinterlegen', hint: 'Sie steht auf Rechnungen und Mietverträgen.' },
    },
  },
}
