export const settings = {
  profile: 'Profilo',
  phoneHint: 'Le aziende di cui fa parte possono vedere questo numero.',
  profileSaved: 'Profilo salvato',
  preferences: 'Preferenze',
  emailNotifications: 'Notifiche via email',
  emailNotificationsHint: 'Prenotazioni, fatture, documenti e promemoria di scadenza.',
  businesses: 'Le sue aziende',
  activeBusiness: 'Attuale',
  account: 'Account',
  signOut: {
    label: 'Esci',
    unsentTitle: {
      one: 'Uscire con {{count}} caricamento non inviato?',
      other: 'Uscire con {{count}} caricamenti non inviati?',
    },
    unsentMessage:
      'Rapporti e documenti non inviati restano su questo dispositivo e partiranno al suo prossimo accesso da qui.',
  },
  deletion: {
    label: 'Elimina account',
    hint: 'Potrà eliminare l’account quando prenotazioni, fatture e sinistri saranno chiusi.',
    title: 'Eliminare il suo account?',
    description:
      'Accesso, profilo e documenti vengono rimossi da ogni azienda e le sue richieste di prenotazione annullate. Le fatture emesse restano all’azienda. L’operazione è irreversibile.',
    instruction: 'Digiti {{email}} per confermare.',
    done: 'Il suo account è stato eliminato',
  },
}
