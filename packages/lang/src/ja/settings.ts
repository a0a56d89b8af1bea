export const settings = {
  profile: 'プロフィール',
  phoneHint: 'この番号は、参加している事業者に表示されます。',
  profileSaved: 'プロフィールを保存しました',
  preferences: '環境設定',
  emailNotifications: 'メール通知',
  emailNotificationsHint: '予約、請求書、書類、期限のリマインダー。',
  businesses: '参加中の事業者',
  activeBusiness: '選択中',
  account: 'アカウント',
  signOut: {
    label: 'ログアウト',
    unsentTitle: { other: '未送信のアップロードが{{count}}件あります。ログアウトしますか？' },
    unsentMessage: '未送信の報告と書類はこの端末に残り、次回この端末でログインしたときに送信されます。',
  },
  deletion: {
    label: 'アカウントを削除',
    hint: '予約、請求書、事故・破損がすべて完了すると、アカウントを削除できます。',
    title: 'アカウントを削除しますか？',
    description:
      'すべての事業者からログイン情報、プロフィール、書類が削除され、予約申請はキャンセルされます。発行済みの請求書は事業者に残ります。この操作は元に戻せません。',
    instruction: '確認のため{{email}}と入力してください。',
    done: 'アカウントを削除しました',
  },
}
