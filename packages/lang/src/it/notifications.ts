export const notifications = {
  emptyHint: 'Qui compaiono le novità su prenotazioni, documenti e fatture e i promemoria di scadenza.',
  notification: 'Notifica',
  recent: 'Notifiche recenti',
  unread: 'Nuova',
  dueDate: 'scadenza {{date}}',
  reason: 'Motivo: {{reason}}',
  reply: 'Risposta: {{reason}}',
  footer: {
    withAccount: 'Inviata per conto di {{businessName}}. Può disattivare queste email nelle Impostazioni di Rentlark.',
    withoutAccount: 'Inviata per conto di {{businessName}}. Per qualsiasi domanda, contatti direttamente l’azienda.',
  },
  links: {
    booking: 'Apri prenotazione',
    change: 'Apri prenotazione',
    credit: 'Apri nota di credito',
    document: 'Apri documento',
    incident: 'Apri segnalazione',
    inspection: 'Apri ispezione',
    invoice: 'Apri fattura',
    onboarding: 'Apri registrazione',
    payment: 'Apri fattura',
    reminder: 'Ispeziona ora',
  },
  types: {
    booking_requested: {
      title: 'Prenotazione n. {{bookingNumber}} richiesta',
      message: 'Questa prenotazione è in attesa di conferma. Nulla è ancora riservato.',
    },
    booking_confirmed: {
      title: 'Prenotazione n. {{bookingNumber}} confermata',
      message: 'La sua prenotazione è confermata e quanto richiesto è riservato per lei.',
    },
    booking_changed: {
      title: 'Prenotazione n. {{bookingNumber}} modificata',
      message: 'Questa prenotazione è stata modificata. Ecco i dettagli aggiornati.',
    },
    booking_cancelled: {
      title: 'Prenotazione n. {{bookingNumber}} annullata',
      message: 'Questa prenotazione è stata annullata.',
    },
    booking_renewal_conflict: {
      title: 'Impossibile rinnovare la prenotazione n. {{bookingNumber}}',
      message: 'Un bene non è libero per il prossimo periodo. La prenotazione si rinnoverà da sola appena lo sarà.',
    },
    booking_renewal_ineligible: {
      title: 'Impossibile rinnovare la prenotazione n. {{bookingNumber}}',
      message:
        'L’approvazione del cliente o un documento richiesto manca o è scaduto. La prenotazione si rinnoverà da sola una volta risolto.',
    },
    booking_renewal_limit: {
      title: 'Impossibile rinnovare la prenotazione n. {{bookingNumber}}',
      message:
        'La prenotazione ha raggiunto il limite di 10 anni o l’importo massimo. Per proseguire, ne crei una nuova.',
    },
    booking_signed: {
      title: 'Contratto di noleggio della prenotazione n. {{bookingNumber}}',
      message: 'In allegato trova il contratto di noleggio firmato. La preghiamo di conservarlo.',
    },
    change_requested: {
      title: 'Modifica richiesta per la prenotazione n. {{bookingNumber}}',
      message: 'Un cliente ha chiesto una modifica. Avrà effetto solo dopo la sua approvazione.',
    },
    change_approved: {
      title: 'Modifica alla prenotazione n. {{bookingNumber}} approvata',
      message: 'La modifica che ha richiesto è stata effettuata.',
    },
    change_rejected: {
      title: 'Modifica alla prenotazione n. {{bookingNumber}} rifiutata',
      message: 'La modifica che ha richiesto non è possibile. La prenotazione resta invariata.',
    },
    onboarding_submitted: {
      title: 'Registrazione da verificare',
      message: 'Un cliente ha completato la registrazione e attende la sua approvazione.',
    },
    onboarding_approved: {
      title: 'Registrazione approvata',
      message: 'I suoi dati sono stati verificati e approvati.',
    },
    onboarding_rejected: {
      title: 'La registrazione richiede modifiche',
      message: 'Non è stato possibile approvare la sua registrazione. La corregga e la invii di nuovo.',
    },
    document_submitted: {
      title: '{{documentType}} da verificare',
      message: 'Un cliente ha caricato un documento che attende la sua verifica.',
    },
    document_approved: {
      title: 'Documento approvato: {{documentType}}',
      message: 'Il suo documento è stato verificato e approvato.',
    },
    document_rejected: {
      title: 'Documento rifiutato: {{documentType}}',
      message: 'Non è stato possibile accettare il suo documento. La preghiamo di fornirlo di nuovo.',
    },
    document_expiring: {
      title: '{{documentType}}: scade il {{expiry}}',
      message: 'Il suo documento scade a breve. La preghiamo di fornirne per tempo uno rinnovato.',
    },
    document_expired: {
      title: '{{documentType}}: documento scaduto il {{expiry}}',
      message: 'Il suo documento è scaduto. La preghiamo di fornirne uno rinnovato.',
    },
    invoice_issued: { title: 'Fattura {{invoiceNumber}} emessa', message: 'Ha una nuova fattura.' },
    payment_reported: {
      title: 'Bonifico segnalato per la fattura {{invoiceNumber}}',
      message: 'Un cliente dichiara di aver pagato. Confermi il pagamento quando arriva la somma.',
    },
    payment_received: {
      title: 'Pagamento ricevuto per la fattura {{invoiceNumber}}',
      message: 'Questo pagamento è stato ricevuto.',
    },
    payment_rejected: {
      title: 'Pagamento della fattura {{invoiceNumber}} non confermato',
      message: 'Non è stato possibile confermare il pagamento che ha segnalato.',
    },
    invoice_overdue: {
      title: 'Sollecito: la fattura {{invoiceNumber}} è scaduta',
      message: 'Questo importo risulta ancora da pagare. Se ha pagato negli ultimi giorni, ignori questo sollecito.',
    },
    credit_issued: {
      title: 'Nota di credito {{invoiceNumber}} emessa',
      message: 'Questo importo è stato detratto dalle sue fatture. Quanto ha pagato in più le sarà restituito.',
    },
    payment_refunded: {
      title: 'Rimborso per la fattura {{invoiceNumber}}',
      message: 'Questo importo è stato rimborsato. Con carta o bonifico, l’accredito può richiedere qualche giorno.',
    },
    payment_reversed: {
      title: 'Pagamento della fattura {{invoiceNumber}} stornato',
      message: 'Questo pagamento è stato tolto dalla sua fattura e la relativa ricevuta non è più valida.',
    },
    inspection_issue: {
      title: 'Un’ispezione ha rilevato un problema',
      message: 'Almeno una voce di questa ispezione è segnata come problema.',
    },
    reminder_inspection: {
      title: 'Ispezione da fare per la prenotazione n. {{bookingNumber}}',
      message:
        'È il momento dell’ispezione periodica del suo noleggio. Compili la lista di controllo e invii il rapporto.',
    },
    incident_reported: { title: 'Sinistro segnalato', message: 'È stato segnalato un danno o un incidente.' },
    incident_replied: { title: 'Risposta alla sua segnalazione', message: 'C’è una risposta alla sua segnalazione.' },
    incident_closed: { title: 'Sinistro chiuso', message: 'La segnalazione è stata esaminata e chiusa.' },
    invoice_voided: {
      title: 'Fattura {{invoiceNumber}} annullata',
      message: 'Questa fattura non è più valida. Non deve pagarla.',
    },
    booking_deposit_collected: {
      title: 'Cauzione ricevuta per la prenotazione n. {{bookingNumber}}',
      message: 'Questo importo è trattenuto come cauzione. Ciò che non serve per le sue fatture le sarà restituito.',
    },
    booking_deposit_refunded: {
      title: 'Cauzione restituita per la prenotazione n. {{bookingNumber}}',
      message: 'Questo importo della cauzione è stato restituito. Con carta o bonifico possono servire alcuni giorni.',
    },
  },
}
