export const onboarding = {
  title: '资料登记',
  steps: { profile: '个人资料', documents: '证件', terms: '条款' },
  profile: {
    title: '您的资料',
    description: '首次租赁前，{{businessName}}需要这些资料。',
    legalNameHint: '须与您的身份证件一致。',
  },
  documents: { title: '您的证件', description: '请为每份证件拍照。仅您和{{businessName}}可见。' },
  terms: {
    title: '租赁条款',
    description: '请阅读{{businessName}}的条款。',
    acceptance: '我已阅读并接受条款',
    acceptanceRequired: '请接受条款后继续。',
    submit: '提交审核',
    accept: '接受条款',
    accepted: '已接受条款',
  },
  defaultTerms:
    '本人确认所提供的资料和证件真实无误。\n\n本人将妥善使用租赁物，按时归还，如有损坏或事故将立即上报。\n\n本人将在到期日前支付约定的价款。\n\n{{businessName}}可为管理本人的租赁而保存本人的资料和证件。',
  browse: '浏览租赁物',
  notices: {
    unfinished: {
      title: '请完成资料登记',
      line: '预订前，{{businessName}}需要您提供一些资料，只需几分钟。',
      action: '完成登记',
    },
    submitted: {
      title: '已提交审核',
      line: '{{businessName}}正在审核您的资料，结果将通知您。',
      action: '查看资料登记',
    },
    rejected: { title: '您的资料登记需要修改', line: '请修改资料或证件后重新提交。', action: '修改并重新提交' },
    termsChanged: { title: '有新条款待接受', line: '请阅读并接受{{businessName}}的最新条款。', action: '阅读条款' },
    approved: { title: '您已通过审核', line: '{{businessName}}已批准您的资料登记。' },
  },
}
