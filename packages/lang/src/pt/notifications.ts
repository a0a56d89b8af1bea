export const notifications = {
  emptyHint: 'As novidades sobre reservas, documentos e faturas aparecem aqui, assim como os lembretes de validade.',
  notification: 'Notificação',
  recent: 'Notificações recentes',
  unread: 'Nova',
  dueDate: 'vence em {{date}}',
  reason: 'Motivo: {{reason}}',
  reply: 'Resposta: {{reason}}',
  footer: {
    withAccount:
      'Enviado em nome de {{businessName}}. Você pode desativar estes e-mails nas Configurações do Rentlark.',
    withoutAccount: 'Enviado em nome de {{businessName}}. Em caso de dúvida, fale diretamente com a empresa.',
  },
  links: {
    booking: 'Abrir reserva',
    change: 'Abrir reserva',
    credit: 'Abrir nota de crédito',
    document: 'Abrir documento',
    incident: 'Abrir relato',
    inspection: 'Abrir vistoria',
    invoice: 'Abrir fatura',
    onboarding: 'Abrir cadastro',
    payment: 'Abrir fatura',
    reminder: 'Vistoriar agora',
  },
  types: {
    booking_requested: {
      title: 'Reserva nº {{bookingNumber}} solicitada',
      message: 'Esta reserva aguarda confirmação. Nada está reservado ainda.',
    },
    booking_confirmed: {
      title: 'Reserva nº {{bookingNumber}} confirmada',
      message: 'Sua reserva está confirmada e garantida para você.',
    },
    booking_changed: {
      title: 'Reserva nº {{bookingNumber}} alterada',
      message: 'Esta reserva foi alterada. Estes são os dados atuais.',
    },
    booking_cancelled: { title: 'Reserva nº {{bookingNumber}} cancelada', message: 'Esta reserva foi cancelada.' },
    booking_renewal_conflict: {
      title: 'Não foi possível renovar a reserva nº {{bookingNumber}}',
      message: 'Um item não está livre no próximo período. A reserva será renovada automaticamente assim que estiver.',
    },
    booking_renewal_ineligible: {
      title: 'Não foi possível renovar a reserva nº {{bookingNumber}}',
      message:
        'A aprovação do cliente ou um documento obrigatório está faltando ou venceu. A reserva será renovada automaticamente após a regularização.',
    },
    booking_renewal_limit: {
      title: 'Não foi possível renovar a reserva nº {{bookingNumber}}',
      message: 'A reserva atingiu o limite de 10 anos ou o total máximo. Crie uma nova reserva para continuar.',
    },
    booking_signed: {
      title: 'Contrato de locação da reserva nº {{bookingNumber}}',
      message: 'Seu contrato de locação assinado segue anexo. Guarde-o para consulta.',
    },
    change_requested: {
      title: 'Alteração solicitada na reserva nº {{bookingNumber}}',
      message: 'Um cliente pediu uma alteração. Ela só vale depois que você aprovar.',
    },
    change_approved: {
      title: 'Alteração da reserva nº {{bookingNumber}} aprovada',
      message: 'A alteração que você pediu foi feita.',
    },
    change_rejected: {
      title: 'Alteração da reserva nº {{bookingNumber}} recusada',
      message: 'A alteração que você pediu não é possível. Sua reserva continua igual.',
    },
    onboarding_submitted: {
      title: 'Cadastro para analisar',
      message: 'Um cliente concluiu o cadastro e aguarda sua aprovação.',
    },
    onboarding_approved: { title: 'Cadastro aprovado', message: 'Seus dados foram conferidos e aprovados.' },
    onboarding_rejected: {
      title: 'O cadastro precisa de correções',
      message: 'Não foi possível aprovar seu cadastro. Corrija-o e envie novamente.',
    },
    document_submitted: {
      title: 'Documento para analisar: {{documentType}}',
      message: 'Um cliente enviou um documento que aguarda sua análise.',
    },
    document_approved: {
      title: 'Documento aprovado: {{documentType}}',
      message: 'Seu documento foi conferido e aprovado.',
    },
    document_rejected: {
      title: 'Documento recusado: {{documentType}}',
      message: 'Não foi possível aceitar seu documento. Envie-o novamente.',
    },
    document_expiring: {
      title: '{{documentType}}: vence em {{expiry}}',
      message: 'Seu documento vence em breve. Envie um renovado com antecedência.',
    },
    document_expired: {
      title: '{{documentType}}: venceu em {{expiry}}',
      message: 'Seu documento venceu. Envie um renovado.',
    },
    invoice_issued: { title: 'Fatura {{invoiceNumber}} emitida', message: 'Você tem uma nova fatura.' },
    payment_reported: {
      title: 'Transferência informada para a fatura {{invoiceNumber}}',
      message: 'Um cliente informou que pagou. Confirme o pagamento quando o valor chegar.',
    },
    payment_received: {
      title: 'Pagamento recebido da fatura {{invoiceNumber}}',
      message: 'Este pagamento foi recebido.',
    },
    payment_rejected: {
      title: 'Pagamento da fatura {{invoiceNumber}} não confirmado',
      message: 'Não foi possível confirmar o pagamento que você informou.',
    },
    invoice_overdue: {
      title: 'Lembrete: a fatura {{invoiceNumber}} está vencida',
      message: 'Este valor continua em aberto. Se você pagou nos últimos dias, desconsidere este lembrete.',
    },
    credit_issued: {
      title: 'Nota de crédito {{invoiceNumber}} emitida',
      message: 'Este valor foi abatido das suas faturas. Você tem direito ao reembolso do que pagou a mais.',
    },
    payment_refunded: {
      title: 'Reembolso da fatura {{invoiceNumber}}',
      message: 'Este valor foi reembolsado. Por cartão ou transferência, pode levar alguns dias para chegar.',
    },
    payment_reversed: {
      title: 'Pagamento da fatura {{invoiceNumber}} estornado',
      message: 'Este pagamento foi removido da sua fatura, e o recibo não vale mais.',
    },
    inspection_issue: {
      title: 'Problema encontrado em vistoria',
      message: 'Pelo menos um ponto desta vistoria foi marcado como problema.',
    },
    reminder_inspection: {
      title: 'Vistoria pendente da reserva nº {{bookingNumber}}',
      message: 'Está na hora da vistoria periódica da sua locação. Preencha o checklist e envie seu relatório.',
    },
    incident_reported: { title: 'Ocorrência relatada', message: 'Um dano ou acidente foi relatado.' },
    incident_replied: { title: 'Resposta ao seu relato de ocorrência', message: 'Há uma resposta ao seu relato.' },
    incident_closed: { title: 'Ocorrência encerrada', message: 'O relato foi analisado e encerrado.' },
    invoice_voided: {
      title: 'Fatura {{invoiceNumber}} anulada',
      message: 'Esta fatura não é mais válida. Não a pague.',
    },
    booking_deposit_collected: {
      title: 'Caução recebida para a reserva nº {{bookingNumber}}',
      message: 'Este valor fica retido como caução. O que não for usado nas suas faturas será devolvido.',
    },
    booking_deposit_refunded: {
      title: 'Caução devolvida da reserva nº {{bookingNumber}}',
      message:
        'Este valor da sua caução foi devolvido. Por cartão ou transferência, pode levar alguns dias para chegar.',
    },
  },
}
