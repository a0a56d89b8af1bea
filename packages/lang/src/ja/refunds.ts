export const refunds = {
  title: '返金',
  refund: '返金',
  emptyHint: '返還請求書の発行後に返金した金額がここに表示されます。',
  statuses: { pending: '処理中', succeeded: '返金済み', cancelled: 'キャンセル済み' },
  dueForManager: '{{number}}は過入金になっています。',
  dueForClient: '{{number}}について、{{businessName}}からこの金額が返金されます。',
  formTitle: '支払いを返金',
  formDescription: '{{clientName}}様が{{date}}に{{amount}}を支払いました（{{method}}）。',
  cardHint: 'ただちにカードに返金されます。',
  manualHint: 'ご自身で返金してから、ここに記録してください。',
  referenceHint: '顧客にも表示されます。',
  saved: '返金を記録しました',
  pendingTitle: '{{amount}}のカード返金を処理中',
  pendingMessage:
    'カード決済サービスの確認がまだ取れていません。Rentlarkは再試行を続けますが、二重に返金することはありません。',
  cancel: {
    label: '再試行を中止',
    title: 'このカード返金を中止しますか？',
    message: '先にカード決済サービスで、返金されていないことをご確認ください。その後、別の方法で返金できます。',
    keep: '再試行を続ける',
  },
}
