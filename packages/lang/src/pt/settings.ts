export const settings = {
  profile: 'Perfil',
  phoneHint: 'As empresas de que você faz parte podem ver este número.',
  profileSaved: 'Perfil salvo',
  preferences: 'Preferências',
  emailNotifications: 'Notificações por e-mail',
  emailNotificationsHint: 'Reservas, faturas, documentos e lembretes de validade.',
  businesses: 'Suas empresas',
  activeBusiness: 'Atual',
  account: 'Conta',
  signOut: {
    label: 'Sair',
    unsentTitle: { one: 'Sair com {{count}} envio pendente?', other: 'Sair com {{count}} envios pendentes?' },
    unsentMessage:
      'Os relatórios e documentos não enviados ficam neste dispositivo e serão enviados quando você entrar aqui de novo.',
  },
  deletion: {
    label: 'Excluir conta',
    hint: 'Você pode excluir sua conta quando suas reservas, faturas e ocorrências estiverem resolvidas.',
    title: 'Excluir sua conta?',
    description:
      'Isso remove seu acesso, seu perfil e seus documentos de todas as empresas e cancela suas solicitações de reserva. As faturas emitidas ficam com a empresa. Não é possível desfazer.',
    instruction: 'Digite {{email}} para confirmar.',
    done: 'Sua conta foi excluída',
  },
}
