export const services = {
  add: 'Adicionar serviço',
  edit: 'Editar serviço',
  emptyHint: 'Ofereça adicionais como entrega, seguro ou limpeza.',
  price: 'Preço',
  per: 'Cobrado',
  units: { booking: 'Por reserva', day: 'Por dia' },
  saved: 'Serviço salvo',
  deleteTitle: 'Excluir {{name}}?',
  deleteMessage: 'O serviço não poderá mais ser reservado. As reservas que já o incluem o mantêm.',
  deleted: 'Serviço excluído',
}
