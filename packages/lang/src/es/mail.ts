export const mail = {
  emailCode: {
    subject: 'Su código de acceso a Rentlark',
    body: 'Introduzca este código para iniciar sesión. Es válido durante {{minutes}} minutos.',
    footer: 'Si no ha pedido un código, puede ignorar este correo. No comparta nunca el código con nadie.',
  },
}
