export const home = {
  subtitle: '您在{{businessName}}的租赁',
  browse: '浏览并预订',
  active: '租用中的预订',
  upcoming: '即将开始的预订',
  upcomingHint: '暂无安排。看看有哪些可租，然后提交申请。',
  unpaid: '未付账单',
  unpaidHint: '您没有待付款项。',
  contact: '需要帮助？',
  start: { today: '今天开始', inDays: { other: '{{count}} 天后开始' } },
  end: { today: '今天应归还', inDays: { other: '{{count}} 天后应归还' } },
}
