export const onboarding = {
  title: 'Cadastro',
  steps: { profile: 'Perfil', documents: 'Documentos', terms: 'Termos' },
  profile: {
    title: 'Seus dados',
    description: '{{businessName}} precisa destes dados antes da sua primeira locação.',
    legalNameHint: 'Como aparece no seu documento de identidade.',
  },
  documents: {
    title: 'Seus documentos',
    description: 'Tire uma foto de cada documento. Só você e {{businessName}} podem vê-los.',
  },
  terms: {
    title: 'Termos de locação',
    description: 'Leia os termos de {{businessName}}.',
    acceptance: 'Li e aceito os termos',
    acceptanceRequired: 'Aceite os termos para continuar.',
    submit: 'Enviar para análise',
    accept: 'Aceitar termos',
    accepted: 'Termos aceitos',
  },
  defaultTerms:
    'Confirmo que meus dados e documentos estão corretos.\n\nCuidarei do que alugar, farei a devolução no prazo e informarei imediatamente qualquer dano ou acidente.\n\nPagarei o preço combinado até o vencimento.\n\n{{businessName}} pode armazenar meus dados e documentos para administrar minhas locações.',
  browse: 'Ver catálogo',
  notices: {
    unfinished: {
      title: 'Conclua seu cadastro',
      line: '{{businessName}} precisa de alguns dados antes de você reservar. Leva só alguns minutos.',
      action: 'Concluir cadastro',
    },
    submitted: {
      title: 'Enviado para análise',
      line: '{{businessName}} está conferindo seus dados. Você receberá um aviso com o resultado.',
      action: 'Ver cadastro',
    },
    rejected: {
      title: 'Seu cadastro precisa de correções',
      line: 'Corrija seus dados ou documentos e envie novamente.',
      action: 'Corrigir e reenviar',
    },
    termsChanged: {
      title: 'Novos termos para aceitar',
      line: 'Leia e aceite os termos atuais de {{businessName}}.',
      action: 'Ler termos',
    },
    approved: { title: 'Cadastro aprovado', line: '{{businessName}} aprovou seu cadastro.' },
  },
}
