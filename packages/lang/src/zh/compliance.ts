export const compliance = {
  emptyHint: '没有缺失、已过期或将在 {{count}} 天内到期的证件。',
  daysAgo: { other: '{{count}} 天前' },
  daysLeft: { other: '{{count}} 天后' },
  today: '今天',
  allDocuments: '全部证件',
}
