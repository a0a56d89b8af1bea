export const settings = {
  profile: '个人资料',
  phoneHint: '您加入的商家可以看到此号码。',
  profileSaved: '个人资料已保存',
  preferences: '偏好设置',
  emailNotifications: '邮件通知',
  emailNotificationsHint: '预订、账单、证件和到期提醒。',
  businesses: '您的商家',
  activeBusiness: '当前',
  account: '账号',
  signOut: {
    label: '退出登录',
    unsentTitle: { other: '还有 {{count}} 项上传未发送，仍要退出登录？' },
    unsentMessage: '未发送的报告和证件会保留在本设备上，下次在此登录时发送。',
  },
  deletion: {
    label: '注销账号',
    hint: '预订、账单和异常事件全部了结后，即可注销账号。',
    title: '注销您的账号？',
    description:
      '这将从所有商家中删除您的登录信息、个人资料和证件，并取消您的预订申请。已开具的账单仍由商家保留。此操作无法撤销。',
    instruction: '请输入 {{email}} 以确认。',
    done: '您的账号已注销',
  },
}
