export const services = {
  add: 'Añadir servicio',
  edit: 'Editar servicio',
  emptyHint: 'Ofrezca extras como transporte, seguro o limpieza.',
  price: 'Precio',
  per: 'Se cobra',
  units: { booking: 'Por reserva', day: 'Por día' },
  saved: 'Servicio guardado',
  deleteTitle: '¿Eliminar {{name}}?',
  deleteMessage: 'Ya no se podrá reservar. Las reservas que ya lo incluyen lo mantienen.',
  deleted: 'Servicio eliminado',
}
