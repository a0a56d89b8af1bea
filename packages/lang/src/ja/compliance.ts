export const compliance = {
  emptyHint: '未提出、期限切れ、または{{count}}日以内に期限を迎える書類はありません。',
  daysAgo: { other: '{{count}}日前' },
  daysLeft: { other: '{{count}}日後' },
  today: '今日',
  allDocuments: 'すべての書類',
}
