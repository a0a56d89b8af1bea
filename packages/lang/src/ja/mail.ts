export const mail = {
  emailCode: {
    subject: 'Rentlarkのログインコード',
    body: 'このコードを入力してログインしてください。{{minutes}}分間有効です。',
    footer: 'お心当たりがない場合は、このメールを破棄してください。コードは誰にも教えないでください。',
  },
}
