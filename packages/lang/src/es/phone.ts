export const phone = {
  addOwn: 'Añadir otro',
  choose: 'Elegir',
  dismiss: 'Cerrar',
  noAppForLink: 'Ninguna app de este dispositivo puede abrirlo.',
  server: {
    title: 'Su servidor',
    description: 'Introduzca la dirección web en la que su empresa de alquiler aloja Rentlark.',
    address: 'Dirección del servidor',
    hint: 'Por ejemplo, alquiler.example.com',
    invalid: 'Introduzca una dirección web, como alquiler.example.com.',
    connect: 'Conectar',
    change: 'Cambiar de servidor: {{server}}',
    switchTitle: '¿Conectar con {{server}}?',
    switchMessage:
      'Este enlace pertenece a otro servidor de Rentlark. Conéctese solo si conoce esta dirección y confía en ella.',
  },
  signInForInvite: 'Inicie sesión para aceptar su invitación.',
  sort: { ascending: '{{label}}, ascendente', descending: '{{label}}, descendente' },
  step: 'Paso {{number}} de {{total}}: {{name}}',
}
