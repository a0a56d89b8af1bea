import { describe, expect, test } from '@jest/globals'
import {
  LANGUAGE_DEFINITIONS,
  LANGUAGES,
  loadTranslator,
  selectLanguage,
  type Language,
  type TranslationKey,
  type Translator,
} from '../src'

/** Returns each message with its key path. A plural message has one entry per form. */
const listEntries = (node: object, prefix = ''): [string, string][] =>
  Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  )

const loadMessages = async (language: Language) =>
  new Map(listEntries(await LANGUAGE_DEFINITIONS[language].messageLoaders.all()))

/** Also matches a placeholder that has lost a brace. */
const listPlaceholders = (message = '') => [...new Set(message.match(/{+\w*}*|}+/g))].sort().join()

const sourceMessages = await loadMessages('en')

describe.each(LANGUAGES)('%s', (language) => {
  test('has the English keys, with the plural forms that it needs', async () => {
    const messages = await loadMessages(language)
    const hasSingular = new Intl.PluralRules(language).resolvedOptions().pluralCategories.includes('one')
    const expectedKeys = new Set([...sourceMessages.keys()].filter((key) => hasSingular || !key.endsWith('.one')))

    expect({
      missingKeys: [...expectedKeys].filter((key) =>
        key === 'common.separators.sentence' ? !messages.has(key) : !messages.get(key),
      ),
      extraKeys: [...messages.keys()].filter((key) => !expectedKeys.has(key)),
    }).toEqual({ missingKeys: [], extraKeys: [] })
  })

  test('has the English placeholders in each message', async () => {
    const mismatches = [...(await loadMessages(language))].filter(
      ([key, message]) => listPlaceholders(message) !== listPlaceholders(sourceMessages.get(key)),
    )

    expect(mismatches).toEqual([])
  })

  test('has the English namespaces in its sign-in messages', async () => {
    expect(Object.keys(await LANGUAGE_DEFINITIONS[language].messageLoaders.signIn())).toEqual(
      Object.keys(await LANGUAGE_DEFINITIONS.en.messageLoaders.signIn()),
    )
  })

  test('translates each sign-in message as the full catalog does', async () => {
    const keys = listEntries(await LANGUAGE_DEFINITIONS[language].messageLoaders.signIn()).map(
      ([key]) => key.replace(/\.(zero|one|other)$/, '') as TranslationKey,
    )
    const translateAll = ({ t }: Translator): string[] =>
      keys.flatMap((key) => [0, 1, 2].map((count) => t(key, { count })))

    expect(translateAll(await loadTranslator(language, 'signIn'))).toEqual(translateAll(await loadTranslator(language)))
  })

  test('selects the same plural category as Intl', () => {
    const counts = [0, 1, 1.5, 2, 21, 1_000_000]
    const rules = new Intl.PluralRules(language)

    expect(counts.map((count) => LANGUAGE_DEFINITIONS[language].selectPluralCategory(count))).toEqual(
      counts.map((count) => rules.select(count)),
    )
  })
})

test.each<[Language, string[]]>([
  ['en', ['0 days', '1 day', '2 days', '1,000,000 days']],
  ['de', ['0 Tage', '1 Tag', '2 Tage', '1.000.000 Tage']],
  ['fr', ['0 jour', '1 jour', '2 jours', '1\u202f000\u202f000 jours']],
  ['es', ['0 días', '1 día', '2 días', '1.000.000 días']],
  ['pt', ['0 dia', '1 dia', '2 dias', '1.000.000 dias']],
  ['it', ['0 giorni', '1 giorno', '2 giorni', '1.000.000 giorni']],
  ['zh', ['0 天', '1 天', '2 天', '1,000,000 天']],
  ['ja', ['0日', '1日', '2日', '1,000,000日']],
])('pluralizes in %s', async (language, expected) => {
  const { t } = await loadTranslator(language)

  expect([0, 1, 2, 1_000_000].map((count) => t('common.dayCount', { count }))).toEqual(expected)
})

test("prefers a message's zero form to the plural category", async () => {
  const { t } = await loadTranslator('fr')

  expect(t('reports.captions.idleItemCount', { count: 0 })).toBe('Aucun bien non loué')
})

test("formats a quantity for the device's region, and leaves an identifier ungrouped", async () => {
  const { t } = await loadTranslator('es', 'all', 'es-MX')

  expect(t('common.dayCount', { count: 12_345.5 })).toBe('12,345.5 días')
  expect(t('bookings.title', { number: 12_345 })).toContain('12345')
})

test('selects the first supported language of the device', () => {
  expect([['nl-BE', 'fr-BE'], ['zh-Hans-CN'], ['pt-PT', 'en'], ['ko']].map(selectLanguage)).toEqual([
    'fr',
    'zh',
    'pt',
    'en',
  ])
})
