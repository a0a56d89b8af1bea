export const search = {
  label: '全局搜索',
  placeholder: '名称、编号、电话或车牌号',
  hint: '查找预订、客户、租赁物或账单。',
  noResults: '未找到“{{search}}”。请检查拼写或减少关键词。',
  resultCount: { other: '{{count}} 条结果' },
  viewAll: {
    clients: '查看所有匹配的客户',
    items: '查看所有匹配的租赁物',
    bookings: '查看所有匹配的预订',
    invoices: '查看所有匹配的账单',
  },
  keys: { control: 'Ctrl', move: '移动', open: '打开' },
}
