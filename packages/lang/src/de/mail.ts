export const mail = {
  emailCode: {
    subject: 'Ihr Anmeldecode für Rentlark',
    body: 'Geben Sie diesen Code ein, um sich anzumelden. Er ist {{minutes}} Minuten gültig.',
    footer:
      'Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren. Geben Sie den Code niemals weiter.',
  },
}
