export const dashboard = {
  today: 'Hoje, {{date}}',
  counts: {
    pickupCount: 'Retiradas de hoje',
    returnCount: 'Devoluções de hoje',
    overdueInvoiceCount: 'Faturas vencidas',
    pendingDocumentCount: 'Documentos pendentes',
    openIncidentCount: 'Ocorrências abertas',
    requestCount: 'Solicitações de reserva',
    pendingChangeCount: 'Solicitações de alteração',
    submittedOnboardingCount: 'Clientes a aprovar',
    dueRequirementCount: 'Certificados e manutenções pendentes',
    pendingTransferCount: 'Transferências a conferir',
    overdueInspectionCount: 'Vistorias atrasadas',
    unbilledBookingCount: 'Reservas encerradas a faturar',
    unsettledDepositCount: 'Cauções a acertar',
    refundDueCount: 'Reembolsos devidos',
  },
  review: { title: 'Para analisar', emptyHint: 'Nada pendente. As solicitações dos clientes aparecem aqui.' },
  pickup: {
    title: 'Retiradas',
    emptyHint: 'Nenhuma retirada prevista. Uma reserva confirmada aparece aqui na data de início.',
  },
  return: {
    title: 'Devoluções',
    emptyHint: 'Nenhuma devolução prevista. Uma reserva em andamento aparece aqui na data de término.',
  },
  setup: {
    title: 'Configure sua empresa',
    progress: '{{doneCount}} de {{stepCount}} etapas concluídas',
    steps: {
      hasItem: { label: 'Adicione seu primeiro item', hint: 'O que você aluga e o valor da diária.' },
      hasClient: {
        label: 'Convide seu primeiro cliente',
        hint: 'O próprio cliente informa os dados e envia os documentos.',
      },
      hasTransferInstructions: {
        label: 'Adicione seus dados bancários',
        hint: 'Os clientes os veem ao pagar por transferência.',
      },
      hasBooking: {
        label: 'Faça sua primeira reserva',
        hint: 'Escolha um item e as datas. Você pode cadastrar o cliente na hora.',
      },
      hasAddress: { label: 'Adicione seu endereço', hint: 'Ele aparece nas faturas e nos contratos de locação.' },
    },
  },
}
