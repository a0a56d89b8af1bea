export const web = {
  skipToContent: 'Vai al contenuto',
  moreActionsFor: 'Altre azioni per {{name}}',
  showOptions: 'Mostra opzioni',
  hideOptions: 'Nascondi opzioni',
  noSelection: 'Nessuna selezione',
  resetFilters: 'Reimposta',
  sort: { ascending: '{{label}}, crescente', descending: '{{label}}, decrescente' },
  paging: {
    range: 'Righe da {{first}} a {{last}}',
    previous: 'Pagina precedente',
    next: 'Pagina successiva',
    failed: 'Impossibile caricare altro. Riprovi.',
  },
  notFound: {
    title: 'Pagina non trovata',
    hint: 'Questa pagina non esiste o non è disponibile per lei.',
    action: 'Vai alla pagina iniziale',
  },
  error: {
    title: 'Impossibile mostrare questa pagina',
    unexpected: 'Si è verificato un errore. Di solito basta ricaricare.',
    outdated: 'Rentlark potrebbe essere stato aggiornato. Ricarichi per avere l’ultima versione.',
    offline: 'Non è ancora salvata su questo dispositivo. Ricarichi quando torna online.',
    reload: 'Ricarica',
  },
}
