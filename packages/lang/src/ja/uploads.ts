export const uploads = {
  title: 'アップロード',
  unsent: '未送信',
  view: 'アップロードを見る',
  emptyHint: 'すべて送信済みです。',
  explanation: 'アップロードはこの端末に保存されています。Rentlarkを開いていてオンラインのときに送信されます。',
  queued: 'この端末に保存しました。自動的に送信されます。',
  sent: {
    agreement: '署名済みの契約書を保存しました',
    document: '書類を送信しました',
    incident: '事故・破損の報告を送信しました',
    inspection: '点検報告を送信しました',
  },
  refused: {
    agreement: '署名済みの契約書を送信できませんでした。「アップロード」に保存されています。',
    document: '書類を送信できませんでした。「アップロード」に保存されています。',
    incident: '事故・破損の報告を送信できませんでした。「アップロード」に保存されています。',
    inspection: '点検報告を送信できませんでした。「アップロード」に保存されています。',
  },
  storageFailed: '端末に保存できませんでした。空き容量を増やして、もう一度お試しください。',
  waitingCount: { other: 'アップロード{{count}}件が送信待ちです' },
  refusedCount: { other: 'アップロード{{count}}件を送信できませんでした' },
  states: { refused: '送信失敗', sending: '送信中', offline: '接続待ち', waiting: '送信待ち' },
  failures: {
    image_missing: 'この端末にない写真があります。「編集」から追加し直してください。',
    not_found: '対象のデータが存在しないか、アクセス権がなくなっています。',
    payload_too_large:
      'サーバーの上限を超える写真があります。「編集」から、小さくトリミングした写真に差し替えてください。',
    unsupported_media_type: 'サーバーで読み込めない写真があります。「編集」から差し替えてください。',
  },
  discard: '破棄',
  discardTitle: '「{{label}}」を破棄しますか？',
  discardMessage: 'まだ送信されていません。写真とともにこの端末から削除されます。',
  unreadable: {
    title: '読み取れないアップロード',
    message:
      'このバージョンのRentlarkでは読み取れません。アプリを更新するか、テキストをコピーして入力し直してください。',
  },
}
