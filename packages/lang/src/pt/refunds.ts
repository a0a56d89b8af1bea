export const refunds = {
  title: 'Reembolsos',
  refund: 'Reembolsar',
  emptyHint: 'Os valores devolvidos após uma nota de crédito aparecem aqui.',
  statuses: { pending: 'Em andamento', succeeded: 'Reembolsado', cancelled: 'Cancelado' },
  dueForManager: 'O cliente pagou a mais em {{number}}.',
  dueForClient: '{{businessName}} deve este valor a você em {{number}}.',
  formTitle: 'Reembolsar pagamento',
  formDescription: '{{clientName}} pagou {{amount}} em {{date}} ({{method}}).',
  cardHint: 'O valor volta para o cartão na hora.',
  manualHint: 'Devolva o valor por conta própria e registre aqui.',
  referenceHint: 'O cliente pode ver este texto.',
  saved: 'Reembolso registrado',
  pendingTitle: 'Reembolso de {{amount}} no cartão em andamento',
  pendingMessage:
    'O serviço de pagamento com cartão ainda não confirmou. O Rentlark continua tentando e nunca paga duas vezes.',
  cancel: {
    label: 'Parar de tentar',
    title: 'Interromper este reembolso no cartão?',
    message:
      'Confirme primeiro com seu serviço de pagamento que ele não foi pago. Depois, você pode reembolsar de outra forma.',
    keep: 'Continuar tentando',
  },
}
