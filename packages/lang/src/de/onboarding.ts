export const onboarding = {
  title: 'Registrierung',
  steps: { profile: 'Profil', documents: 'Dokumente', terms: 'Bedingungen' },
  profile: {
    title: 'Ihre Angaben',
    description: '{{businessName}} benötigt diese Angaben vor Ihrer ersten Miete.',
    legalNameHint: 'Wie in Ihrem Ausweis.',
  },
  documents: {
    title: 'Ihre Dokumente',
    description: 'Fotografieren Sie jedes Dokument. Nur Sie und {{businessName}} können die Fotos sehen.',
  },
  terms: {
    title: 'Mietbedingungen',
    description: 'Bitte lesen Sie die Bedingungen von {{businessName}}.',
    acceptance: 'Ich habe die Bedingungen gelesen und akzeptiere sie',
    acceptanceRequired: 'Akzeptieren Sie die Bedingungen, um fortzufahren.',
    submit: 'Zur Prüfung senden',
    accept: 'Bedingungen akzeptieren',
    accepted: 'Bedingungen akzeptiert',
  },
  defaultTerms:
    'Ich bestätige, dass meine Angaben und Dokumente richtig sind.\n\nIch behandle die Mietobjekte sorgfältig, gebe sie pünktlich zurück und melde Schäden oder Unfälle sofort.\n\nIch zahle den vereinbarten Preis bis zum Fälligkeitsdatum.\n\n{{businessName}} darf meine Angaben und Dokumente zur Abwicklung meiner Mieten speichern.',
  browse: 'Zum Katalog',
  notices: {
    unfinished: {
      title: 'Schließen Sie Ihre Registrierung ab',
      line: '{{businessName}} benötigt einige Angaben, bevor Sie buchen können. Das dauert nur wenige Minuten.',
      action: 'Registrierung abschließen',
    },
    submitted: {
      title: 'Zur Prüfung gesendet',
      line: '{{businessName}} prüft Ihre Angaben. Sie werden über das Ergebnis benachrichtigt.',
      action: 'Registrierung ansehen',
    },
    rejected: {
      title: 'Ihre Registrierung muss korrigiert werden',
      line: 'Korrigieren Sie Ihre Angaben oder Dokumente und senden Sie sie erneut.',
      action: 'Jetzt korrigieren',
    },
    termsChanged: {
      title: 'Neue Mietbedingungen',
      line: 'Bitte lesen und akzeptieren Sie die aktuellen Bedingungen von {{businessName}}.',
      action: 'Bedingungen lesen',
    },
    approved: {
      title: 'Sie sind freigeschaltet',
      line: '{{businessName}} hat Ihre Registrierung freigegeben.',
    },
  },
}
