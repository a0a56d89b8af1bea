export const itemRecords = {
  current: { manager: '現在の予約', client: '現在のご予約' },
  next: '今後の予約',
  noneNext: '今後の予約はありません。',
  past: '過去の予約',
  swappedOut: '別の物件に交換済み',
  readings: 'メーター値の記録',
}
