export const home = {
  subtitle: '{{businessName}}でのレンタル',
  browse: '探して予約',
  active: 'ご利用中の予約',
  upcoming: '今後の予約',
  upcomingHint: 'ご予定はありません。空いている物件を探して申請できます。',
  unpaid: '未払いの請求書',
  unpaidHint: 'お支払いが必要なものはありません。',
  contact: 'お困りですか？',
  start: { today: '本日開始', inDays: { other: '{{count}}日後に開始' } },
  end: { today: '本日返却予定', inDays: { other: '{{count}}日後に返却予定' } },
}
