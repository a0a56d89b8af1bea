export const itemRecords = {
  current: { manager: '当前预订', client: '您当前的预订' },
  next: '后续预订',
  noneNext: '暂无后续预订。',
  past: '历史预订',
  swappedOut: '已换为其他租赁物',
  readings: '仪表读数',
}
