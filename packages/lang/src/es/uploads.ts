export const uploads = {
  title: 'Envíos',
  unsent: 'Aún sin enviar',
  view: 'Ver envíos',
  emptyHint: 'Se ha enviado todo.',
  explanation: 'Sus envíos se guardan en este dispositivo. Salen cuando Rentlark está abierto y con conexión.',
  queued: 'Guardado en este dispositivo. Se enviará automáticamente.',
  sent: {
    agreement: 'Contrato firmado guardado',
    document: 'Documento enviado',
    incident: 'Informe de incidencia enviado',
    inspection: 'Informe de inspección enviado',
  },
  refused: {
    agreement: 'No se ha podido enviar el contrato firmado. Se conserva en Envíos.',
    document: 'No se ha podido enviar su documento. Se conserva en Envíos.',
    incident: 'No se ha podido enviar su informe de incidencia. Se conserva en Envíos.',
    inspection: 'No se ha podido enviar su informe de inspección. Se conserva en Envíos.',
  },
  storageFailed: 'No se ha podido guardar en su dispositivo. Libere espacio e inténtelo de nuevo.',
  waitingCount: { one: '{{count}} envío pendiente', other: '{{count}} envíos pendientes' },
  refusedCount: { one: '{{count}} envío ha fallado', other: '{{count}} envíos han fallado' },
  states: { refused: 'No enviado', sending: 'Enviando', offline: 'Esperando conexión', waiting: 'En cola' },
  failures: {
    image_missing: 'Una foto ya no está en este dispositivo. Elija Editar y vuelva a añadirla.',
    not_found: 'El registro al que pertenece ya no existe o usted ya no tiene acceso.',
    payload_too_large:
      'Una foto es demasiado grande para el servidor. Elija Editar y sustitúyala por un recorte más pequeño.',
    unsupported_media_type: 'El servidor no puede leer una de las fotos. Elija Editar y sustitúyala.',
  },
  discard: 'Descartar',
  discardTitle: '¿Descartar «{{label}}»?',
  discardMessage: 'No se ha enviado y se eliminará de este dispositivo junto con sus fotos.',
  unreadable: {
    title: 'Envío ilegible',
    message:
      'Esta versión de Rentlark no puede leerlo. Actualice la aplicación, o copie su texto e introdúzcalo de nuevo.',
  },
}
