import { expect, test } from '@jest/globals'
import { createFormatter, getFirstWeekday, parseAmount } from '../src'

test.each([
  [0, ['en', 'en-US', 'es-MX', 'fr-CA', 'pt', 'ja']],
  [1, ['en-GB', 'de', 'fr', 'es', 'it', 'zh', 'zh-Hans-CN']],
  [6, ['fr-DZ']],
])('starts the week on day %i in %j', (expectedDay, locales) => {
  expect(locales.filter((locale) => getFirstWeekday(locale) !== expectedDay)).toEqual([])
})

test.each([
  ['en', 'USD', '$12,345.60', 1_234_560],
  ['de', 'EUR', '12.345,6', 1_234_560],
  ['de-CH', 'CHF', "12'345.60", 1_234_560],
  ['fr', 'EUR', '12 345,60 €', 1_234_560],
  ['es', 'EUR', '12.345', 1_234_500],
  ['es-MX', 'MXN', '12,345', 1_234_500],
  ['pt', 'BRL', 'R$ 12.345,60', 1_234_560],
  ['it', 'EUR', '€ 12345,60', 1_234_560],
  ['zh', 'CNY', '12，345。6元', 1_234_560],
  ['ja', 'JPY', '１２、３４５円', 12_345],
])(
  'reads an amount in locale %s and %s as typed (%s), as shown and as prefilled',
  (locale, currency, typed, amount) => {
    const { formatAmount, formatAmountInput } = createFormatter(currency, locale)
    const texts = [typed, formatAmount(amount), formatAmountInput(amount)]

    expect(texts.map((text) => parseAmount(text, currency, locale))).toEqual([amount, amount, amount])
  },
)
