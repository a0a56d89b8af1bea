export const uploads = {
  title: 'Uploads',
  unsent: 'Noch nicht gesendet',
  view: 'Uploads ansehen',
  emptyHint: 'Alles wurde gesendet.',
  explanation:
    'Ihre Uploads sind auf diesem Gerät gespeichert. Sie werden gesendet, sobald Rentlark geöffnet und online ist.',
  queued: 'Auf diesem Gerät gespeichert. Das Senden erfolgt automatisch.',
  sent: {
    agreement: 'Unterschriebener Mietvertrag gespeichert',
    document: 'Dokument gesendet',
    incident: 'Meldung gesendet',
    inspection: 'Inspektionsbericht gesendet',
  },
  refused: {
    agreement: 'Der unterschriebene Mietvertrag konnte nicht gesendet werden. Er bleibt unter Uploads gespeichert.',
    document: 'Ihr Dokument konnte nicht gesendet werden. Sie finden es unter Uploads.',
    incident: 'Ihre Meldung konnte nicht gesendet werden. Sie finden sie unter Uploads.',
    inspection: 'Ihr Inspektionsbericht konnte nicht gesendet werden. Sie finden ihn unter Uploads.',
  },
  storageFailed:
    'Das Speichern auf Ihrem Gerät ist fehlgeschlagen. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
  waitingCount: { one: '{{count}} Upload wartet auf das Senden', other: '{{count}} Uploads warten auf das Senden' },
  refusedCount: {
    one: '{{count}} Upload konnte nicht gesendet werden',
    other: '{{count}} Uploads konnten nicht gesendet werden',
  },
  states: {
    refused: 'Nicht gesendet',
    sending: 'Wird gesendet',
    offline: 'Wartet auf Verbindung',
    waiting: 'In der Warteschlange',
  },
  failures: {
    image_missing: 'Ein Foto ist nicht mehr auf diesem Gerät. Wählen Sie Bearbeiten und fügen Sie es erneut hinzu.',
    not_found: 'Der zugehörige Eintrag existiert nicht mehr, oder Sie haben keinen Zugriff mehr darauf.',
    payload_too_large:
      'Ein Foto ist zu groß für den Server. Wählen Sie Bearbeiten und ersetzen Sie es durch einen kleineren Ausschnitt.',
    unsupported_media_type: 'Der Server kann eines der Fotos nicht lesen. Wählen Sie Bearbeiten und ersetzen Sie es.',
  },
  discard: 'Verwerfen',
  discardTitle: '„{{label}}“ verwerfen?',
  discardMessage: 'Der Upload wurde nicht gesendet und wird mit seinen Fotos von diesem Gerät gelöscht.',
  unreadable: {
    title: 'Nicht lesbarer Upload',
    message:
      'Diese Version von Rentlark kann ihn nicht lesen. Aktualisieren Sie die App, oder kopieren Sie den Text und geben Sie ihn neu ein.',
  },
}
