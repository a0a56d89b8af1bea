export const web = {
  skipToContent: 'Ir para o conteúdo',
  moreActionsFor: 'Mais ações para {{name}}',
  showOptions: 'Mostrar opções',
  hideOptions: 'Ocultar opções',
  noSelection: 'Nenhuma seleção',
  resetFilters: 'Redefinir',
  sort: { ascending: '{{label}}, crescente', descending: '{{label}}, decrescente' },
  paging: {
    range: 'Linhas {{first}} a {{last}}',
    previous: 'Página anterior',
    next: 'Próxima página',
    failed: 'Não foi possível carregar mais. Tente novamente.',
  },
  notFound: {
    title: 'Página não encontrada',
    hint: 'Esta página não existe ou não está disponível para você.',
    action: 'Ir para a página inicial',
  },
  error: {
    title: 'Não foi possível exibir esta página',
    unexpected: 'Algo deu errado. Recarregar costuma resolver.',
    outdated: 'O Rentlark pode ter sido atualizado. Recarregue para obter a versão mais recente.',
    offline: 'Ela ainda não está salva neste dispositivo. Recarregue quando a conexão voltar.',
    reload: 'Recarregar',
  },
}
