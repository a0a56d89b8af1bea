export const notifications = {
  emptyHint: 'Hier erscheinen Neuigkeiten zu Buchungen, Dokumenten und Rechnungen sowie Erinnerungen an Ablaufdaten.',
  notification: 'Benachrichtigung',
  recent: 'Letzte Benachrichtigungen',
  unread: 'Neu',
  dueDate: 'fällig am {{date}}',
  reason: 'Begründung: {{reason}}',
  reply: 'Antwort: {{reason}}',
  footer: {
    withAccount:
      'Gesendet im Auftrag von {{businessName}}. Sie können diese E-Mails in Rentlark unter Einstellungen abschalten.',
    withoutAccount: 'Gesendet im Auftrag von {{businessName}}. Bitte wenden Sie sich bei Fragen direkt dorthin.',
  },
  links: {
    booking: 'Buchung öffnen',
    change: 'Buchung öffnen',
    credit: 'Gutschrift öffnen',
    document: 'Dokument öffnen',
    incident: 'Meldung öffnen',
    inspection: 'Inspektion öffnen',
    invoice: 'Rechnung öffnen',
    onboarding: 'Registrierung öffnen',
    payment: 'Rechnung öffnen',
    reminder: 'Jetzt prüfen',
  },
  types: {
    booking_requested: {
      title: 'Buchung #{{bookingNumber}} angefragt',
      message: 'Diese Buchung wartet auf Bestätigung. Es ist noch nichts reserviert.',
    },
    booking_confirmed: {
      title: 'Buchung #{{bookingNumber}} bestätigt',
      message: 'Ihre Buchung ist bestätigt und für Sie reserviert.',
    },
    booking_changed: {
      title: 'Buchung #{{bookingNumber}} geändert',
      message: 'Diese Buchung wurde geändert. Dies sind die aktuellen Angaben.',
    },
    booking_cancelled: { title: 'Buchung #{{bookingNumber}} storniert', message: 'Diese Buchung wurde storniert.' },
    booking_renewal_conflict: {
      title: 'Buchung #{{bookingNumber}} konnte nicht verlängert werden',
      message:
        'Ein Mietobjekt ist im nächsten Zeitraum nicht frei. Sobald es frei ist, verlängert sich die Buchung von selbst.',
    },
    booking_renewal_ineligible: {
      title: 'Buchung #{{bookingNumber}} konnte nicht verlängert werden',
      message:
        'Die Freigabe des Kunden oder ein Pflichtdokument fehlt oder ist abgelaufen. Sobald das behoben ist, verlängert sich die Buchung von selbst.',
    },
    booking_renewal_limit: {
      title: 'Buchung #{{bookingNumber}} konnte nicht verlängert werden',
      message:
        'Die Buchung hat die Höchstdauer von 10 Jahren oder den Höchstbetrag erreicht. Legen Sie eine neue Buchung an.',
    },
    booking_signed: {
      title: 'Mietvertrag zu Buchung #{{bookingNumber}}',
      message: 'Ihr unterschriebener Mietvertrag ist angehängt. Bitte bewahren Sie ihn auf.',
    },
    change_requested: {
      title: 'Änderung zu Buchung #{{bookingNumber}} angefragt',
      message: 'Ein Kunde wünscht eine Änderung. Sie gilt erst nach Ihrer Freigabe.',
    },
    change_approved: {
      title: 'Änderung zu Buchung #{{bookingNumber}} angenommen',
      message: 'Die gewünschte Änderung wurde übernommen.',
    },
    change_rejected: {
      title: 'Änderung zu Buchung #{{bookingNumber}} abgelehnt',
      message: 'Die gewünschte Änderung ist nicht möglich. Ihre Buchung bleibt unverändert.',
    },
    onboarding_submitted: {
      title: 'Registrierung zu prüfen',
      message: 'Ein Kunde hat die Registrierung abgeschlossen und wartet auf Ihre Freigabe.',
    },
    onboarding_approved: {
      title: 'Registrierung freigegeben',
      message: 'Ihre Angaben wurden geprüft und freigegeben.',
    },
    onboarding_rejected: {
      title: 'Registrierung muss korrigiert werden',
      message:
        'Ihre Registrierung konnte nicht freigegeben werden. Bitte korrigieren Sie sie und senden Sie sie erneut.',
    },
    document_submitted: {
      title: '{{documentType}} zu prüfen',
      message: 'Ein Kunde hat ein Dokument hochgeladen, das auf Ihre Prüfung wartet.',
    },
    document_approved: {
      title: '{{documentType}} freigegeben',
      message: 'Ihr Dokument wurde geprüft und freigegeben.',
    },
    document_rejected: {
      title: '{{documentType}} abgelehnt',
      message: 'Ihr Dokument konnte nicht akzeptiert werden. Bitte reichen Sie es erneut ein.',
    },
    document_expiring: {
      title: '{{documentType}} läuft am {{expiry}} ab',
      message: 'Ihr Dokument läuft bald ab. Bitte reichen Sie rechtzeitig ein neues ein.',
    },
    document_expired: {
      title: '{{documentType}} ist am {{expiry}} abgelaufen',
      message: 'Ihr Dokument ist abgelaufen. Bitte reichen Sie ein neues ein.',
    },
    invoice_issued: { title: 'Rechnung {{invoiceNumber}} ausgestellt', message: 'Sie haben eine neue Rechnung.' },
    payment_reported: {
      title: 'Überweisung zu Rechnung {{invoiceNumber}} gemeldet',
      message: 'Ein Kunde hat eine Zahlung gemeldet. Bestätigen Sie sie, sobald das Geld eingegangen ist.',
    },
    payment_received: {
      title: 'Zahlung zu Rechnung {{invoiceNumber}} eingegangen',
      message: 'Diese Zahlung ist eingegangen.',
    },
    payment_rejected: {
      title: 'Zahlung zu Rechnung {{invoiceNumber}} nicht bestätigt',
      message: 'Die von Ihnen gemeldete Zahlung konnte nicht bestätigt werden.',
    },
    invoice_overdue: {
      title: 'Zahlungserinnerung zu Rechnung {{invoiceNumber}}',
      message: 'Dieser Betrag ist noch offen. Falls Sie in den letzten Tagen gezahlt haben, ist nichts weiter zu tun.',
    },
    credit_issued: {
      title: 'Gutschrift {{invoiceNumber}} ausgestellt',
      message: 'Dieser Betrag wurde von Ihren Rechnungen abgezogen. Zu viel Gezahltes erhalten Sie zurück.',
    },
    payment_refunded: {
      title: 'Erstattung zu Rechnung {{invoiceNumber}}',
      message: 'Dieser Betrag wurde erstattet. Per Karte oder Überweisung kann der Eingang einige Tage dauern.',
    },
    payment_reversed: {
      title: 'Zahlung zu Rechnung {{invoiceNumber}} storniert',
      message: 'Diese Zahlung zählt nicht mehr zu Ihrer Rechnung. Die Quittung dazu ist ungültig.',
    },
    inspection_issue: {
      title: 'Mangel bei Inspektion festgestellt',
      message: 'Mindestens ein Prüfpunkt dieser Inspektion ist als Mangel markiert.',
    },
    reminder_inspection: {
      title: 'Inspektion für Buchung #{{bookingNumber}} fällig',
      message:
        'Die Routineinspektion Ihres Mietobjekts steht an. Bitte gehen Sie die Checkliste durch und senden Sie Ihren Bericht.',
    },
    incident_reported: { title: 'Vorfall gemeldet', message: 'Ein Schaden oder Unfall wurde gemeldet.' },
    incident_replied: { title: 'Antwort auf Ihre Meldung', message: 'Zu Ihrer Meldung gibt es eine Antwort.' },
    incident_closed: { title: 'Vorfall abgeschlossen', message: 'Die Meldung wurde geprüft und abgeschlossen.' },
    invoice_voided: {
      title: 'Rechnung {{invoiceNumber}} storniert',
      message: 'Diese Rechnung gilt nicht mehr. Bitte bezahlen Sie sie nicht.',
    },
    booking_deposit_collected: {
      title: 'Kaution für Buchung #{{bookingNumber}} erhalten',
      message:
        'Dieser Betrag ist als Kaution hinterlegt. Was nicht für Ihre Rechnungen gebraucht wird, erhalten Sie zurück.',
    },
    booking_deposit_refunded: {
      title: 'Kaution für Buchung #{{bookingNumber}} erstattet',
      message: 'Dieser Betrag Ihrer Kaution wurde erstattet. Per Karte oder Überweisung kann das einige Tage dauern.',
    },
  },
}
