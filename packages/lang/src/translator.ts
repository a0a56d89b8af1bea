import * as signInCatalog from './catalogs/sign-in-catalog'
import { LANGUAGE_DEFINITIONS, type Language, type MessageSet, type SourceMessages } from './languages'

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`
}[keyof Node & string]

export type TranslationKey = KeyPath<SourceMessages>

/** Values for a message's `{{placeholders}}`. `count` also selects the plural form. */
export type TranslationParams = Record<string, string | number | undefined>

export type Translate = (key: TranslationKey, params?: TranslationParams) => string

export interface Translator {
  language: Language
  t: Translate
  /** Returns the message `scope.value` if there is one, and otherwise `value`, which is then a user's own text. */
  translateValue: (scope: string, value: string) => string
}

// Numbers in other placeholders are quantities, and get the locale's separators.
const IDENTIFIER_PLACEHOLDER = /(?:number|row|version|year)$/i

const createTranslator = async (language: Language, messageSet: MessageSet, locale: string): Promise<Translator> => {
  const { messageLoaders, selectPluralCategory } = LANGUAGE_DEFINITIONS[language]
  const [messages, { createCatalog }] = await Promise.all([
    messageLoaders[messageSet](),
    messageSet === 'all' ? import('./catalogs/full-catalog') : signInCatalog,
  ])
  const catalog = createCatalog({
    language,
    messages,
    listPluralForms: (count) => [...(count === 0 ? ['zero'] : []), selectPluralCategory(count), 'other'],
  })
  const numberFormat = new Intl.NumberFormat(locale)
  const formatParam = (name: string, value: TranslationParams[string]): string =>
    typeof value === 'number' && !IDENTIFIER_PLACEHOLDER.test(name) ? numberFormat.format(value) : String(value ?? '')

  return {
    language,
    t: (key, params = {}) =>
      catalog
        .getMessage(key, Number(params.count ?? 0))
        .replace(/{{(\w+)}}/g, (_match, name: string) => formatParam(name, params[name])),
    translateValue: (scope, value) => {
      const message = catalog.getScope(scope)?.[value]
      return typeof message === 'string' ? message : value
    },
  }
}

const translators = new Map<string, Translator>()

/** `locale` is the BCP 47 tag for the numbers in messages. */
export const loadTranslator = async (
  language: Language,
  messageSet: MessageSet = 'all',
  locale: string = language,
): Promise<Translator> => {
  const key = `${locale}:${messageSet}`
  const translator = translators.get(key) ?? (await createTranslator(language, messageSet, locale))
  translators.set(key, translator)
  return translator
}
