export const notifications = {
  emptyHint: 'Aquí aparecen las novedades sobre reservas, documentos y facturas, y los avisos de caducidad.',
  notification: 'Notificación',
  recent: 'Notificaciones recientes',
  unread: 'Nueva',
  dueDate: 'vence el {{date}}',
  reason: 'Motivo: {{reason}}',
  reply: 'Respuesta: {{reason}}',
  footer: {
    withAccount: 'Enviado en nombre de {{businessName}}. Puede desactivar estos correos en los Ajustes de Rentlark.',
    withoutAccount:
      'Enviado en nombre de {{businessName}}. Si tiene alguna pregunta, diríjase directamente a la empresa.',
  },
  links: {
    booking: 'Abrir reserva',
    change: 'Abrir reserva',
    credit: 'Abrir nota de crédito',
    document: 'Abrir documento',
    incident: 'Abrir informe',
    inspection: 'Abrir inspección',
    invoice: 'Abrir factura',
    onboarding: 'Abrir alta',
    payment: 'Abrir factura',
    reminder: 'Inspeccionar ahora',
  },
  types: {
    booking_requested: {
      title: 'Reserva n.º {{bookingNumber}} solicitada',
      message: 'Esta reserva está pendiente de confirmación. Aún no hay nada reservado.',
    },
    booking_confirmed: {
      title: 'Reserva n.º {{bookingNumber}} confirmada',
      message: 'Su reserva está confirmada y las fechas quedan apartadas para usted.',
    },
    booking_changed: {
      title: 'Reserva n.º {{bookingNumber}} modificada',
      message: 'Esta reserva se ha modificado. Estos son los datos actuales.',
    },
    booking_cancelled: { title: 'Reserva n.º {{bookingNumber}} cancelada', message: 'Esta reserva se ha cancelado.' },
    booking_renewal_conflict: {
      title: 'No se ha podido renovar la reserva n.º {{bookingNumber}}',
      message: 'Un artículo no está libre en el próximo periodo. La reserva se renovará sola en cuanto lo esté.',
    },
    booking_renewal_ineligible: {
      title: 'No se ha podido renovar la reserva n.º {{bookingNumber}}',
      message:
        'Falta o ha caducado la aprobación del cliente o un documento obligatorio. La reserva se renovará sola cuando se resuelva.',
    },
    booking_renewal_limit: {
      title: 'No se ha podido renovar la reserva n.º {{bookingNumber}}',
      message: 'La reserva ha alcanzado el límite de 10 años o el total máximo. Cree una reserva nueva para continuar.',
    },
    booking_signed: {
      title: 'Contrato de alquiler de la reserva n.º {{bookingNumber}}',
      message: 'Adjuntamos su contrato de alquiler firmado. Le rogamos que lo conserve.',
    },
    change_requested: {
      title: 'Cambio solicitado en la reserva n.º {{bookingNumber}}',
      message: 'Un cliente ha solicitado un cambio. Solo se aplica cuando usted lo apruebe.',
    },
    change_approved: {
      title: 'Cambio aprobado en la reserva n.º {{bookingNumber}}',
      message: 'Se ha realizado el cambio que solicitó.',
    },
    change_rejected: {
      title: 'Cambio rechazado en la reserva n.º {{bookingNumber}}',
      message: 'El cambio que solicitó no es posible. Su reserva se queda como estaba.',
    },
    onboarding_submitted: {
      title: 'Alta por revisar',
      message: 'Un cliente ha completado su alta y espera su aprobación.',
    },
    onboarding_approved: { title: 'Alta aprobada', message: 'Sus datos se han revisado y aprobado.' },
    onboarding_rejected: {
      title: 'El alta necesita correcciones',
      message: 'No se ha podido aprobar su alta. Corríjala y envíela de nuevo.',
    },
    document_submitted: {
      title: 'Documento por revisar: {{documentType}}',
      message: 'Un cliente ha subido un documento que espera su revisión.',
    },
    document_approved: {
      title: 'Documento aprobado: {{documentType}}',
      message: 'Su documento se ha revisado y aprobado.',
    },
    document_rejected: {
      title: 'Documento rechazado: {{documentType}}',
      message: 'No se ha podido aceptar su documento. Vuelva a presentarlo.',
    },
    document_expiring: {
      title: '{{documentType}}: caduca el {{expiry}}',
      message: 'Su documento caduca pronto. Presente uno renovado con tiempo.',
    },
    document_expired: {
      title: '{{documentType}}: caducó el {{expiry}}',
      message: 'Su documento ha caducado. Presente uno renovado.',
    },
    invoice_issued: { title: 'Factura {{invoiceNumber}} emitida', message: 'Tiene una factura nueva.' },
    payment_reported: {
      title: 'Transferencia comunicada para la factura {{invoiceNumber}}',
      message: 'Un cliente indica que ha pagado. Confirme el pago cuando llegue el dinero.',
    },
    payment_received: { title: 'Pago recibido de la factura {{invoiceNumber}}', message: 'Se ha recibido este pago.' },
    payment_rejected: {
      title: 'Pago de la factura {{invoiceNumber}} no confirmado',
      message: 'No se ha podido confirmar el pago que comunicó.',
    },
    invoice_overdue: {
      title: 'Recordatorio: la factura {{invoiceNumber}} ha vencido',
      message: 'Este importe sigue pendiente. Si ha pagado en los últimos días, ignore este recordatorio.',
    },
    credit_issued: {
      title: 'Nota de crédito {{invoiceNumber}} emitida',
      message:
        'Este importe se ha descontado de sus facturas. Le corresponde el reembolso de lo que haya pagado de más.',
    },
    payment_refunded: {
      title: 'Reembolso de la factura {{invoiceNumber}}',
      message: 'Se ha reembolsado este importe. Por tarjeta o transferencia puede tardar unos días en llegar.',
    },
    payment_reversed: {
      title: 'Pago de la factura {{invoiceNumber}} revertido',
      message: 'Este pago se ha retirado de su factura y su recibo ya no es válido.',
    },
    inspection_issue: {
      title: 'Problema en una inspección',
      message: 'Al menos un punto de esta inspección está marcado como problema.',
    },
    reminder_inspection: {
      title: 'Inspección pendiente de la reserva n.º {{bookingNumber}}',
      message: 'Toca la inspección periódica de su alquiler. Complete la lista de control y envíe su informe.',
    },
    incident_reported: { title: 'Incidencia comunicada', message: 'Se han comunicado daños o un accidente.' },
    incident_replied: { title: 'Respuesta a su informe de incidencia', message: 'Hay una respuesta a su informe.' },
    incident_closed: { title: 'Incidencia cerrada', message: 'El informe se ha revisado y cerrado.' },
    invoice_voided: {
      title: 'Factura {{invoiceNumber}} anulada',
      message: 'Esta factura ya no es válida. No la pague.',
    },
    booking_deposit_collected: {
      title: 'Fianza recibida para la reserva n.º {{bookingNumber}}',
      message: 'Este importe queda como fianza. Lo que no se necesite para sus facturas se le devolverá.',
    },
    booking_deposit_refunded: {
      title: 'Fianza devuelta de la reserva n.º {{bookingNumber}}',
      message:
        'Se ha devuelto este importe de su fianza. Por tarjeta o transferencia, puede tardar unos días en llegar.',
    },
  },
}
