export const deposits = {
  title: '保証金',
  held: '預かり中の保証金',
  heldAmount: '{{amount}}を預かり中',
  settled: '預かり中の保証金はありません',
  emptyHint: '保証金{{amount}}はまだ受領していません。',
  cardTerminal: 'カード決済端末',
  kinds: { collect: '受領', apply: '{{number}}に充当', refund: '返金', reversal: '{{number}}から戻し入れ' },
  collect: {
    label: '受領',
    title: '保証金を受領',
    description: '受け取った金額を記録します。充当または返金するまで、請求書とは別に管理されます。',
    done: '保証金を受領しました',
  },
  apply: {
    label: '充当',
    title: '保証金を充当',
    description: '預かり中の{{held}}を請求書の支払いに充てます。',
    invoiceOption: '{{number}}・未払い{{amount}}',
    done: '保証金を充当しました',
  },
  refund: {
    label: '返金',
    title: '保証金を返金',
    description: '{{held}}を預かっています。返金してから、ここに記録してください。',
    stillOwed: 'この予約には{{amount}}の未払いがあります。',
    done: '保証金を返金しました',
  },
}
