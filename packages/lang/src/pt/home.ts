export const home = {
  subtitle: 'Suas locações com {{businessName}}',
  browse: 'Ver itens e reservar',
  active: 'Reservas em andamento',
  upcoming: 'Próximas reservas',
  upcomingHint: 'Nada planejado. Veja o que está livre e envie uma solicitação.',
  unpaid: 'Faturas em aberto',
  unpaidHint: 'Você não tem nada a pagar.',
  contact: 'Precisa de ajuda?',
  start: { today: 'Começa hoje', inDays: { one: 'Começa amanhã', other: 'Começa em {{count}} dias' } },
  end: { today: 'Devolver hoje', inDays: { one: 'Devolver amanhã', other: 'Devolver em {{count}} dias' } },
}
