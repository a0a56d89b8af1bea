export const phone = {
  addOwn: 'Adicionar outro',
  choose: 'Escolher',
  dismiss: 'Fechar',
  noAppForLink: 'Nenhum app deste dispositivo pode abrir isso.',
  server: {
    title: 'Seu servidor',
    description: 'Digite o endereço em que sua locadora hospeda o Rentlark.',
    address: 'Endereço do servidor',
    hint: 'Por exemplo, locadora.example.com',
    invalid: 'Digite um endereço da web, como locadora.example.com.',
    connect: 'Conectar',
    change: 'Trocar de servidor: {{server}}',
    switchTitle: 'Conectar a {{server}}?',
    switchMessage:
      'Este link pertence a outro servidor do Rentlark. Conecte-se só se conhecer este endereço e confiar nele.',
  },
  signInForInvite: 'Entre para aceitar seu convite.',
  sort: { ascending: '{{label}}, crescente', descending: '{{label}}, decrescente' },
  step: 'Etapa {{number}} de {{total}}: {{name}}',
}
