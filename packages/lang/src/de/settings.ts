export const settings = {
  profile: 'Profil',
  phoneHint: 'Die Firmen, zu denen Sie gehören, sehen diese Nummer.',
  profileSaved: 'Profil gespeichert',
  preferences: 'Sprache und E-Mails',
  emailNotifications: 'Benachrichtigungen per E-Mail',
  emailNotificationsHint: 'Buchungen, Rechnungen, Dokumente und Ablauferinnerungen.',
  businesses: 'Ihre Firmen',
  activeBusiness: 'Aktuell',
  account: 'Konto',
  signOut: {
    label: 'Abmelden',
    unsentTitle: {
      one: 'Trotz {{count}} nicht gesendetem Upload abmelden?',
      other: 'Trotz {{count}} nicht gesendeter Uploads abmelden?',
    },
    unsentMessage:
      'Nicht gesendete Meldungen und Dokumente bleiben auf diesem Gerät und werden bei Ihrer nächsten Anmeldung hier gesendet.',
  },
  deletion: {
    label: 'Konto löschen',
    hint: 'Sie können Ihr Konto löschen, sobald Ihre Buchungen, Rechnungen und Vorfälle erledigt sind.',
    title: 'Ihr Konto löschen?',
    description:
      'Ihre Anmeldung, Ihr Profil und Ihre Dokumente werden bei allen Firmen entfernt und Ihre Buchungsanfragen storniert. Ausgestellte Rechnungen bleiben bei der Firma. Das lässt sich nicht rückgängig machen.',
    instruction: 'Geben Sie zur Bestätigung {{email}} ein.',
    done: 'Ihr Konto wurde gelöscht',
  },
}
