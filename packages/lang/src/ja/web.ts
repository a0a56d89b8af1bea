export const web = {
  skipToContent: '本文へスキップ',
  moreActionsFor: '{{name}}のその他の操作',
  showOptions: '選択肢を表示',
  hideOptions: '選択肢を隠す',
  noSelection: '未選択',
  resetFilters: 'リセット',
  sort: { ascending: '{{label}}（昇順）', descending: '{{label}}（降順）' },
  paging: {
    range: '{{first}}～{{last}}件目',
    previous: '前のページ',
    next: '次のページ',
    failed: '続きを読み込めませんでした。もう一度お試しください。',
  },
  notFound: {
    title: 'ページが見つかりません',
    hint: 'このページは存在しないか、ご利用いただけません。',
    action: 'トップページへ',
  },
  error: {
    title: 'このページを表示できませんでした',
    unexpected: '問題が発生しました。再読み込みをお試しください。',
    outdated: 'Rentlarkが更新された可能性があります。再読み込みして最新版をご利用ください。',
    offline: 'この端末にはまだ保存されていません。オンラインになってから再読み込みしてください。',
    reload: '再読み込み',
  },
}
