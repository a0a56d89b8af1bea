export const services = {
  add: 'オプションを追加',
  edit: 'オプションを編集',
  emptyHint: '配送、保険、清掃などのオプションを提供できます。',
  price: '料金',
  per: '課金単位',
  units: { booking: '予約ごと', day: '1日ごと' },
  saved: 'オプションを保存しました',
  deleteTitle: '「{{name}}」を削除しますか？',
  deleteMessage: '今後は予約できなくなります。すでに含まれている予約には残ります。',
  deleted: 'オプションを削除しました',
}
