export const search = {
  label: 'Buscar em tudo',
  placeholder: 'Nome, número, telefone ou placa',
  hint: 'Encontre uma reserva, um cliente, um item ou uma fatura.',
  noResults: 'Nada encontrado para “{{search}}”. Confira a grafia ou encurte a busca.',
  resultCount: { one: '{{count}} resultado', other: '{{count}} resultados' },
  viewAll: {
    clients: 'Ver todos os clientes encontrados',
    items: 'Ver todos os itens encontrados',
    bookings: 'Ver todas as reservas encontradas',
    invoices: 'Ver todas as faturas encontradas',
  },
  keys: { control: 'Ctrl', move: 'Navegar', open: 'Abrir' },
}
