export const services = {
  add: '添加服务',
  edit: '编辑服务',
  emptyHint: '提供配送、保险、清洁等附加服务。',
  price: '价格',
  per: '计费单位',
  units: { booking: '按单', day: '按天' },
  saved: '服务已保存',
  deleteTitle: '删除“{{name}}”？',
  deleteMessage: '此服务将无法再预订，已包含它的预订不受影响。',
  deleted: '服务已删除',
}
