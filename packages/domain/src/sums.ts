export const sumBy = <Field extends string>(rows: readonly Record<Field, number>[], field: Field): number =>
  rows.reduce((sum, row) => sum + row[field], 0)

export const sumAmounts = (rows: readonly { amount: number }[]): number => sumBy(rows, 'amount')
