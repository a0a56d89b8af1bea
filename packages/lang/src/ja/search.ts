export const search = {
  label: 'すべてを検索',
  placeholder: '名前、番号、電話番号、ナンバー',
  hint: '予約、顧客、物件、請求書を検索できます。',
  noResults: '「{{search}}」は見つかりませんでした。表記を確認するか、短くしてお試しください。',
  resultCount: { other: '{{count}}件の結果' },
  viewAll: {
    clients: '該当する顧客をすべて表示',
    items: '該当する物件をすべて表示',
    bookings: '該当する予約をすべて表示',
    invoices: '該当する請求書をすべて表示',
  },
  keys: { control: 'Ctrl', move: '移動', open: '開く' },
}
