export const notifications = {
  emptyHint: '予約、書類、請求書に関するお知らせや、期限のリマインダーがここに表示されます。',
  notification: '通知',
  recent: '最近の通知',
  unread: '新着',
  dueDate: '期日：{{date}}',
  reason: '理由：{{reason}}',
  reply: '返信：{{reason}}',
  footer: {
    withAccount: '{{businessName}}に代わってお送りしています。このメールはRentlarkの「設定」で停止できます。',
    withoutAccount: '{{businessName}}に代わってお送りしています。ご不明な点は、事業者に直接お問い合わせください。',
  },
  links: {
    booking: '予約を開く',
    change: '予約を開く',
    credit: '返還請求書を開く',
    document: '書類を開く',
    incident: '報告を開く',
    inspection: '点検を開く',
    invoice: '請求書を開く',
    onboarding: '利用登録を開く',
    payment: '請求書を開く',
    reminder: '今すぐ点検',
  },
  types: {
    booking_requested: {
      title: '予約 #{{bookingNumber}}が申請されました',
      message: 'この予約は確定待ちです。物件はまだ確保されていません。',
    },
    booking_confirmed: {
      title: '予約 #{{bookingNumber}}が確定しました',
      message: 'ご予約が確定し、物件を確保しました。',
    },
    booking_changed: {
      title: '予約 #{{bookingNumber}}が変更されました',
      message: 'この予約は変更されました。現在の内容は次のとおりです。',
    },
    booking_cancelled: {
      title: '予約 #{{bookingNumber}}がキャンセルされました',
      message: 'この予約はキャンセルされました。',
    },
    booking_renewal_conflict: {
      title: '予約 #{{bookingNumber}}を更新できませんでした',
      message: '次の期間に空いていない物件があります。空き次第、予約は自動的に更新されます。',
    },
    booking_renewal_ineligible: {
      title: '予約 #{{bookingNumber}}を更新できませんでした',
      message:
        '顧客の承認または必要書類が不足しているか、期限が切れています。解消され次第、予約は自動的に更新されます。',
    },
    booking_renewal_limit: {
      title: '予約 #{{bookingNumber}}を更新できませんでした',
      message: '予約が10年の上限または合計金額の上限に達しました。続ける場合は新しい予約を作成してください。',
    },
    booking_signed: {
      title: '予約 #{{bookingNumber}}のレンタル契約書',
      message: '署名済みのレンタル契約書を添付しました。控えとして保管してください。',
    },
    change_requested: {
      title: '予約 #{{bookingNumber}}の変更が申請されました',
      message: '顧客から変更申請が届きました。承認すると反映されます。',
    },
    change_approved: {
      title: '予約 #{{bookingNumber}}の変更が承認されました',
      message: 'ご希望の変更を反映しました。',
    },
    change_rejected: {
      title: '予約 #{{bookingNumber}}の変更は承認されませんでした',
      message: 'ご希望の変更はお受けできませんでした。ご予約は元の内容のままです。',
    },
    onboarding_submitted: {
      title: '確認待ちの利用登録があります',
      message: '顧客が利用登録を終え、承認を待っています。',
    },
    onboarding_approved: { title: '利用登録が承認されました', message: 'ご登録内容を確認し、承認しました。' },
    onboarding_rejected: {
      title: '利用登録の修正が必要です',
      message: '利用登録を承認できませんでした。修正のうえ、再提出してください。',
    },
    document_submitted: {
      title: '{{documentType}}が確認待ちです',
      message: '顧客が書類をアップロードしました。ご確認ください。',
    },
    document_approved: { title: '{{documentType}}が承認されました', message: '書類を確認し、承認しました。' },
    document_rejected: {
      title: '{{documentType}}は受理されませんでした',
      message: '書類を受理できませんでした。もう一度ご提出ください。',
    },
    document_expiring: {
      title: '{{documentType}}の有効期限は{{expiry}}です',
      message: '書類の有効期限が近づいています。更新後の書類をお早めにご提出ください。',
    },
    document_expired: {
      title: '{{documentType}}の有効期限が{{expiry}}に切れました',
      message: '書類の有効期限が切れました。更新後の書類をご提出ください。',
    },
    invoice_issued: { title: '請求書{{invoiceNumber}}が発行されました', message: '新しい請求書が届いています。' },
    payment_reported: {
      title: '請求書{{invoiceNumber}}の振込連絡がありました',
      message: '顧客から支払済みの連絡がありました。着金後に入金を確定してください。',
    },
    payment_received: { title: '請求書{{invoiceNumber}}の入金を確認しました', message: 'このお支払いを受領しました。' },
    payment_rejected: {
      title: '請求書{{invoiceNumber}}の入金を確認できませんでした',
      message: 'ご連絡いただいたお支払いを確認できませんでした。',
    },
    invoice_overdue: {
      title: '【ご確認】請求書{{invoiceNumber}}の支払期日が過ぎています',
      message: 'この金額のお支払いを確認できておりません。行き違いでお支払い済みの場合はご容赦ください。',
    },
    credit_issued: {
      title: '返還請求書{{invoiceNumber}}が発行されました',
      message: 'この金額を請求額から差し引きました。過払い分は返金いたします。',
    },
    payment_refunded: {
      title: '請求書{{invoiceNumber}}の返金',
      message: 'この金額を返金しました。カードや銀行振込の場合、反映まで数日かかることがあります。',
    },
    payment_reversed: {
      title: '請求書{{invoiceNumber}}の支払いが取り消されました',
      message: 'この支払いは請求書から取り消され、領収書は無効になりました。',
    },
    inspection_issue: {
      title: '点検で異常が見つかりました',
      message: 'この点検には、異常と記録された項目が1つ以上あります。',
    },
    reminder_inspection: {
      title: '予約 #{{bookingNumber}}の点検の時期です',
      message: 'ご利用中の物件の定期点検の時期です。チェックリストに沿って確認し、報告をお送りください。',
    },
    incident_reported: { title: '事故・破損が報告されました', message: '破損または事故の報告がありました。' },
    incident_replied: { title: '事故・破損の報告への返信', message: 'ご報告に返信がありました。' },
    incident_closed: { title: '事故・破損の対応が完了しました', message: '報告を確認し、対応を完了しました。' },
    invoice_voided: {
      title: '請求書{{invoiceNumber}}は無効になりました',
      message: 'この請求書は無効です。お支払いにならないようお願いします。',
    },
    booking_deposit_collected: {
      title: '予約 #{{bookingNumber}}の保証金をお預かりしました',
      message: 'この金額を保証金としてお預かりします。請求に充当しなかった分は返金します。',
    },
    booking_deposit_refunded: {
      title: '予約 #{{bookingNumber}}の保証金を返金しました',
      message: '保証金のうちこの金額を返金しました。カードや振込の場合、着金まで数日かかることがあります。',
    },
  },
}
