export const mail = {
  emailCode: {
    subject: '您的 Rentlark 登录验证码',
    body: '请输入此验证码登录，{{minutes}} 分钟内有效。',
    footer: '如非本人操作，请忽略此邮件。请勿将验证码告知任何人。',
  },
}
