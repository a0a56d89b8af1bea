export const signInPages = {
  confirmation: {
    title: '登录 Rentlark 应用？',
    account: '本设备上的应用将可访问此账号：',
    warning: '请仅在您刚从 Rentlark 应用发起登录时继续。',
    confirm: '继续前往应用',
  },
  expired: {
    title: '本次登录已过期',
    message: '它已被使用或已超时。如您使用手机应用，请关闭此页面并在应用中重新登录。',
    restart: '重新登录',
  },
}
