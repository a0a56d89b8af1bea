export const refunds = {
  title: 'Reembolsos',
  refund: 'Reembolsar',
  emptyHint: 'Aquí aparece el dinero que se devuelve tras una nota de crédito.',
  statuses: { pending: 'En curso', succeeded: 'Reembolsado', cancelled: 'Cancelado' },
  dueForManager: 'El cliente ha pagado de más en {{number}}.',
  dueForClient: '{{businessName}} le debe este importe de {{number}}.',
  formTitle: 'Reembolsar pago',
  formDescription: '{{clientName}} pagó {{amount}} el {{date}} ({{method}}).',
  cardHint: 'El dinero vuelve a la tarjeta de inmediato.',
  manualHint: 'Devuelva el dinero por su cuenta y regístrelo aquí.',
  referenceHint: 'El cliente puede verla.',
  saved: 'Reembolso registrado',
  pendingTitle: 'Reembolso a tarjeta de {{amount}} en curso',
  pendingMessage:
    'El servicio de pago con tarjeta aún no lo ha confirmado. Rentlark sigue intentándolo y nunca lo paga dos veces.',
  cancel: {
    label: 'Dejar de intentarlo',
    title: '¿Detener este reembolso a tarjeta?',
    message: 'Compruebe primero con su servicio de pago que no se ha abonado. Después podrá reembolsar de otra forma.',
    keep: 'Seguir intentándolo',
  },
}
