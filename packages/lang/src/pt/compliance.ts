export const compliance = {
  emptyHint: 'Nenhum documento está faltando, venceu ou vence nos próximos {{count}} dias.',
  daysAgo: { one: 'Ontem', other: 'Há {{count}} dias' },
  daysLeft: { one: 'Amanhã', other: 'Em {{count}} dias' },
  today: 'Hoje',
  allDocuments: 'Todos os documentos',
}
