export const deposits = {
  title: '押金',
  held: '在押押金',
  heldAmount: '在押 {{amount}}',
  settled: '已无在押押金',
  emptyHint: '押金 {{amount}} 尚未收取。',
  cardTerminal: 'POS 机',
  kinds: { collect: '已收取', apply: '已抵扣 {{number}}', refund: '已退还', reversal: '已从 {{number}} 转回' },
  collect: {
    label: '收取',
    title: '收取押金',
    description: '请记录已收到的款项。在抵扣或退还之前，它与账单分开核算。',
    done: '押金已收取',
  },
  apply: {
    label: '抵扣',
    title: '押金抵扣',
    description: '用在押的 {{held}} 支付账单。',
    invoiceOption: '{{number}} · 应付 {{amount}}',
    done: '押金已抵扣',
  },
  refund: {
    label: '退还',
    title: '退还押金',
    description: '当前在押 {{held}}。请先退还，再在此记录。',
    stillOwed: '客户在此预订中尚欠 {{amount}}。',
    done: '押金已退还',
  },
}
