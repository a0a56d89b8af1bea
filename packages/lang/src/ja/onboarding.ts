export const onboarding = {
  title: '利用登録',
  steps: { profile: 'プロフィール', documents: '書類', terms: '規約' },
  profile: {
    title: 'お客様情報',
    description: '{{businessName}}での初回のご利用前に、次の情報が必要です。',
    legalNameHint: '本人確認書類のとおりに入力してください。',
  },
  documents: {
    title: 'ご提出書類',
    description: '書類を1点ずつ撮影してください。閲覧できるのはお客様と{{businessName}}のみです。',
  },
  terms: {
    title: 'レンタル規約',
    description: '{{businessName}}の規約をお読みください。',
    acceptance: '規約を読み、同意します',
    acceptanceRequired: '続けるには規約に同意してください。',
    submit: '提出する',
    accept: '規約に同意',
    accepted: '規約に同意しました',
  },
  defaultTerms:
    '私は、登録した情報と書類が正しいことを確認します。\n\n借りた物件は大切に扱い、期日までに返却し、破損や事故があった場合はただちに報告します。\n\n合意した料金を支払期日までに支払います。\n\n{{businessName}}がレンタルの管理のために私の情報と書類を保管することに同意します。',
  browse: '物件を探す',
  notices: {
    unfinished: {
      title: '利用登録を完了してください',
      line: '{{businessName}}でのご予約の前に、いくつかの情報が必要です。数分で完了します。',
      action: '利用登録を続ける',
    },
    submitted: {
      title: '提出しました',
      line: '{{businessName}}がご登録内容を確認しています。結果は通知でお知らせします。',
      action: '利用登録を見る',
    },
    rejected: {
      title: '利用登録の修正が必要です',
      line: '情報または書類を修正して、再提出してください。',
      action: '修正して再提出',
    },
    termsChanged: {
      title: '新しい規約への同意が必要です',
      line: '{{businessName}}の最新の規約をお読みのうえ、同意してください。',
      action: '規約を読む',
    },
    approved: { title: '承認されました', line: '{{businessName}}が利用登録を承認しました。' },
  },
}
