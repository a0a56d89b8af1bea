export const signInPages = {
  confirmation: {
    title: 'Rentlarkアプリにログインしますか？',
    account: 'この端末のアプリが、次のアカウントにアクセスできるようになります：',
    warning: 'たった今Rentlarkアプリからログインを開始した場合のみ、続行してください。',
    confirm: 'アプリに進む',
  },
  expired: {
    title: 'このログインは期限切れです',
    message:
      'すでに使用されたか、時間が経ちすぎています。アプリをご利用の場合は、このページを閉じてアプリからやり直してください。',
    restart: 'もう一度ログイン',
  },
}
